import { buildAction, parseZonedTime } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { applyAction, applyActions } from '@/domain/actions/applyAction';
import { actionSchema } from '@/domain/actions/schema';
import { listUnique, sumBy } from '@/domain/collections';
import { getLocalDate, getWeekStart, MINUTE_MS } from '@/domain/dates';
import { getHabitStrength } from '@/domain/habits/strength';
import { getWeekPoints } from '@/domain/rewards/points';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { getProgramDay } from '@/domain/schedule/enrollment';
import { createTestCatalog } from '@/test/support/catalog';

const COVERED_BADGE_IDS = ['first-workout', 'streak-7', 'workouts-30'];

// With no published habits, she starts with none, and has only those that the scenario names.
const catalog = createTestCatalog({ habits: [] });

function getLocalDateOf(instant, zone) {
  return getLocalDate(buildAction({}, { at: Date.parse(instant), zone }));
}

/** The workout that her program plans for `date` when she joins. */
function getPlannedWorkout(joinedMember, date) {
  const item = joinedMember.days[date]?.items.find(({ type }) => type === 'workout');
  if (!item) throw new Error(`step.planned has no workout in the first 15 days: ${date}`);
  return { itemId: item.id, workoutId: item.refId };
}

function toPayload(step, scenario, joinedMember) {
  const getStepDate = ({ at, zone }) => getLocalDateOf(at, zone ?? scenario.zone);
  const date = step.date ?? getStepDate(step);
  const startedAt = Date.parse(step.at);

  switch (step.do) {
    case 'workout':
      return {
        type: 'logActivity',
        date,
        logId: step.id,
        title: 'Workout',
        minutes: step.minutes,
        startedAt,
      };
    case 'play':
      return {
        type: 'finishWorkout',
        logId: step.id,
        minutes: step.minutes,
        isRepeat: step.twice ?? false,
        ...getPlannedWorkout(joinedMember, step.planned),
      };
    case 'watch': {
      const endedAt = startedAt + Math.round(step.minutes * MINUTE_MS);
      const earlierVersion = scenario.steps
        .slice(0, scenario.steps.indexOf(step))
        .findLast((other) => other.do === 'watch' && other.id === step.id);
      return {
        type: 'importWatchRecord',
        date,
        recordId: step.id,
        title: 'Workout',
        startedAt,
        endedAt,
        previousDate: earlierVersion && getStepDate(earlierVersion),
      };
    }
    case 'meditation':
      return {
        type: 'finishMeditation',
        logId: step.id ?? `meditation-${startedAt}`,
        meditationId: 'three-minute-reset',
      };
    case 'remove': {
      const logStep = scenario.steps.find((other) => other.do !== 'remove' && other.id === step.id) ?? step;
      return { type: 'removeLog', date: logStep.date ?? getStepDate(logStep), logId: step.id };
    }
    case 'tick':
    case 'untick':
      if (step.planned) {
        const workout = getPlannedWorkout(joinedMember, step.planned);
        return { type: 'tickWorkout', date: step.planned, done: step.do === 'tick', ...workout };
      }
      return step.habit
        ? { type: 'tickHabit', date, done: step.do === 'tick', habitId: step.habit }
        : {
            type: 'tickMeal',
            date,
            done: step.do === 'tick',
            slot: step.meal,
            recipeId: catalog.recipes.list()[0].id,
          };
    case 'pause':
    case 'resume':
      return { type: 'setPaused', isPaused: step.do === 'pause' };
    default:
      throw new Error(`Unknown step.do: ${step.do}`);
  }
}

/** Converts an entry of the scenario's `habits`. A habit with no entry is daily. */
function toHabitSchedule({ timesPerWeek, weekdays } = {}) {
  if (timesPerWeek !== undefined) return { kind: 'weekly', timesPerWeek };
  return weekdays ? { kind: 'weekdays', weekdays } : { kind: 'daily' };
}

function toAdoptionPayload(habitId, scenario) {
  const schedule = toHabitSchedule(scenario.habits?.[habitId]);
  return { type: 'adoptHabit', habitId, customTitle: habitId, settings: { schedule } };
}

function formatActionId(index) {
  return String(index).padStart(6, '0');
}

function toActions(scenario, habitIds) {
  const { zone, joined, now, steps } = scenario;
  const joining = { at: parseZonedTime(`${joined}T00:00`, zone), zone };
  const onboarding = {
    ...buildAction({ type: 'completeOnboarding', answers: buildOnboardingAnswers() }, joining),
    id: formatActionId(0),
  };
  const joinedMember = applyAction(null, onboarding, { catalog, actor: 'member' });
  const actions = [
    onboarding,
    ...habitIds.map((habitId) => buildAction(toAdoptionPayload(habitId, scenario), joining)),
    // A watch step's `at` is the record's start. The phone imports the record when she next opens the app.
    ...steps.map((step) =>
      buildAction(toPayload(step, scenario, joinedMember), {
        at: Date.parse(step.do === 'watch' ? now : step.at),
        zone: step.zone ?? zone,
      }),
    ),
  ];
  return actions.map((action, index) => actionSchema.parse({ ...action, id: formatActionId(index) }));
}

function omitZeros(entries) {
  return Object.fromEntries(entries.filter(([, points]) => points > 0));
}

/** Translates the steps into the product's actions, applies them as the server does, and reads the result. */
export function playScenario(scenario) {
  const habitIds = listUnique([
    ...Object.keys(scenario.habits ?? {}),
    ...scenario.steps.flatMap((step) => step.habit ?? []),
    ...Object.keys(scenario.expect.habitStrength),
  ]);
  const actions = toActions(scenario, habitIds);
  const serverTimes = { now: Date.parse(scenario.now), accountCreatedAt: actions[0].at };
  const { member, refusals } = applyActions(null, actions, { catalog, actor: 'member', serverTimes });

  const { summary } = member;
  const days = Object.values(member.days);
  const today = getLocalDateOf(scenario.now, scenario.zone);
  return {
    dayPoints: omitZeros(days.map((day) => [day.date, day.points])),
    weekPoints: omitZeros(days.map((day) => [getWeekStart(day.date), getWeekPoints(summary, day.date)])),
    streak: getCurrentStreak(summary, today),
    workoutLogs: sumBy(days, (day) => day.workoutLogs.length),
    badges: COVERED_BADGE_IDS.filter((id) => summary.badges.some((badge) => badge.id === id)),
    programDay: getProgramDay(summary, today),
    habitStrength: Object.fromEntries(habitIds.map((id) => [id, getHabitStrength(summary, id, today)])),
    refused: refusals.length,
  };
}
