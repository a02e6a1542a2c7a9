import { z } from 'zod/v3';

import { addPlanEvent, listReplanReadDates } from './planEvents';
import { isProgramSafe } from './suitability';
import { getWorkoutRole, workoutItemIdSchema } from './workoutItemId';
import { isLoggableDate, isPlannableDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { findById } from '../collections';
import { getGraceDate } from '../dates';
import { addToggleEvent } from '../member/toggles';
import { GENTLE_PROGRAM_ID, isOnGentlePlan } from '../pregnancy/gentlePlan';
import { isReturnFromRecovery } from '../pregnancy/ordinaryPrograms';
import { recordStaffEdits } from '../staff/edits';
import { dateKeySchema, idSchema } from '../validation';
import { getDay, replanWith } from './dayPlan';
import { createIntensityChange } from './effortOffer';
import { isEnrollmentItem } from './enrollment';
import { excuseDate, resolvePauseEnd } from './optionalDates';
import { ORDINARY_STATUS, recordOrdinaryEnrollment } from './ordinaryEnrollment';
import { isPausedOn } from './pauses';
import { addEnrollment, isTodaysWorkoutDone } from './programSwitch';
import {
  assertSafeWorkout,
  getMoveDayIndex,
  getOpenWorkoutItem,
  listWorkoutChangeDates,
  saveMove,
  saveSwap,
} from './workoutChanges';
import { mergeProfile, pickPlanFields, STATUS_RESETS } from '../member/profileChanges';

/** Bounds the program day of a move, which can lie before the program's start or after its end. */
const MAX_DAY_INDEX = 1_000;

export const startProgram = defineAction({
  type: 'startProgram',
  fields: {
    programId: idSchema,
    resolved: z
      .object({ startsTomorrow: z.boolean(), endsPostnatalStatus: z.boolean(), excusesToday: z.boolean() })
      .strict()
      .optional(),
  },
  isAllowedForCoach: true,
  listReadDates: listReplanReadDates,
  assertPreconditions({ summary }, { programId }, context) {
    const program = context.catalog.programs.find(programId);
    const isSafe = !program || isProgramSafe(program, summary.profile);
    refuseUnless(isSafe || isReturnFromRecovery(summary, programId, context), 'unsuitableProgram');
    refuseUnless(programId !== GENTLE_PROGRAM_ID || isOnGentlePlan(summary), 'unsuitableProgram');
  },
  resolveDecisions: ({ summary }, { programId }, context) => ({
    resolved: {
      startsTomorrow: isTodaysWorkoutDone(summary, context.today),
      endsPostnatalStatus: isReturnFromRecovery(summary, programId, context),
      ...resolvePauseEnd(summary, context),
    },
  }),
  handleAction(member, { id, programId, resolved }, context) {
    const { actor, stamp, today } = context;
    const changes = resolved.endsPostnatalStatus ? { ...STATUS_RESETS, ...ORDINARY_STATUS } : {};
    const enrolled = addEnrollment(
      addPlanEvent(mergeProfile(member.summary, changes, stamp), pickPlanFields(changes), context),
      { id, programId, ...resolved },
      context,
    );
    const excused = resolved.excusesToday ? excuseDate(enrolled, today) : enrolled;
    const summary = recordOrdinaryEnrollment(excused, { programId, ...resolved }, context);
    // Choosing a program herself ends a pause, even one yet to arrive. A coach's assignment waits until she resumes.
    const pauseEvents =
      actor === 'member'
        ? addToggleEvent(summary.pauseEvents, { stamp, date: today, isOn: false })
        : summary.pauseEvents;
    return replanWith(member, recordStaffEdits({ ...summary, pauseEvents }, ['program'], context), context);
  },
});

export const setPaused = defineAction({
  type: 'setPaused',
  fields: { isPaused: z.boolean() },
  listReadDates: listReplanReadDates,
  handleAction(member, { isPaused }, context) {
    const { stamp, today } = context;
    const pauseEvents = addToggleEvent(member.summary.pauseEvents, { stamp, date: today, isOn: isPaused });
    return replanWith(member, { pauseEvents }, context);
  },
});

export const answerEffortOffer = defineAction({
  type: 'answerEffortOffer',
  fields: {
    answer: z.enum(['easier', 'harder', 'keep']),
    ratedWorkoutIds: z.array(idSchema).max(2).optional(),
  },
  listReadDates: listReplanReadDates,
  assertPreconditions({ summary }, { answer }) {
    refuseUnless(answer !== 'harder' || summary.profile.pregnancyStatus === 'none', 'unsafeWorkout');
  },
  handleAction(member, { answer, ratedWorkoutIds = [], at }, context) {
    const summary = { ...member.summary, effortAnsweredAt: Math.max(member.summary.effortAnsweredAt, at) };
    if (answer === 'keep') return { ...member, summary };
    const intensityChange = createIntensityChange(answer, ratedWorkoutIds, context.today);
    return replanWith(member, addPlanEvent(summary, { intensityChange }, context), context);
  },
});

export const swapWorkout = defineAction({
  type: 'swapWorkout',
  fields: { date: dateKeySchema, itemId: workoutItemIdSchema, workoutId: idSchema },
  isAllowedForCoach: true,
  listReadDates: ({ action, summary }) => [action.date, ...listWorkoutChangeDates(summary, action.itemId)],
  assertPreconditions(member, { date, itemId, workoutId }, { catalog }) {
    getOpenWorkoutItem(member, date, itemId, catalog);
    assertSafeWorkout(member.summary, workoutId, date, catalog);
  },
  handleAction(member, action, { actor, catalog, stamp, today }) {
    const { date, itemId, workoutId } = action;
    refuseUnless(catalog.workouts.find(workoutId), 'unknownContent');
    refuseUnless(
      isPlannableDate(member.summary, date, today) || date === getGraceDate(action),
      'dateNotPlannable',
    );
    return saveSwap(member, { id: itemId, stamp, workoutId, plannedBy: actor }, catalog);
  },
});

export const moveWorkout = defineAction({
  type: 'moveWorkout',
  fields: {
    date: dateKeySchema,
    itemId: workoutItemIdSchema,
    toDate: dateKeySchema,
    resolved: z
      .object({
        dayIndex: z.number().int().min(-MAX_DAY_INDEX).max(MAX_DAY_INDEX),
        workoutId: idSchema.nullable(),
      })
      .strict()
      .optional(),
  },
  isAllowedForCoach: true,
  listReadDates: ({ action: { date, itemId, toDate, resolved }, summary }) => [
    date,
    toDate,
    ...listWorkoutChangeDates(
      summary,
      itemId,
      resolved?.dayIndex ?? getMoveDayIndex(summary, itemId, toDate),
    ),
  ],
  assertPreconditions(member, { date, itemId, toDate }, { catalog }) {
    const { summary } = member;
    refuseUnless(isEnrollmentItem(summary.enrollment, itemId), 'itemNotFound');
    refuseUnless(!isPausedOn(summary, toDate), 'dateNotPlannable');
    const item = getOpenWorkoutItem(member, date, itemId, catalog);
    refuseUnless(getWorkoutRole(item) === 'main', 'itemNotFound');
    assertSafeWorkout(summary, item.refId, toDate, catalog);
  },
  resolveDecisions: (member, { date, itemId, toDate }, { catalog }) => ({
    resolved: {
      dayIndex: getMoveDayIndex(member.summary, itemId, toDate),
      workoutId: findById(getDay(member, date, catalog).items, itemId)?.refId ?? null,
    },
  }),
  handleAction(member, { date, itemId, toDate, resolved }, { actor, catalog, stamp, today }) {
    const { summary } = member;
    refuseUnless(
      isLoggableDate(summary, date, today) || isPlannableDate(summary, date, today),
      'dateNotPlannable',
    );
    refuseUnless(isPlannableDate(summary, toDate, today), 'dateNotPlannable');
    return saveMove(member, { id: itemId, stamp, date: today, plannedBy: actor, ...resolved }, catalog);
  },
});
