import type { Vector } from '../geometry/vector';

/** The sign of z on that side of the body. */
export type Side = 1 | -1;
export const RIGHT_SIDE: Side = 1;
export const LEFT_SIDE: Side = -1;
export const SIDES: readonly Side[] = [RIGHT_SIDE, LEFT_SIDE];

/** An inverse-kinematics target in world coordinates. */
export interface PinnedLeg {
  kind: 'pinned';
  ankle: Vector;
  kneeDirection: Vector;
  footForward: Vector;
  footUp: Vector;
  toeBend: number;
}

/** Joint angles relative to the pelvis. All are 0 when standing. */
export interface LegAngles {
  flexion?: number;
  abduction?: number;
  turnOut?: number;
  kneeBend?: number;
  toePoint?: number;
}

export interface Blend<Limb> {
  kind: 'blend';
  start: Limb;
  end: Limb;
  fraction: number;
}

export type LegPose = PinnedLeg | ({ kind: 'swung' } & LegAngles) | Blend<LegPose>;

export interface HandPose {
  /** 0 is a flat hand and 1 is a fist. */
  grip?: number;
  /** Keeps the index finger straight at any `grip`. */
  isPointing?: boolean;
  /** 0 points the thumb the way the elbow bends, 90 supinates and -90 pronates. */
  roll?: number;
  /** World direction of the fingers. The default continues the forearm. */
  fingers?: Vector;
  /** World direction of the palm. Overrides `roll`. */
  palm?: Vector;
}

/** `thigh` has its origin at the knee, with y towards the hip. */
export type ArmAnchor = 'world' | 'pelvis' | 'chest' | 'head' | 'thigh';

/** An inverse-kinematics target. For every anchor but `world`, z points away from the midline. */
export interface PinnedArm extends HandPose {
  kind: 'pinned';
  anchor: ArmAnchor;
  wrist: Vector;
  elbowDirection: Vector;
}

/** Joint angles relative to the chest. */
export interface SwungArm extends HandPose {
  kind: 'swung';
  /** 0 hangs down and 180 is overhead. */
  elevation: number;
  /** The plane of the elevation: 0 is forward and 90 is sideways. */
  plane: number;
  elbowBend: number;
}

export type ArmPose = PinnedArm | SwungArm | Blend<ArmPose>;

/**
 * Positive angles go forward (`lean`, `curl`, `nod`), to her right (`tilt`, `sideBend`, `headTilt`) and
 * rotate to her left (`turn`, `twist`, `headTurn`). Each triple is for the pelvis, the spine and the neck.
 */
export interface TrunkPose {
  /** Midpoint of the hip joints. The solver lowers it if a supporting foot is out of reach. */
  hip: Vector;
  lean?: number;
  tilt?: number;
  turn?: number;
  curl?: number;
  sideBend?: number;
  twist?: number;
  nod?: number;
  headTilt?: number;
  headTurn?: number;
  shoulderLift?: number;
  shoulderForward?: number;
  /** 0 is exhaled, 1 is an ordinary inhalation, and more is a deep one. */
  breath?: number;
}

export interface Pose extends TrunkPose {
  legs: (side: Side) => LegPose;
  arms: (side: Side) => ArmPose;
}
