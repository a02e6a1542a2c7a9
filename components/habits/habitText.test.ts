import { habitPlanSchema } from '@/domain/habits/plan';

import { describeCue } from './habitText';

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
