import type { ActionBehaviour } from './definition';
import * as activityActions from '../activity/actions';
import * as bodyActions from '../body/actions';
import * as goalActions from '../goal/actions';
import * as habitActions from '../habits/actions';
import * as healthActions from '../health/actions';
import * as libraryActions from '../library/actions';
import * as mealActions from '../meals/actions';
import * as memberActions from '../member/actions';
import * as periodActions from '../periods/actions';
import * as pregnancyActions from '../pregnancy/actions';
import * as progressActions from '../progress/actions';
import * as reviewActions from '../review/actions';
import * as rewardActions from '../rewards/actions';
import * as scheduleActions from '../schedule/actions';
import * as setActions from '../sets/actions';
import * as shoppingActions from '../shopping/actions';
import * as staffActions from '../staff/actions';

/** Every export of a feature's `actions.ts` is an action definition. */
export const ACTION_DEFINITIONS = [
  ...Object.values(activityActions),
  ...Object.values(bodyActions),
  ...Object.values(goalActions),
  ...Object.values(habitActions),
  ...Object.values(healthActions),
  ...Object.values(libraryActions),
  ...Object.values(mealActions),
  ...Object.values(memberActions),
  ...Object.values(periodActions),
  ...Object.values(pregnancyActions),
  ...Object.values(progressActions),
  ...Object.values(reviewActions),
  ...Object.values(rewardActions),
  ...Object.values(scheduleActions),
  ...Object.values(setActions),
  ...Object.values(shoppingActions),
  ...Object.values(staffActions),
];

/** Undefined for a `type` that this release does not define. */
export function findActionDefinition(type: string): ActionBehaviour<object> | undefined {
  return ACTION_DEFINITIONS.find((definition) => definition.type === type);
}
