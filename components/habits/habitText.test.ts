import { habitPlanSchema } from '@/domain/habits/plan';
import { getHabitWeek } from '@/domain/habits/weeks';
import { ADOPT_WALK, createMemberWithHabits, tickHabitOnDays } from '@/test/support/habitActions';
import { getDate } from '@/test/support/localMember';

import { describeCue, describeWeeklyProgress } from './habitText';

it.each([
  ['After lunch', 'After lunch'],
  ['after lunch,', 'After lunch'],
  ['Lunch', 'After lunch'],
  ['After I finish work', 'After I finish work'],
  ['Brush my teeth', 'After I brush my teeth'],
  ['brushing my teeth', 'After brushing my teeth'],
  ['bring the washing in', 'After I bring the washing in'],
  ['i get home', 'After I get home'],
  ['the school run', 'After the school run'],
  ['work out', 'After I work out'],
  ['when I wake up', 'When I wake up'],
  ['before bed', 'Before bed'],
])('formats the typed cue "%s" as "%s"', (typedCue, expected) => {
  expect(describeCue(habitPlanSchema.shape.cue.parse(typedCue))).toBe(expected);
});

it.each([
  [0, [], '0 of 3 this week'],
  [3, [], '0 of 1 this week'],
  [3, [3], '1 of 1 this week, as planned'],
  [5, [], 'It’s a short week, so any are a bonus'],
  [5, [5], 'Done for this week, plus 1 extra'],
])('describes 3 times a week from weekday %i, ticked on %j, as "%s"', (day, tickedDays, expected) => {
  const member = createMemberWithHabits();
  member.applyAction(ADOPT_WALK, { day });
  tickHabitOnDays(member, 'walk', tickedDays);
  const week = getHabitWeek(member.summary, member.summary.habits.at(-1), getDate(day));
  expect(describeWeeklyProgress(week)).toBe(expected);
});
