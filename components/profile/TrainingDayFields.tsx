import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/controls/Chip';
import { Pressable } from '@/components/ui/controls/Pressable';
import { CheckMark } from '@/components/ui/display/CheckMark';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ListGroup } from '@/components/ui/layout/List';
import { MINUTES_PER_DAY_OPTIONS } from '@/domain/limits';
import { setWeekdayMinutes, toggleWeekday } from '@/domain/member/routine';
import { getWeekdayMinutes, WEEKDAYS, type Weekday } from '@/domain/member/trainingDays';
import { t } from '@/locales';
import { formatMinutes } from '@/locales/format';

import type { ProfileFieldsProps } from './ProfileFields';

function WeekdayRow({ weekday, answers, onChange }: ProfileFieldsProps & { weekday: Weekday }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`plan.weekdays.${weekday}`);
  const isSelected = weekday in answers.trainingDays;
  const minutes = getWeekdayMinutes(answers, weekday);

  function handleToggle(): void {
    setIsExpanded(false);
    onChange({ trainingDays: toggleWeekday(answers.trainingDays, weekday) });
  }

  function selectMinutes(newMinutes: number): void {
    setIsExpanded(false);
    onChange({ trainingDays: setWeekdayMinutes(answers, weekday, newMinutes) });
  }

  return (
    <>
      <View className="flex-row flex-wrap">
        <Pressable
          role="checkbox"
          aria-checked={isSelected}
          onPress={handleToggle}
          className="min-h-12 grow flex-row items-center gap-3 pl-4 active:opacity-60"
        >
          <CheckMark isChecked={isSelected} accent="primary" size={24} />
          <Text variant="strong">{name}</Text>
        </Pressable>
        {isSelected && (
          <Pressable
            role="button"
            aria-label={t('plan.days.changeMinutes', { minutes, weekday: name })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="ml-auto min-h-12 flex-row items-center gap-1 px-4 active:opacity-60"
          >
            <Text variant="label" color="primary">
              {formatMinutes(minutes)}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" size={16} />
          </Pressable>
        )}
      </View>
      {isExpanded && (
        <View className="px-4 pb-3">
          <ChipGroup
            isLabelHidden
            label={t('plan.days.minutesOn', { weekday: name })}
            options={MINUTES_PER_DAY_OPTIONS}
            selection={minutes}
            getLabel={String}
            onPress={selectMinutes}
          />
        </View>
      )}
    </>
  );
}

export function WeekdayList(props: ProfileFieldsProps) {
  return (
    <ListGroup>
      {WEEKDAYS.map((weekday) => (
        <WeekdayRow key={weekday} weekday={weekday} {...props} />
      ))}
    </ListGroup>
  );
}

export function TrainingDayFields(props: ProfileFieldsProps) {
  return (
    <View role="group" aria-label={t('plan.days.title')} className="gap-3">
      <Text color="muted">{t('plan.days.help')}</Text>
      <WeekdayList {...props} />
    </View>
  );
}
