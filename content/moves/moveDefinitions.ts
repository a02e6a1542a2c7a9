import { barreMoves } from './barreMoves';
import { cardioMoves } from './cardioMoves';
import { coreMoves } from './coreMoves';
import { danceMoves } from './danceMoves';
import { equipmentMoves } from './equipmentMoves';
import { kickboxingMoves } from './kickboxingMoves';
import { lowerBodyMoves } from './lowerBodyMoves';
import { mobilityMoves } from './mobilityMoves';
import { pelvicFloorMoves } from './pelvicFloorMoves';
import { stretchMoves } from './stretchMoves';
import { supportedMoves } from './supportedMoves';
import type { MoveDefinitions } from './types';
import { upperBodyMoves } from './upperBodyMoves';
import { walkingMoves } from './walkingMoves';
import { yogaMoves } from './yogaMoves';

export const moveDefinitions: MoveDefinitions = {
  ...mobilityMoves,
  ...lowerBodyMoves,
  ...upperBodyMoves,
  ...coreMoves,
  ...cardioMoves,
  ...danceMoves,
  ...kickboxingMoves,
  ...barreMoves,
  ...equipmentMoves,
  ...yogaMoves,
  ...stretchMoves,
  ...pelvicFloorMoves,
  ...supportedMoves,
  ...walkingMoves,
};
