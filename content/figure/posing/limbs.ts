import { CHAIR_BACK_HEIGHT, CHAIR_SEAT_HEIGHT } from '../animation';
import { clamp, cos, sin } from '../geometry/scalar';
import { createTransform, rotateTransform, toWorld, type Transform } from '../geometry/transform';
import { DOWN, FORWARD, UP, type Vector } from '../geometry/vector';
import { ANKLE_HEIGHT, ANKLE_TO_BALL } from '../skeleton/dimensions';
import type {
  ArmAnchor,
  ArmPose,
  Blend,
  HandPose,
  LegAngles,
  LegPose,
  PinnedLeg,
  Side,
} from '../skeleton/pose';

interface FootOptions {
  /** Positive lifts the heel; negative lifts the toes. */
  pitch?: number;
  /** Positive turns the toes towards +z. */
  yaw?: number;
  /** The default follows the toes. */
  kneeDirection?: Vector;
}

function getFootTransform(origin: Vector, { pitch = 0, yaw = 0 }: FootOptions): Transform {
  return rotateTransform(createTransform(origin, pitch), UP, -yaw);
}

export function pinAnkle(ankle: Vector, options: FootOptions = {}): PinnedLeg {
  const { yaw = 0, kneeDirection = [cos(yaw), 0, sin(yaw)] } = options;
  const { forward, up } = getFootTransform(ankle, options);
  return { kind: 'pinned', ankle, kneeDirection, footForward: forward, footUp: up, toeBend: 0 };
}

/** Pins a foot at its ball, so that lifting the heel leaves the toes flat on the floor. */
export function pinFoot(ball: Vector, options: FootOptions = {}): PinnedLeg {
  const ankle = toWorld(getFootTransform(ball, options), -ANKLE_TO_BALL, ANKLE_HEIGHT, 0);
  return { ...pinAnkle(ankle, options), toeBend: (options.pitch ?? 0) * (1 - clamp((ball[1] - 1) / 6)) };
}

export function swingLeg(angles: LegAngles): LegPose {
  return { kind: 'swung', ...angles };
}

export function blendLimb<Limb>(start: Limb, end: Limb, fraction: number): Blend<Limb> {
  return { kind: 'blend', start, end, fraction };
}

export function swingArm(elevation: number, plane: number, elbowBend: number, hand: HandPose = {}): ArmPose {
  return { kind: 'swung', elevation, plane, elbowBend, ...hand };
}

export function pinArm(
  anchor: ArmAnchor,
  wrist: Vector,
  elbowDirection: Vector,
  hand: HandPose = {},
): ArmPose {
  return { kind: 'pinned', anchor, wrist, elbowDirection, ...hand };
}

export const WRIST_HEIGHT = 2.2;
export const FIST: HandPose = { grip: 1 };
export const RELAXED_ARM = swingArm(10, 58, 9, { grip: 0.3, roll: -35 });
export const CLASPED_ARM = pinArm('chest', [25, -12, 3.5], [-0.1, -1, 0.7], { grip: 0.8 });
export const HAND_BEHIND_HEAD = pinArm('head', [-6.5, -3, 11.5], [0.12, 0.1, 1], { grip: 0.45 });

function pinPalmToSurface(x: number, surfaceHeight: number, z: number): ArmPose {
  const hand: HandPose = { fingers: [1, -0.07, 0], palm: DOWN, grip: 0 };
  return pinArm('world', [x, surfaceHeight + WRIST_HEIGHT, z], [-1, 0.1, Math.sign(z) * 0.55], hand);
}

export const pinPalmToFloor = (x: number, z: number): ArmPose => pinPalmToSurface(x, 0, z);
export const pinPalmToSeat = (x: number, z: number): ArmPose => pinPalmToSurface(x, CHAIR_SEAT_HEIGHT, z);

export function pinPalmToWall(wallX: number, height: number, z: number): ArmPose {
  const hand: HandPose = { fingers: [0.07, 1, 0], palm: FORWARD, grip: 0 };
  return pinArm('world', [wallX - WRIST_HEIGHT, height, z], [0, -1, Math.sign(z) * 0.5], hand);
}

/** `reachDirection` is the horizontal direction from the wrist to the top rail. */
export function pinHandToChair(x: number, z: number, reachDirection: Vector): ArmPose {
  return pinArm('world', [x, CHAIR_BACK_HEIGHT + 2.5, z], [-0.7, -1, 0], {
    fingers: reachDirection,
    palm: DOWN,
    grip: 0.65,
  });
}

export function pinHandToHip(side: Side): ArmPose {
  return pinArm('pelvis', [0, 15, 19.5], [-0.45, 0, 1], {
    fingers: [0.6, -0.55, -0.5 * side],
    palm: [-0.6, 0, -side],
    grip: 0.2,
  });
}

export function crossArmOverChest(side: Side): ArmPose {
  return pinArm('chest', [15 + side, -6, -3], [0.5, -1, 0.5], { grip: 0.35 });
}

/** A running arm; `swing` is 1 in front and -1 behind. */
export function pumpArm(swing: number): ArmPose {
  return blendLimb(
    swingArm(42 * swing - 4, 0, 88 + 10 * swing, { grip: 0.85 }),
    swingArm(45, 90, 0, FIST),
    0.1,
  );
}
