import { useState } from 'react';

import type { DateKey } from '@/domain/dates';

import { useMember } from './useMember';

/** A date that she picks, which returns to today when the day turns over. */
export function useSelectedDate(): [DateKey, (date: DateKey) => void] {
  const today = useMember((state) => state.today);
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectDate = (date: DateKey) => setSelection({ date, selectedOn: today });
  return [selection.selectedOn === today ? selection.date : today, selectDate];
}
