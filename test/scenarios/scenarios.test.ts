import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { playScenario } from './playScenario';

const HABIT_STRENGTH_TOLERANCE = 1e-6;

const scenarioDirectory = process.env.SCENARIOS_DIR ?? __dirname;
const fileNames = readdirSync(scenarioDirectory).filter((fileName) => fileName.endsWith('.json'));

it.each(fileNames)('%s', (fileName) => {
  const scenario = JSON.parse(readFileSync(path.join(scenarioDirectory, fileName), 'utf8'));
  const { habitStrength: expectedStrengths, ...expected } = scenario.expect;
  const { habitStrength: strengths, ...actual } = playScenario(scenario);

  expect(actual).toEqual({ ...expected, badges: [...expected.badges].sort() });
  for (const [habitId, strength] of Object.entries(strengths)) {
    expect(Math.abs(strength - (expectedStrengths[habitId] ?? 0))).toBeLessThanOrEqual(
      HABIT_STRENGTH_TOLERANCE,
    );
  }
});
