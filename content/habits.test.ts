import { habitSchema } from '@/domain/catalog/schema';
import { HABIT_CATEGORIES } from '@/domain/catalog/vocabulary';

import { habits } from './habits';

describe('habits', () => {
  it('match the catalogue schema', () => {
    expect(habitSchema.array().parse(habits)).toEqual(habits);
  });

  it.each(['id', 'title'])('each have a unique %s', (field) => {
    expect(new Set(habits.map((habit) => habit[field])).size).toBe(habits.length);
  });

  it.each(HABIT_CATEGORIES)('include seven in the %s category', (category) => {
    expect(habits.filter((habit) => habit.category === category)).toHaveLength(7);
  });

  it.each(['exampleCue', 'exampleRoutine'])('have an %s that is a sentence fragment', (field) => {
    const invalidValues = habits.map((habit) => habit[field]).filter((value) => !/^[a-z][^.]*$/.test(value));

    expect(invalidValues).toEqual([]);
  });

  it('name no animal product or alcohol', () => {
    const excludedFoods = /\b(eggs?|meat|chicken|fish|cheese|honey|wine|(?<!soya )(milk|yoghurt))\b/i;

    expect(habits.filter((habit) => excludedFoods.test(JSON.stringify(habit)))).toEqual([]);
  });
});
