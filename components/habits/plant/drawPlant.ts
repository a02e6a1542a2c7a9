import type { HabitStage } from '@/domain/habits/insights';
import { hashString } from '@/domain/hash';

import { fillPath, placeShapes, strokePath, type Placement, type Shape } from './shapes';
import { ROUND_LEAF, SPECIES, STEM_COLOR, type Species } from './species';

/** The early stages are cropped to their content, so that they stay legible at 40 pt. */
export const PLANT_VIEW_BOXES: Record<HabitStage, string> = {
  seed: '17 34 62 62',
  sprouting: '13 26 70 70',
  rooted: '8 16 80 80',
  budding: '2 4 92 92',
  blooming: '0 0 96 96',
};

const POT_COLORS = [
  { rim: '#E9A07A', body: '#D9845B', shadow: '#C06E49' },
  { rim: '#8CC7C0', body: '#68AEA7', shadow: '#52958F' },
  { rim: '#E6CDB0', body: '#D4B592', shadow: '#BC9A76' },
  { rim: '#B9AED6', body: '#9E91C2', shadow: '#8779AC' },
] as const;

const SOIL = fillPath('M31 71Q48 60 65 71Z', '#86593F');

const LOWER_LEAVES: Placement[] = [
  { x: 47, y: 63, rotation: -72, scale: 1 },
  { x: 49, y: 62, rotation: 70, scale: 1 },
];

function drawPot({ rim, body, shadow }: (typeof POT_COLORS)[number]): Shape[] {
  return [
    fillPath('M31 75H65L62 91Q61.3 95 57 95H39Q34.7 95 34 91Z', body),
    fillPath('M31 75H65L62 91Q61.3 95 57 95H52Q57 91 57.5 80H32Z', shadow),
    fillPath('M31 69H65Q68 69 68 72V74Q68 77 65 77H31Q28 77 28 74V72Q28 69 31 69Z', rim),
  ];
}

function drawStem(pathData: string): Shape {
  return strokePath(pathData, STEM_COLOR, 3);
}

function drawCopies(shapes: Shape[], placements: Placement[]): Shape[] {
  return placements.flatMap((placement) => placeShapes(shapes, placement));
}

function drawBud(petalColor: string): Shape[] {
  return [
    fillPath('M0-13C10-5 9 7 0 7S-10-5 0-13Z', petalColor),
    fillPath('M-7.5-3Q-2-2 0 3Q2-2 7.5-3Q8 8 0 8.5Q-8 8-7.5-3Z', STEM_COLOR),
  ];
}

const STAGE_DRAWINGS: Record<HabitStage, (species: Species) => Shape[]> = {
  seed: () => [
    strokePath('M49 54Q49 48 53 46.5', STEM_COLOR, 2.2),
    ...placeShapes(ROUND_LEAF, { x: 52, y: 47, rotation: 62, scale: 0.34 }),
    fillPath('M49 51C58 58 56 68 48 68S37 57 49 51Z', '#E0B070'),
    fillPath('M49 51C58 58 56 68 48 68Q53 61 49 51Z', '#C48F50'),
  ],
  sprouting: () => [
    drawStem('M48 68Q46 59 48 51'),
    ...drawCopies(ROUND_LEAF, [
      { x: 47.5, y: 53, rotation: -60, scale: 0.75 },
      { x: 48, y: 52, rotation: 48, scale: 0.9 },
    ]),
  ],
  rooted: ({ leaf }) => [
    drawStem('M48 68Q46.5 52 48 37'),
    ...drawCopies(leaf, [
      ...LOWER_LEAVES,
      { x: 47, y: 50, rotation: -52, scale: 0.85 },
      { x: 48, y: 48, rotation: 50, scale: 0.85 },
      { x: 48, y: 39, rotation: 3, scale: 0.7 },
    ]),
  ],
  budding: ({ leaf, petalColor }) => [
    drawStem('M48 68Q46 46 48 24M47 54Q34 49 30 38M48 51Q62 47 66 37'),
    ...drawCopies(leaf, [
      ...LOWER_LEAVES,
      { x: 47, y: 43, rotation: -32, scale: 0.55 },
      { x: 47.5, y: 41, rotation: 36, scale: 0.55 },
    ]),
    ...drawCopies(drawBud(petalColor), [
      { x: 28.5, y: 34, rotation: -22, scale: 0.75 },
      { x: 67.5, y: 33, rotation: 22, scale: 0.75 },
      { x: 48, y: 20, rotation: 3, scale: 1.05 },
    ]),
  ],
  blooming: ({ leaf, flower }) => [
    drawStem('M48 68Q46 46 48 24M47 57Q28 54 21 39M48 55Q68 52 75 37'),
    ...drawCopies(leaf, [
      { x: 47, y: 64, rotation: -82, scale: 1.1 },
      { x: 49, y: 63, rotation: 80, scale: 1.1 },
      { x: 47, y: 53, rotation: -42, scale: 0.6 },
      { x: 47.5, y: 51, rotation: 46, scale: 0.6 },
    ]),
    ...drawCopies(flower, [
      { x: 20, y: 37, rotation: -30, scale: 0.68 },
      { x: 76, y: 35, rotation: 30, scale: 0.72 },
      { x: 48, y: 22, rotation: 3, scale: 1.04 },
    ]),
  ],
};

/** The shapes of a potted plant, back to front. `habitId` determines the species and the pot's colour. */
export function drawPlant(habitId: string, stage: HabitStage): Shape[] {
  const hash = hashString(habitId);
  const species = SPECIES[Math.floor(hash / POT_COLORS.length) % SPECIES.length] ?? SPECIES[0];
  const potColors = POT_COLORS[hash % POT_COLORS.length] ?? POT_COLORS[0];
  return [...STAGE_DRAWINGS[stage](species), SOIL, ...drawPot(potColors)];
}
