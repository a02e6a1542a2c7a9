import Gauge from 'lucide-react-native/icons/gauge';

import { Notice } from '@/components/ui/feedback/Notice';
import type { Program } from '@/domain/catalog/schema';
import type { Profile } from '@/domain/member/profile';
import { findLevelMismatch } from '@/domain/schedule/programLevel';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Renders nothing unless `profile` gives `program` workouts of another level than the program's. */
export function WorkoutLevelNotice({ program, profile }: { program: Program; profile: Profile }) {
  const actor = useMember((state) => state.actor);
  const mismatch = findLevelMismatch(program, profile);
  if (!mismatch) return null;

  const message = t(`program.workoutLevel.${mismatch === 'postnatalCheck' ? 'beforeCheck' : actor}`, {
    programLevel: t(`terms.level.${program.level}`),
    level: t(`terms.level.${profile.level}`),
  });
  return <Notice icon={Gauge} accent="calm" message={message} />;
}
