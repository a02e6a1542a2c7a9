import { bandMoves } from './bandMoves';
import { barbellMoves } from './barbellMoves';
import { barreMoves } from './barreMoves';
import { bodyweightMoves } from './bodyweightMoves';
import { cableMoves } from './cableMoves';
import { cardioMoves } from './cardioMoves';
import { coreMoves } from './coreMoves';
import { danceMoves } from './danceMoves';
import { dumbbellMoves } from './dumbbellMoves';
import { equipmentMoves } from './equipmentMoves';
import { hangingMoves } from './hangingMoves';
import { kickboxingMoves } from './kickboxingMoves';
import { lowerBodyMoves } from './lowerBodyMoves';
import { machineMoves } from './machineMoves';
import { mobilityMoves } from './mobilityMoves';
import { pelvicFloorMoves } from './pelvicFloorMoves';
import { stretchMoves } from './stretchMoves';
import { supportedMoves } from './supportedMoves';
import type { MoveDefinitions } from './types';
import { upperBodyMoves } from './upperBodyMoves';
import { walkingMoves } from './walkingMoves';
import { yogaFlowMoves } from './yogaFlowMoves';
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
  ...yogaFlowMoves,
  ...stretchMoves,
  ...pelvicFloorMoves,
  ...supportedMoves,
  ...walkingMoves,
  ...barbellMoves,
  ...cableMoves,
  ...machineMoves,
  ...hangingMoves,
  ...dumbbellMoves,
  ...bandMoves,
  ...bodyweightMoves,
};
