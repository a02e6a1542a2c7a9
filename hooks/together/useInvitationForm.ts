import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { DateKey } from '@/domain/dates';
import { getDeviceDate } from '@/lib/deviceClock';
import { getBackend } from '@/lib/services';

import { useAsyncTask } from '../data/useAsyncTask';

export interface InvitationDraft {
  otherId: string | undefined;
  workoutId: string | undefined;
  timing: 'now' | 'later';
  /** On this device's clock. They apply if `timing` is `later`. */
  date: DateKey;
  time: string;
}

type InitialValues = Pick<InvitationDraft, 'otherId' | 'workoutId'>;

function createDraft(initialValues: InitialValues): InvitationDraft {
  const nextHour = addHours(startOfHour(Date.now()), 1).getTime();
  return {
    ...initialValues,
    timing: 'now',
    date: getDeviceDate(nextHour),
    time: format(nextHour, 'HH:mm'),
  };
}

export function useInvitationForm(initialValues: InitialValues, onSent: () => void) {
  const [draft, setDraft] = useState(() => createDraft(initialValues));
  // A retry of an unchanged draft reuses this id, so that a lost reply does not invite twice.
  const [id, setId] = useState(randomUUID);

  const task = useAsyncTask(async () => {
    const { otherId, workoutId, timing, date, time } = draft;
    if (!otherId || !workoutId) return;
    const startsAt = timing === 'now' ? null : parseISO(`${date}T${time}`).getTime();
    await (await getBackend()).callables.sendInvitation({ id, otherId, workoutId, startsAt });
    onSent();
  });

  function updateDraft(changes: Partial<InvitationDraft>): void {
    task.clearError();
    setId(randomUUID());
    setDraft({ ...draft, ...changes });
  }

  return { draft, updateDraft, task };
}
