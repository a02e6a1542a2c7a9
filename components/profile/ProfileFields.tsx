import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { getPhotoContext } from '@/components/photos/photoText';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { OptionCard } from '@/components/ui/controls/OptionCard';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { GOALS, HOME_EQUIPMENT, LEVELS, PLACES } from '@/domain/catalog/vocabulary';
import { toggleValue } from '@/domain/collections';
import { MINUTES_PER_DAY_OPTIONS } from '@/domain/limits';
import type { ResolvedAnswers } from '@/domain/member/defaultAnswers';
import { pickDaysWithOwnMinutes, toggleEquipment, togglePlace } from '@/domain/member/routine';
import { t } from '@/locales';

import { LimitsField } from './LimitsField';
import { describeTrainingDays } from './trainingDaysText';

const GOAL_STYLES = {
  loseWeight: { icon: Scale, accent: 'streak' },
  buildMuscle: { icon: Dumbbell, accent: 'primary' },
  endurance: { icon: HeartPulse, accent: 'primary' },
  flexibility: { icon: PersonStanding, accent: 'done' },
  stress: { icon: Wind, accent: 'calm' },
} as const;

const LEVEL_ICONS = { beginner: Sprout, intermediate: Leaf, advanced: Flower2 };

export interface ProfileFieldsProps {
  answers: ResolvedAnswers;
  onChange: (changes: Partial<ResolvedAnswers>) => void;
}

export function GoalFields({ answers, onChange }: ProfileFieldsProps) {
  return (
    <View className="gap-3">
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          {...GOAL_STYLES[goal]}
          role="checkbox"
          title={t(`terms.goal.${goal}`)}
          description={t(`onboarding.goalDescriptions.${goal}`)}
          isSelected={answers.goals.includes(goal)}
          onPress={() => onChange({ goals: toggleValue(answers.goals, goal) })}
        />
      ))}
    </View>
  );
}

export function LevelFields({ answers, onChange }: ProfileFieldsProps) {
  return (
    <View role="radiogroup" aria-label={t('onboarding.level')} className="gap-3">
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          icon={LEVEL_ICONS[level]}
          accent="done"
          role="radio"
          title={t(`terms.level.${level}`)}
          description={t(`onboarding.levelDescriptions.${level}`)}
          isSelected={answers.level === level}
          onPress={() => onChange({ level })}
        />
      ))}
    </View>
  );
}

export function MinutesField({ answers, onChange }: ProfileFieldsProps) {
  const trainingDays = pickDaysWithOwnMinutes(answers.trainingDays);
  return (
    <View className="gap-2">
      <ChipGroup
        label={t('onboarding.minutes')}
        options={MINUTES_PER_DAY_OPTIONS}
        selection={answers.minutesPerDay}
        getLabel={String}
        onPress={(minutesPerDay) => onChange({ minutesPerDay })}
      />
      {Object.keys(trainingDays).length > 0 && (
        <Text variant="small" color="muted">
          {t('plan.days.ownMinutes', { days: describeTrainingDays({ ...answers, trainingDays }) })}
        </Text>
      )}
    </View>
  );
}

export function RoutineFields({ answers, onChange }: ProfileFieldsProps) {
  return (
    <View className="gap-6">
      <ChipGroup
        label={t('onboarding.places')}
        options={PLACES}
        selection={answers.places}
        getLabel={(place) => t(`terms.place.${place}`)}
        onPress={(place) => onChange(togglePlace(answers, place))}
      />
      <MinutesField answers={answers} onChange={onChange} />
      <ChipGroup
        label={t('onboarding.equipment')}
        options={HOME_EQUIPMENT}
        selection={answers.equipment}
        getLabel={(equipment) => t(`terms.equipment.${equipment}`)}
        onPress={(equipment) => onChange(toggleEquipment(answers, equipment))}
      />
    </View>
  );
}

export function BodyFields({ answers, onChange }: ProfileFieldsProps) {
  return <LimitsField value={answers.limits} onChange={(limits) => onChange({ limits })} />;
}

export function LeaderboardSwitch({ answers, onChange }: ProfileFieldsProps) {
  return (
    <SwitchRow
      title={t('onboarding.leaderboard')}
      subtitle={t('onboarding.leaderboardHelp', getPhotoContext())}
      isOn={answers.leaderboardVisible}
      onChange={(leaderboardVisible) => onChange({ leaderboardVisible })}
    />
  );
}
