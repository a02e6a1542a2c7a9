import { getAppearance } from './appearance';
import { MOVE_IDS, PREGNANT_FIGURE_MOVE_IDS } from '../moves/moveIds';

describe.each([
  ['standard', MOVE_IDS],
  ['pregnant', PREGNANT_FIGURE_MOVE_IDS],
])('the %s figures', (variant, moveIds) => {
  test.each([
    ['build', 3],
    ['skinColor', 5],
    ['hairstyle', 4],
    ['topColor', 4],
  ])('vary %s over at least %i values', (trait, minCount) => {
    const values = new Set(moveIds.map((moveId) => getAppearance(moveId, variant)[trait]));
    expect(values.size).toBeGreaterThanOrEqual(minCount);
  });
});
