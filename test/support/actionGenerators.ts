import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { createTickAction } from '@/domain/actions/payloads';
import { listUnclaimedWatchLogs } from '@/domain/activity/watchMatches';
import { addDays, DAY_MS, getWeekStart, listDates, MINUTE_MS, toEpochDay } from '@/domain/dates';
import { createSaveGoalAction } from '@/domain/goal/draft';
import { getMealItemFor, getMealTarget } from '@/domain/meals/items';
import { listSwapRecipes } from '@/domain/meals/swaps';
import { listEditablePeriods } from '@/domain/periods/periods';
import { PERIOD_KINDS } from '@/domain/periods/types';
import { findOpenItemId } from '@/domain/player/sessionLog';
import { listProgressEntries } from '@/domain/progress/entries';
import { listMoveDates } from '@/domain/schedule/alternatives';
import { getDay } from '@/domain/schedule/dayPlan';
import { rankPrograms } from '@/domain/schedule/programRanking';

import { catalog } from './catalog';
import { STAFF_AUTHORS } from './staffActions';

const PROFILE_CHANGES = [
  { level: 'advanced' },
  { level: 'beginner' },
  { goals: ['stress'], plannedMealSlots: ['lunch', 'dinner'], dinnerHouseholdSize: 4 },
  { minutesPerDay: 10 },
  { minutesPerDay: 45, equipment: ['dumbbells'] },
  { trainingDays: { tue: 20, sat: 60 } },
  { trainingDays: { mon: null, wed: null, thu: 45, fri: null, sun: null }, goals: ['endurance', 'stress'] },
  { ownedWeightsKg: { dumbbells: [4, 6], kettlebell: [] } },
  { diet: 'vegan' },
  { diet: 'highProtein', avoidedAllergens: ['milk', 'gluten'] },
  { pregnancyStatus: 'pregnant' },
  { pregnancyStatus: 'postnatal' },
  { pregnancyStatus: 'none' },
  { hasHadPostnatalCheck: true },
  { pregnancyStatus: 'pregnant', dueDate: '2027-04-01' },
  { pregnancyStatus: 'postnatal', birthDate: '2026-12-20', hadCaesarean: true },
  { leaderboardVisible: false, displayName: 'Renamed' },
];
const ONBOARDING_CHANGES = PROFILE_CHANGES.filter(({ ownedWeightsKg }) => !ownedWeightsKg);
const TRAINING_SETTINGS = [
  { level: 'intermediate' },
  { level: 'advanced', minutesPerDay: 60 },
  { trainingDays: { wed: null, sun: 15 } },
];
const HABIT_CHANGES = [
  { title: 'Renamed' },
  { goal: { kind: 'count', target: 2, unit: 'glasses' } },
  { goal: { kind: 'avoid' }, schedule: { kind: 'weekdays', weekdays: ['mon', 'thu'] } },
  { schedule: { kind: 'weekly', timesPerWeek: 3 }, reminderTime: '07:30' },
];
const GOAL_TARGETS = [
  { kind: 'workouts', currentValue: 0, targetValue: 30 },
  { kind: 'lift', moveId: 'goblet-squat', currentValue: 6, targetValue: 8 },
  { kind: 'weightKg', currentValue: 70, targetValue: 65, heightCm: 163 },
  { kind: 'weightKg', currentValue: 60, targetValue: 58, heightCm: 163 },
];
const MOSTLY_TRUE = [true, true, false];

const workouts = catalog.workouts.list().filter((workout) => !workout.isMasterClass);
const masterClasses = catalog.workouts.list().filter((workout) => workout.isMasterClass);
const oilyFishRecipes = catalog.recipes.list().filter((recipe) => recipe.hasOilyFish);

const getRecordId = (startedAt) => `record-${startedAt}`;
const listRecentDates = ({ member, today }) => listLoggableDates(member.summary, today).slice(-3);
const listComingDates = ({ today }) => listDates(today, addDays(today, 3));
const listDays = ({ member }, dates) => dates.map((date) => getDay(member, date, catalog));

/** Picks one of the entries that `listEntries` returns for the days of `dates`, with its day. */
function pickFromDays(view, dates, listEntries) {
  return view.pick(listDays(view, dates).flatMap((day) => listEntries(day).map((entry) => [entry, day])));
}

function pickItem(view, type, dates) {
  return pickFromDays(view, dates, (day) => day.items.filter((item) => item.type === type));
}

function pickLog(view, listLogs = (day) => day.workoutLogs) {
  const [log, { date }] = pickFromDays(view, listRecentDates(view), listLogs);
  return { date, logId: log.id };
}

/** Start times cluster around midnight, so that logs and watch records often merge across dates. */
function pickStart(view, date = view.pick(listRecentDates(view))) {
  const minuteOfDay = view.pick([5, 25, 1_400, 1_425]);
  return { date, startedAt: toEpochDay(date) * DAY_MS + (minuteOfDay - view.utcOffsetMinutes) * MINUTE_MS };
}

