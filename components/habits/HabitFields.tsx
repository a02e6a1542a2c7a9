import { View } from 'react-native';

import { PermissionNotice } from '@/components/settings/PermissionNotice';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Segmented } from '@/components/ui/controls/Segmented';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { FieldError, TextField } from '@/components/ui/fields/TextField';
import { TimeRow } from '@/components/ui/fields/TimeRow';
import { ListGroup } from '@/components/ui/layout/List';
import { toggleValue } from '@/domain/collections';
import {
  GOAL_KINDS,
  SCHEDULE_KINDS,
  type CountGoal,
  type HabitGoal,
  type HabitSchedule,
} from '@/domain/habits/settings';
import { MAX_HABIT_TARGET, MIN_HABIT_TARGET } from '@/domain/limits';
import { WEEKDAYS } from '@/domain/member/trainingDays';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { registerForReminders, useRemindersStore } from '@/stores/reminders.store';

import { CountStepper } from './CountStepper';
import { describeSchedule, describeTarget } from './habitText';

const INITIAL_SCHEDULES: Record<HabitSchedule['kind'], HabitSchedule> = {
  daily: { kind: 'daily' },
  weekdays: { kind: 'weekdays', weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'] },
  weekly: { kind: 'weekly', timesPerWeek: 3 },
};

/** Seven times a week is offered as the `daily` schedule. */
const MAX_TIMES_PER_WEEK = 6;
const INITIAL_REMINDER_TIME = '09:00';

interface HabitFieldProps<Value> {
  value: Value;
  errorMessage?: string;
  onChange: (value: Value) => void;
}

interface HabitGoalFieldProps extends HabitFieldProps<HabitGoal> {
  /** The value when she switches to the `count` kind. */
  getInitialCountGoal: () => CountGoal;
}

export function HabitGoalField({ value, errorMessage, onChange, getInitialCountGoal }: HabitGoalFieldProps) {
  function selectKind(kind: HabitGoal['kind']): void {
    if (kind !== value.kind) onChange(kind === 'count' ? getInitialCountGoal() : { kind });
  }

  return (
    <View className="gap-2">
      <Text variant="label">{t('habits.form.goal')}</Text>
      <Segmented
        label={t('habits.form.goal')}
        options={GOAL_KINDS}
        value={value.kind}
        getLabel={(kind) => t(`habits.form.goalKind.${kind}`)}
        onChange={selectKind}
      />
      <Text variant="small" color="muted">
        {t(`habits.form.goalHint.${value.kind}`)}
      </Text>
      {value.kind === 'count' && (
        <>
          <CountStepper
            label={t('habits.form.target')}
            valueText={t('habits.form.targetPerDay', { target: describeTarget(value) })}
            canDecrease={value.target > MIN_HABIT_TARGET}
            canIncrease={value.target < MAX_HABIT_TARGET}
            onStep={(delta) => onChange({ ...value, target: value.target + delta })}
          />
          <TextField
            label={t('habits.form.unit')}
            placeholder={t('habits.form.unitExample')}
            autoCapitalize="none"
            value={value.unit}
            error={errorMessage}
            onChangeText={(unit) => onChange({ ...value, unit })}
          />
        </>
      )}
    </View>
  );
}

export function HabitScheduleField({ value, errorMessage, onChange }: HabitFieldProps<HabitSchedule>) {
  function selectKind(kind: HabitSchedule['kind']): void {
    if (kind !== value.kind) onChange(INITIAL_SCHEDULES[kind]);
  }

  return (
    <View className="gap-2">
      <Text variant="label">{t('habits.form.schedule')}</Text>
      <Segmented
        label={t('habits.form.schedule')}
        options={SCHEDULE_KINDS}
        value={value.kind}
        getLabel={(kind) => t(`habits.form.scheduleKind.${kind}`)}
        onChange={selectKind}
      />
      {value.kind === 'weekdays' && (
        <ChipGroup
          isLabelHidden
          label={t('habits.form.scheduleKind.weekdays')}
          options={WEEKDAYS}
          selection={value.weekdays}
          getLabel={(weekday) => t(`plan.shortWeekdays.${weekday}`)}
          onPress={(weekday) => onChange({ ...value, weekdays: toggleValue(value.weekdays, weekday) })}
        />
      )}
      {value.kind === 'weekly' && (
        <CountStepper
          label={t('habits.form.scheduleKind.weekly')}
          valueText={describeSchedule(value)}
          canDecrease={value.timesPerWeek > 1}
          canIncrease={value.timesPerWeek < MAX_TIMES_PER_WEEK}
          onStep={(delta) => onChange({ ...value, timesPerWeek: value.timesPerWeek + delta })}
        />
      )}
      <FieldError message={errorMessage} />
    </View>
  );
}

export function HabitReminderField({ value, onChange }: HabitFieldProps<string | null>) {
  const isDenied = useRemindersStore(({ permission }) => permission === 'denied');
  if (!hasService('push')) return null;

  function toggleReminder(isOn: boolean): void {
    onChange(isOn ? INITIAL_REMINDER_TIME : null);
    if (isOn) void registerForReminders();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow title={t('habits.form.reminder')} isOn={value !== null} onChange={toggleReminder} />
        {value !== null && (
          <TimeRow label={t('habits.form.reminderTime')} value={value} onChange={onChange} />
        )}
      </ListGroup>
      {value !== null && isDenied && <PermissionNotice message={t('reminders.denied')} />}
    </>
  );
}
