import { FoodFields } from '@/components/profile/FoodFields';
import { describeFood } from '@/components/profile/foodText';
import { describeLimits } from '@/components/profile/limitsText';
import { PregnancyFields } from '@/components/profile/PregnancyFields';
import { BodyFields, GoalFields, LevelFields, RoutineFields } from '@/components/profile/ProfileFields';
import { TrainingDayFields } from '@/components/profile/TrainingDayFields';
import { describeTrainingDays } from '@/components/profile/trainingDaysText';
import { describeEquipment } from '@/components/workouts/workoutText';
import type { Profile } from '@/domain/member/profile';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

/** The groups of onboarding answers that Settings lets her change. */
export const PLAN_TOPICS = [
  {
    id: 'goals',
    Fields: GoalFields,
    describe: ({ goals, pregnancyStatus }: Profile) =>
      goals
        .map((goal) =>
          t(
            goal === 'loseWeight' && pregnancyStatus !== 'none'
              ? 'settings.weightLossOnHold'
              : `terms.goal.${goal}`,
          ),
        )
        .join(', '),
  },
  { id: 'level', Fields: LevelFields, describe: ({ level }: Profile) => t(`terms.level.${level}`) },
  { id: 'days', Fields: TrainingDayFields, describe: describeTrainingDays },
  {
    id: 'routine',
    Fields: RoutineFields,
    describe: (profile: Profile) =>
      joinDetails(
        formatMinutes(profile.minutesPerDay),
        profile.places.map((place) => t(`terms.place.${place}`)).join(', '),
        describeEquipment(profile),
      ),
  },
  { id: 'body', Fields: BodyFields, describe: describeLimits },
  { id: 'food', Fields: FoodFields, describe: describeFood },
  {
    id: 'pregnancy',
    Fields: PregnancyFields,
    describe: ({ pregnancyStatus }: Profile) => t(`terms.pregnancyStatus.${pregnancyStatus}`),
  },
] as const;