function generateTick(view, type) {
  const [item, day] = pickItem(view, type, listRecentDates(view));
  const watchRecordId = view.pick([
    undefined,
    ...listUnclaimedWatchLogs(day).flatMap(({ id }) => [id, null]),
  ]);
  return createTickAction(day.date, item, !item.done, watchRecordId);
}

/**
 * For each action type, a function from a device's view to the fields of an action that its screens could send.
 * The view is `{ member, today, utcOffsetMinutes, actionId, pick }`. Pools are small, so that devices collide.
 */
export const ACTION_GENERATORS = {
  completeOnboarding: ({ pick }) => ({
    answers: buildOnboardingAnswers(pick(ONBOARDING_CHANGES)),
    deviceUnits: pick(['metric', 'imperial']),
  }),
  updateProfile: ({ pick }) => ({ changes: pick(PROFILE_CHANGES), keepsProgram: !pick(MOSTLY_TRUE) }),
  adjustTraining: ({ pick }) => ({
    settings: pick(TRAINING_SETTINGS),
    keepsProgram: !pick(MOSTLY_TRUE),
    staffAuthor: pick(Object.values(STAFF_AUTHORS)),
  }),
  markStaffEditsSeen: ({ member, pick }) => ({ editStamp: pick(member.summary.staffEdits).stamp }),
  openDay: () => ({}),
  leavePerinatalPlan: () => ({}),

  tickHabit: (view) => generateTick(view, 'habit'),
  tickMeditation: (view) => generateTick(view, 'meditation'),
  tickWorkout: (view) => generateTick(view, 'workout'),
  tickMeal(view) {
    if (view.pick(MOSTLY_TRUE)) return generateTick(view, 'meal');
    const [day] = listDays(view, [view.today]);
    return createTickAction(day.date, getMealItemFor(day, view.pick(oilyFishRecipes.slice(0, 3))), true);
  },

  finishWorkout(view) {
    const { member, today, actionId, pick } = view;
    const workoutId = pick(MOSTLY_TRUE)
      ? pickItem(view, 'workout', [...listRecentDates(view), ...listComingDates(view)])[0].refId
      : pick(catalog.workouts.list()).id;
    const itemId = findOpenItemId(member, workoutId, today, catalog);
    return { logId: actionId, workoutId, itemId, minutes: pick([60, 60, 2]), isRepeat: !pick(MOSTLY_TRUE) };
  },
  finishMeditation: (view) => ({
    logId: view.actionId,
    meditationId: pickItem(view, 'meditation', [view.today, addDays(view.today, 1)])[0].refId,
  }),
  logActivity(view) {
    const { date, startedAt } = pickStart(view);
    const { actionId: logId, pick } = view;
    return { date, logId, title: 'Run', minutes: pick([10, 45]), startedAt: pick([startedAt, null]) };
  },
  importWatchRecord(view) {
    const { date, startedAt } = pickStart(view);
    const endedAt = startedAt + view.pick([12, 50]) * MINUTE_MS;
    const isRetracted = !view.pick(MOSTLY_TRUE);
    return { date, recordId: getRecordId(startedAt), title: 'Run', startedAt, endedAt, isRetracted };
  },
  answerWatchMatch(view) {
    const log = pickLog(view);
    const recordId = getRecordId(pickStart(view, log.date).startedAt);
    return { ...log, recordId, isSame: view.pick(MOSTLY_TRUE) };
  },
  correctLogMinutes: (view) => ({ ...pickLog(view), minutes: view.pick([2, 30]) }),
  rateEffort: (view) => ({ ...pickLog(view), effort: view.pick([1, 5]) }),
  saveSets(view) {
    const { date, logId } = pickLog(view);
    const sets = [{ amount: view.pick([8, 12]), weightKg: view.pick([6, 8]) }];
    const moves = view.pick(MOSTLY_TRUE) ? [{ moveId: 'goblet-squat', measure: 'reps', sets }] : [];
    return { date, logId, workoutId: workouts[0].id, startedAt: pickStart(view, date).startedAt, moves };
  },
  removeLog: (view) => pickLog(view, (day) => [...day.workoutLogs, ...day.meditationLogs]),

  startProgram: ({ member, pick }) => ({ programId: pick(rankPrograms(catalog, member.summary.profile)).id }),
  setPaused: ({ pick }) => ({ isPaused: pick([true, false]) }),
  savePeriod({ member, today, actionId, pick }) {
    const { id: periodId } = pick([{ id: actionId }, ...listEditablePeriods(member.summary, today)]);
    const kind = pick(PERIOD_KINDS);
    const fromDate = addDays(today, pick([0, 0, 1, 3]));
    const toDate = pick([fromDate, addDays(fromDate, 2), kind === 'pause' ? null : addDays(fromDate, 20)]);
    return { periodId, settings: { kind, fromDate, toDate } };
  },
  cancelPeriod: ({ member, today, pick }) => ({
    periodId: pick(listEditablePeriods(member.summary, today)).id,
  }),
  swapWorkout(view) {
    const [item, { date }] = pickItem(view, 'workout', listComingDates(view));
    return { date, itemId: item.id, workoutId: view.pick(workouts).id };
  },
  moveWorkout(view) {
    const [item, { date }] = pickItem(view, 'workout', [...listRecentDates(view), ...listComingDates(view)]);
    return { date, itemId: item.id, toDate: view.pick(listMoveDates(view.member.summary, date, view.today)) };
  },
  planMeal({ member, today, pick }) {
    const date = pick([today, addDays(today, 1)]);
    const slot = pick(['lunch', 'dinner']);
    return { date, slot, recipeId: pick(listSwapRecipes(member, date, getMealTarget(slot), catalog)).id };
  },
  skipMeal: ({ today, pick }) => ({
    date: pick([today, addDays(today, 1)]),
    ...pick([{ slot: 'lunch' }, { slot: 'dinner' }, { slot: 'dinner', isSide: true }]),
    isSkipped: pick(MOSTLY_TRUE),
  }),
  answerEffortOffer: ({ pick }) => ({
    answer: pick(['easier', 'harder', 'keep']),
    ratedWorkoutIds: [pick(workouts).id],
  }),

  adoptHabit: ({ pick }) =>
    pick([
      { habitId: 'custom', customTitle: 'Stretch' },
      { habitId: 'water', customTitle: 'Water', settings: { goal: { kind: 'count', target: 3, unit: '' } } },
      ...catalog.habits
        .list()
        .slice(0, 5)
        .map(({ id }) => ({ habitId: id })),
    ]),
  dropHabit: ({ member, pick }) => ({ habitId: pick(member.summary.habits).id }),
  deleteHabit: ({ member, pick }) => ({ habitId: pick(member.summary.habits).id }),
  editHabit: ({ member, pick }) => ({
    habitId: pick(member.summary.habits).id,
    changes: pick(HABIT_CHANGES),
  }),
  reorderHabits: ({ member }) => ({ habitIds: member.summary.habits.map(({ id }) => id).reverse() }),
  changeHabitCount(view) {
    const [item, { date }] = pickItem(view, 'habit', [view.today]);
    return { date, habitId: item.refId, delta: view.pick([1, 1, -1]), target: 2 };
  },
  declineHabit: ({ pick }) => ({ habitId: pick(catalog.habits.list()).id }),
  setHabitPlan: ({ member, actionId, pick }) => ({
    habitId: pick(member.summary.habits).id,
    plan: { cue: actionId, routine: '', fallback: '' },
  }),

  saveProgressEntry(view) {
    const { member, actionId, pick } = view;
    const edited = pick([undefined, ...listProgressEntries(member.progress)]);
    const entry = {
      id: edited?.id ?? actionId,
      date: pick(listRecentDates(view)),
      weightKg: pick([60, 70]),
      waistCm: null,
      hipsCm: null,
      photoIds: [`photo-${actionId}`],
      note: '',
    };
    return { entry, previousDate: edited?.date, removedPhotoIds: edited?.photoIds ?? [] };
  },
  removeProgressEntry({ member, pick }) {
    const { id, date, photoIds } = pick(listProgressEntries(member.progress));
    return { entryId: id, date, removedPhotoIds: photoIds };
  },

  saveGoal: ({ member, today, pick }) =>
    createSaveGoalAction(member, { ...pick(GOAL_TARGETS), targetDate: addDays(today, 84) }, today),
  endGoal: () => ({}),

  markReview: ({ today, pick }) => ({
    weekStart: addDays(getWeekStart(today), -7),
    state: pick(['seen', 'accepted']),
  }),
  setFavourite: ({ pick }) => ({
    kind: 'workout',
    contentId: pick(workouts.slice(0, 2)).id,
    isFavourite: pick(MOSTLY_TRUE),
  }),
  tickShoppingItem: ({ pick, today }) => ({
    weekStart: addDays(getWeekStart(today), pick([0, 7])),
    productId: pick(['rice', 'onion']),
    quantity: pick([0, 2, 500]),
  }),
  setMoveReplacement: ({ pick }) => ({
    moveId: pick(['squat', 'wall-sit']),
    replacementId: pick(['sit-to-stand', 'glute-bridge', null]),
  }),
  markMasterClassWatched: ({ pick }) => ({ workoutId: pick(masterClasses).id }),
  markBadgesAnnounced: ({ member }) => ({ badgeIds: member.summary.badges.map(({ id }) => id) }),
};
