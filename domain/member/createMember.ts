import { extendHistoryBack } from './history';
import { DEFAULT_OPTIONAL_ANSWERS, type OnboardingAnswers, type PlanProfile, type Profile } from './profile';
import { mergeProfile, pickPlanFields, STATUS_RESETS } from './profileChanges';
import type { Member, Summary } from './types';
import type { ActionContext } from '../actions/context';
import { refuseUnless } from '../actions/refusal';
import type { Stamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { addDays, type Moment } from '../dates';
import { addHabitEvent, STARTING_HABIT_COUNT } from '../habits/memberHabits';
import type { Units } from '../progress/measures';
import { EMPTY_OWNED_WEIGHTS } from '../progression/ownedWeights';
import { replanWith } from '../schedule/dayPlan';
import { createEnrollment } from '../schedule/enrollment';
import { ORDINARY_STATUS, recordOrdinaryEnrollment } from '../schedule/ordinaryEnrollment';
import { addPlanEvent } from '../schedule/planEvents';
import { rankPrograms } from '../schedule/programRanking';
import { addEnrollment } from '../schedule/programSwitch';

const DEFAULT_UNITS: Units = 'metric';

interface OnboardingAction extends Moment {
  id: string;
  answers: OnboardingAnswers;
  deviceUnits?: Units;
}

function getBestProgram(profile: PlanProfile, catalog: Catalog): Program {
  const [program] = rankPrograms(catalog, profile);
  refuseUnless(program, 'unknownContent');
  return program;
}

function getAnsweredFields({ answers, zone, utcOffsetMinutes }: OnboardingAction) {
  return { ...STATUS_RESETS, ...DEFAULT_OPTIONAL_ANSWERS, ...answers, timezone: zone, utcOffsetMinutes };
}

/** A member with her best program and no schedule yet, for `applyOnboarding` to complete. */
export function createMember(action: OnboardingAction, context: ActionContext): Member {
  const { catalog, today } = context;
  const profile: Profile = {
    ...getAnsweredFields(action),
    classRemindersOn: true,
    habitRemindersOn: true,
    habitReminderTime: '19:00',
    meditationOn: true,
    isWeekShared: false,
    units: DEFAULT_UNITS,
    ownedWeightsKg: EMPTY_OWNED_WEIGHTS,
    photoId: null,
  };

  return {
    days: {},
    progress: {},
    summary: {
      joinedDate: today,
      logicalTime: 0,
      profile,
      profileStamps: {},
      planEvents: [],
      enrollment: createEnrollment(action.id, getBestProgram(profile, catalog), context),
      otherEnrollments: [],
      ordinaryEnrollment: null,
      hasLeftPerinatalPlan: false,
      latestCoachStamp: null,
      staffEdits: [],
      seenStaffEditStamp: null,
      attemptDates: [],
      finishedProgramIds: [],
      pauseEvents: [],
      periodEvents: [],
      skippedDates: [],
      optionalWorkoutDates: [],
      habits: [],
      habitOrder: null,
      declinedHabitIds: [],
      reviewedWeeks: { seen: null, accepted: null },
      goal: null,
      goalStamp: null,
      goalSuspensions: [],
      badges: [],
      favourites: [],
      watchedMasterClassIds: [],
      menus: [],
      shoppingTicks: [],
      strengthDigests: {},
      moveReplacements: [],
      effortAnsweredAt: 0,
      scheduledThrough: addDays(today, -1),
      openedUtcOffsetMinutes: action.utcOffsetMinutes,
      catalogVersion: catalog.version,
      history: [],
    },
  };
}

/** Only her earliest onboarding sets `units`. It records no stamp, so a choice in Settings always outranks it. */
function applyDeviceUnits(summary: Summary, units: Units, stamp: Stamp): Summary {
  const isEarliestOnboarding = summary.planEvents.every((event) => stamp < event.stamp);
  const hasChosenUnits = summary.profileStamps.units !== undefined;
  if (!isEarliestOnboarding || hasChosenUnits) return summary;
  return { ...summary, profile: { ...summary.profile, units } };
}

/** Of two devices' onboardings, the earlier date, the later answers and program, and the habits of both apply. */
export function applyOnboarding(member: Member, action: OnboardingAction, context: ActionContext): Member {
  const { catalog, stamp, today } = context;
  const answeredFields = getAnsweredFields(action);
  const program = getBestProgram(answeredFields, catalog);
  const habits = program.habitIds
    .flatMap((habitId) => catalog.habits.find(habitId) ?? [])
    .slice(0, STARTING_HABIT_COUNT)
    .reduce(
      (adopted, habit) => addHabitEvent(adopted, habit, { stamp, date: today, isOn: true }),
      member.summary.habits,
    );

  const localized = applyDeviceUnits(member.summary, action.deviceUnits ?? DEFAULT_UNITS, stamp);
  const merged = mergeProfile(extendHistoryBack(localized, today), answeredFields, stamp);
  const recorded = addPlanEvent(merged, pickPlanFields(answeredFields), context);
  const enrolled = addEnrollment(
    recorded,
    { id: action.id, programId: program.id, startsTomorrow: false },
    context,
  );
  const ordinaryProgram = getBestProgram({ ...answeredFields, ...ORDINARY_STATUS }, catalog);
  const summary = recordOrdinaryEnrollment(
    enrolled,
    { programId: ordinaryProgram.id, startsTomorrow: false },
    context,
  );
  return replanWith(member, { ...summary, habits }, context);
}
