import type { Catalog } from '../catalog/catalog';
import { isWithinLevel } from '../catalog/levels';
import { hasWeights, needsGym } from '../catalog/places';
import type { Move } from '../catalog/schema';
import type { LoadTag } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import { getMovePurpose } from './movePurpose';

const HIGH_LOAD_TAGS: LoadTag[] = ['impact', 'bracedLift'];

const SIMILARITY_WEIGHTS = {
  samePattern: 6,
  noHarder: 6,
  sameMainBodyArea: 4,
  sharedBodyArea: 4,
  sameSides: 3,
  sameEquipment: 3,
  keepsGymLoad: 5,
  samePosition: 2,
  sameLevel: 1,
  addedTag: -3,
};

/**
 * True if `candidate` needs no higher level than `move` and adds no impact or braced lift. It must also need no
 * further equipment, unless `move` needs a gym, which has all of it.
 */
export function isNoHarderThan(candidate: Move, move: Move): boolean {
  return (
    isWithinLevel(candidate, move) &&
    (needsGym(move.equipment) || candidate.equipment.every((item) => move.equipment.includes(item))) &&
    HIGH_LOAD_TAGS.every((tag) => move.loadTags.includes(tag) || !candidate.loadTags.includes(tag))
  );
}

function countAddedTags(candidate: Move, move: Move): number {
  const tags = [...move.loadTags, ...move.safetyTags];
  return [...candidate.loadTags, ...candidate.safetyTags].filter((tag) => !tags.includes(tag)).length;
}

function getSimilarityScore(candidate: Move, move: Move): number {
  const weights = SIMILARITY_WEIGHTS;
  return (
    weights.samePattern * Number(candidate.pattern === move.pattern) +
    weights.noHarder * Number(isNoHarderThan(candidate, move)) +
    weights.sameMainBodyArea * Number(candidate.bodyAreas[0] === move.bodyAreas[0]) +
    weights.sharedBodyArea * Number(candidate.bodyAreas.some((area) => move.bodyAreas.includes(area))) +
    weights.sameSides * Number(candidate.isOneSided === move.isOneSided) +
    weights.sameEquipment * Number(candidate.equipment.join() === move.equipment.join()) +
    weights.keepsGymLoad * Number(needsGym(move.equipment) && hasWeights(candidate.equipment)) +
    weights.samePosition * Number(candidate.isOnFloor === move.isOnFloor) +
    weights.sameLevel * Number(candidate.level === move.level) +
    weights.addedTag * countAddedTags(candidate, move)
  );
}

/** A one-sided move needs two sets, so it cannot fit into the single set of a two-sided one. */
function canReplaceMove(candidate: Move, move: Move): boolean {
  return (
    candidate.id !== move.id &&
    getMovePurpose(move) !== null &&
    getMovePurpose(candidate) === getMovePurpose(move) &&
    (move.isOneSided || !candidate.isOneSided)
  );
}

const rankingsByCatalog = new WeakMap<Catalog, Record<string, Move[]>>();

/** The moves that can replace `move`, most similar first. Memoised, since a replan calls it for every workout. */
export function listSimilarMoves(move: Move, catalog: Catalog): Move[] {
  const rankings = rankingsByCatalog.get(catalog) ?? {};
  rankingsByCatalog.set(catalog, rankings);
  return (rankings[move.id] ??= rankByScore(
    catalog.moves.list().filter((candidate) => canReplaceMove(candidate, move)),
    (candidate) => getSimilarityScore(candidate, move),
  ));
}
