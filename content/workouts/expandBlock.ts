import type { Exercise } from '@/domain/catalog/schema';

import { DEFAULT_GAP_SECONDS } from './gapSeconds';
import type { Block, SetNotation } from './types';
import { MOVE_IDS, ONE_SIDED_MOVE_IDS, type MoveId } from '../moves/moveIds';
import { getSecondsPerRep } from '../moves/tempo';

const SIDE_LYING_SWITCH_RATIO = 2;
const SIDE_LYING_MOVE_IDS: readonly MoveId[] = [
  'clamshell',
  'side-lying-leg-lift',
  'side-plank',
  'knee-side-plank',
];
const SET_NOTATION_PATTERN = /^(\S+) (?:(\d+)s|x(\d+))$/;

export interface ExpandedSet extends Pick<
  Exercise,
  'side' | 'seconds' | 'reps' | 'secondsPerRep' | 'restSeconds' | 'caption'
> {
  moveId: MoveId;
}

function parseSet(notation: SetNotation): Omit<ExpandedSet, 'side' | 'restSeconds'> {
  const [, parsedId, seconds, reps] = SET_NOTATION_PATTERN.exec(notation) ?? [];
  const moveId = MOVE_IDS.find((id) => id === parsedId);
  if (!moveId) {
    throw new Error(`Invalid set "${notation}": expected "<moveId> <seconds>s" or "<moveId> x<reps>"`);
  }
  if (seconds) return { moveId, seconds: Number(seconds) };
  return { moveId, reps: Number(reps), secondsPerRep: getSecondsPerRep(moveId) };
}

function expandSet(notation: SetNotation, restSeconds: number, sideSwitchSeconds: number): ExpandedSet[] {
  const set = parseSet(notation);
  if (!ONE_SIDED_MOVE_IDS.includes(set.moveId)) return [{ ...set, restSeconds }];
  const switchSeconds = SIDE_LYING_MOVE_IDS.includes(set.moveId)
    ? sideSwitchSeconds * SIDE_LYING_SWITCH_RATIO
    : sideSwitchSeconds;
  return [
    { ...set, side: 'right', restSeconds: switchSeconds },
    { ...set, side: 'left', restSeconds },
  ];
}

/** Unrolls the rounds of a block, and splits each one-sided set into right, then left. */
export function expandBlock(
  { rounds, restSeconds, finalRestSeconds = restSeconds, caption, firstSetCaption = caption, sets }: Block,
  sideSwitchSeconds = DEFAULT_GAP_SECONDS.sideSwitch,
): ExpandedSet[] {
  const notations = Array.from({ length: rounds }, () => sets).flat();
  return notations.flatMap((notation, index) => {
    const setRestSeconds = index === notations.length - 1 ? finalRestSeconds : restSeconds;
    const setCaption = index % sets.length === 0 ? firstSetCaption : caption;
    const expandedSets = expandSet(notation, setRestSeconds, sideSwitchSeconds);
    return setCaption ? expandedSets.map((set) => ({ ...set, caption: setCaption })) : expandedSets;
  });
}
