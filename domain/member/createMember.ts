import type { OnboardingAnswers, Profile } from './profile';
import type { Member } from './types';
import type { ActionContext } from '../actions/context';
import { refuseUnless } from '../actions/refusal';
import { addDays, type Moment } from '../dates';
import { STARTING_HABIT_COUNT } from '../habits/memberHabits';
import { createEnrollment } from '../schedule/enrollment';
import { rankPrograms } from '../schedule/programRanking';

interface OnboardingAction extends Moment {
  id: string;
  answers: OnboardingAnswers;
}

/** A member with her best program and its first habits, and no schedule yet. */
export function createMember(action: OnboardingAction, context: ActionContext): Member {
  const { catalog, stamp, today } = context;
  const [program] = rankPrograms(catalog, action.answers);
  refuseUnless(program, 'unknownContent');

  const profile: Profile = {
    ...action.answers,
    timezone: action.zone,
    utcOffsetMinutes: action.utcOffsetMinutes,
    hasSeenSafetyAdvice: false,
    classRemindersOn: true,
    habitRemindersOn: true,
    habitReminderTime: '19:00',
    isVisibleToPregnancyPeers: false,
    units: 'metric',
    photoId: null,
  };
  const habits = program.habitIds
    .flatMap((habitId) => catalog.habits.find(habitId) ?? [])
    .slice(0, STARTING_HABIT_COUNT)
    .map(({ id, title }) => ({ id, title, plan: null, events: [{ stamp, date: today, isOn: true }] }));

  return {
    days: {},
    progress: {},
    summary: {
      joinedDate: today,
      profile,
      profileStamps: Object.fromEntries(Object.keys(profile).map((field) => [field, stamp])),
      enrollment: createEnrollment(action.id, program, context),
      attemptDates: [],
      finishedProgramIds: [],
      pauseEvents: [],
      skippedDates: [],
      habits,
      declinedHabitIds: [],
      reviewedWeeks: { seen: null, accepted: null },
      badges: [],
      favourites: [],
      watchedMasterClassIds: [],
      effortAnsweredAt: 0,
      scheduledThrough: addDays(today, -1),
      openedUtcOffsetMinutes: action.utcOffsetMinutes,
      catalogVersion: catalog.version,
      history: [],
    },
  };
}
