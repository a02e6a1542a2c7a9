import MapPin from 'lucide-react-native/icons/map-pin';

import { Notice } from '@/components/ui/feedback/Notice';
import type { Program } from '@/domain/catalog/schema';
import { MIN_GYM_MINUTES } from '@/domain/limits';
import { lacksGymForProgram } from '@/domain/schedule/programRanking';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Renders nothing unless `program` is for the gym and her profile gives it no gym workout. */
export function ProgramPlaceNotice({ program }: { program: Program }) {
  const actor = useMember((state) => state.actor);
  const lacksGym = useMember(({ profile }) => lacksGymForProgram(program, profile));
  if (!lacksGym) return null;
  return (
    <Notice
      icon={MapPin}
      accent="calm"
      message={t(`program.needsGym.${actor}`, { minutes: MIN_GYM_MINUTES })}
    />
  );
}
