import type { Move, Workout } from '@/domain/catalog/schema';
import {
  BODY_REGIONS,
  PURPOSE_BY_STYLE,
  REGIONS_BY_AREA,
  type BodyRegion,
  type WorkoutStyle,
} from '@/domain/catalog/vocabulary';
import { findById } from '@/domain/collections';

import type { WorkoutDefinition } from './types';
import { moves } from '../moves';

const INTERVAL_STYLES: readonly WorkoutStyle[] = ['hiit', 'tabata'];

/** The share of the main sets from which a region is loaded, even if `bodyAreas` omits it. */
const MIN_LOADED_SET_SHARE = 0.3;

type Definition = Pick<WorkoutDefinition, 'style' | 'level' | 'bodyAreas' | 'purpose'>;
type TrainingEffect = Pick<Workout, 'purpose' | 'loadedRegions' | 'pushSetCount' | 'pullSetCount'>;

function isRegionLoaded(region: BodyRegion, { bodyAreas }: Definition, setMoves: Move[]): boolean {
  const regionSets = setMoves.filter(({ bodyAreas: [mainArea = 'fullBody'] }) =>
    REGIONS_BY_AREA[mainArea].includes(region),
  );
  return (
    bodyAreas.some((area) => REGIONS_BY_AREA[area].includes(region)) ||
    regionSets.length >= setMoves.length * MIN_LOADED_SET_SHARE
  );
}

/** Derives what the planner balances a week by. `mainSetMoveIds` has one entry per set of the main section. */
export function deriveTrainingEffect(definition: Definition, mainSetMoveIds: string[]): TrainingEffect {
  const { style, level, purpose = PURPOSE_BY_STYLE[style] } = definition;
  const setMoves = mainSetMoveIds.flatMap((moveId) => findById(moves, moveId) ?? []);
  const isHardCardio = purpose === 'cardio' && (INTERVAL_STYLES.includes(style) || level === 'advanced');
  const isHard = purpose === 'strength' || isHardCardio;
  return {
    purpose,
    loadedRegions: isHard
      ? BODY_REGIONS.filter((region) => isRegionLoaded(region, definition, setMoves))
      : [],
    pushSetCount: setMoves.filter(({ pattern }) => pattern === 'push').length,
    pullSetCount: setMoves.filter(({ pattern }) => pattern === 'pull').length,
  };
}
