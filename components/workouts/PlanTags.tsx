import Repeat from 'lucide-react-native/icons/repeat';

import { Tag } from '@/components/ui/display/Tag';
import type { Workout } from '@/domain/catalog/schema';
import type { WorkoutRole } from '@/domain/schedule/workoutItemId';
import { t } from '@/locales';

export function WorkoutRoleTag({ workoutRole }: { workoutRole: WorkoutRole }) {
  return workoutRole !== 'main' && <Tag label={t(`plan.roles.${workoutRole}`)} />;
}

export function ExtraRoundsTag({ workout: { extraRoundCount } }: { workout: Workout }) {
  if (!extraRoundCount) return null;
  return <Tag icon={Repeat} label={t('plan.extraRounds', { count: extraRoundCount })} />;
}
