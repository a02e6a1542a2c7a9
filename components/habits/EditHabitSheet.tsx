import isEqual from 'fast-deep-equal/es6';
import { useState } from 'react';

import { getHabitSettings, getHabitTitle } from '@/domain/habits/memberHabits';
import { habitSettingsSchema, type HabitSettings } from '@/domain/habits/settings';
import type { MemberHabit } from '@/domain/habits/types';
import { useMember } from '@/hooks/member/useMember';

import { HabitFormSheet } from './HabitFormSheet';

const SETTING_NAMES = habitSettingsSchema.keyof().options;

export function EditHabitSheet({ habit, onClose }: { habit: MemberHabit; onClose: () => void }) {
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const [savedSettings] = useState({
    ...getHabitSettings(habit, today),
    title: getHabitTitle(habit, catalog),
  });

  /** Sends only the changed settings, so that it does not overwrite another device's edit of the others. */
  async function saveChanges(settings: HabitSettings): Promise<void> {
    const changedNames = SETTING_NAMES.filter((name) => !isEqual(settings[name], savedSettings[name]));
    const changes = Object.fromEntries(changedNames.map((name) => [name, settings[name]]));
    if (changedNames.length === 0 || (await dispatch({ type: 'editHabit', habitId: habit.id, changes })))
      onClose();
  }

  return (
    <HabitFormSheet
      habitId={habit.id}
      savedSettings={savedSettings}
      onSubmit={saveChanges}
      onClose={onClose}
    />
  );
}
