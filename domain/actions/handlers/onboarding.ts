import { addDays } from '../../dates';
import { STARTING_HABIT_COUNT } from '../../habits/memberHabits';
import type { Profile } from '../../member/profile';
import type { Member } from '../../member/types';
import { createEnrollment } from '../../schedule/enrollment';
import { rankPrograms } from '../../schedule/programRanking';
import type { ActionContext, ActionHandler } from '../context';
import { refuseUnless } from '../refusal';
import type { ActionOf } from '../schema';
import { updateProfile } from './profile';

/** A member with her best program and its first habits, and no schedule yet. */
export function createMember(action: ActionOf<'completeOnboarding'>, context: ActionContext): Member {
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
      finishedProgramIds: [],
      pauseEvents: [],
      skippedDates: [],
      habits,
      declinedHabitIds: [],
      reviewedWeeks: { seen: null, accepted: null },
      badges: [],
      favourites: [],
      effortAnsweredAt: 0,
      scheduledThrough: addDays(today, -1),
      catalogVersion: catalog.version,
      history: [],
    },
  };
}

/** For a member who already exists, such as after onboarding on two devices, the later answers win. */
export const completeOnboarding: ActionHandler<'completeOnboarding'> = (
  member,
  { answers, ...action },
  context,
) => updateProfile(member, { ...action, type: 'updateProfile', changes: answers }, context);
