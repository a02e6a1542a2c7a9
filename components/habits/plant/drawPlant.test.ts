import { catalog } from '@/test/support/catalog';

import { drawPlant } from './drawPlant';
import { SPECIES } from './species';

const STAGES = ['seed', 'sprouting', 'rooted', 'budding', 'blooming'];

it('draws different shapes for each stage', () => {
  const drawings = STAGES.map((stage) => JSON.stringify(drawPlant('morning-water', stage)));

  expect(new Set(drawings).size).toBe(STAGES.length);
});

it('uses every species for the catalogue habits', () => {
  const paths = catalog.habits.list().flatMap(({ id }) => drawPlant(id, 'blooming').map(({ d }) => d));

  expect(paths).toEqual(expect.arrayContaining(SPECIES.map(({ flower }) => flower[0].d)));
});
