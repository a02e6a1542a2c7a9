import type { SKRSContext2D } from '@napi-rs/canvas';

import { drawApparatusPart } from './drawApparatus';
import { drawForearm, drawUpperArm } from './drawArm';
import { drawArrow } from './drawArrow';
import { drawBackground } from './drawBackground';
import {
  drawGobletDumbbell,
  drawHandDumbbell,
  drawKettlebell,
  drawLongBand,
  drawLoopBand,
} from './drawEquipment';
import { drawHairstyle } from './drawHairstyle';
import { drawHead } from './drawHead';
import { drawLeg } from './drawLeg';
import { createTorsoSurface, drawBump, drawTorso, drawUpperTorso } from './drawTorso';
import { Painter } from './painter';
import type { Scene } from './scene';
import { APPARATUS_LAYERS } from '../apparatus/parts';
import { clamp } from '../geometry/scalar';
import { dot, lerpVector, subtract } from '../geometry/vector';
import { SPINE_LENGTH } from '../skeleton/dimensions';
import { RIGHT_SIDE, type Side } from '../skeleton/pose';
import type { Arm } from '../skeleton/solveArm';
import type { Leg } from '../skeleton/solveLeg';
import { solveSkeleton, type Skeleton } from '../skeleton/solveSkeleton';

/** Back to front. Parts within a layer are sorted by nearness to the camera. */
const LAYERS = [
  'behindFigure',
  'hair',
  'farArms',
  'farLeg',
  'behindTorso',
  'torso',
  'betweenLegs',
  'nearLegs',
  'overLegs',
  'underHead',
  'head',
  'upperArms',
  'crossingForearm',
  'heldWeight',
  'nearUpperArm',
  'nearForearms',
  'overFigure',
] as const;

interface Part {
  layer: (typeof LAYERS)[number];
  nearness?: number;
  draw: () => void;
}

const MAX_FLOOR_CHEST_HEIGHT = 65;
const HAIR_LAG_SECONDS = 0.16;
/** A shoulder or hip this far behind the spine is hidden by the torso. */
const OCCLUSION_DEPTH = 5;
/** The spine distance at which the torso emerges from the thighs. */
const HIP_TOP_DISTANCE = 8;

/** Limbs on the side away from the camera are darker. */
function getLimbShade({ camera }: Scene, { pelvis }: Skeleton, side: Side): number {
  return clamp(-side * dot(pelvis.right, camera.direction) * 1.4 - 0.5) * 0.19;
}

/** True when she is on hands and feet or knees, with her head towards the camera. */
function isFloorPoseFacingCamera({ camera }: Scene, { chest, pelvis }: Skeleton): boolean {
  return (
    chest.origin[1] < MAX_FLOOR_CHEST_HEIGHT &&
    camera.getNearness(chest.origin, pelvis.origin) > SPINE_LENGTH / 2
  );
}

function getArmLayers(
  scene: Scene,
  skeleton: Skeleton,
  arm: Arm,
): [upperArm: Part['layer'], forearm: Part['layer']] {
  const { animation, camera } = scene;
  const { chest, head, pelvis } = skeleton;
  const shoulderNearness = camera.getNearness(arm.root, chest.origin);
  const forearmPoint = lerpVector(arm.joint, arm.end, 0.8);
  const nearnessToChest = camera.getNearness(forearmPoint, chest.origin);
  const nearnessToPelvis = camera.getNearness(forearmPoint, pelvis.origin);
  if (animation.equipment === 'kettlebell') {
    return [shoulderNearness < 0 ? 'farArms' : 'nearUpperArm', 'betweenLegs'];
  }
  if (shoulderNearness < -OCCLUSION_DEPTH) {
    return ['farArms', Math.min(nearnessToChest, nearnessToPelvis) > 2 ? 'crossingForearm' : 'farArms'];
  }
  if (shoulderNearness > OCCLUSION_DEPTH) {
    const isBehindHead =
      isFloorPoseFacingCamera(scene, skeleton) && camera.getNearness(arm.end, head.origin) < -OCCLUSION_DEPTH;
    return isBehindHead ? ['underHead', 'underHead'] : ['nearUpperArm', 'nearForearms'];
  }
  return ['upperArms', Math.max(nearnessToChest, nearnessToPelvis) < -8 ? 'farArms' : 'nearForearms'];
}

function getArmParts(painter: Painter, scene: Scene, skeleton: Skeleton, arm: Arm): Part[] {
  const { animation, appearance, camera } = scene;
  const shade = getLimbShade(scene, skeleton, arm.side);
  const [upperArmLayer, forearmLayer] = getArmLayers(scene, skeleton, arm);
  const nearness = camera.getNearness(arm.end, skeleton.chest.origin);
  const hasDumbbell =
    animation.equipment === 'dumbbells' ||
    (animation.equipment === 'right-dumbbell' && arm.side === RIGHT_SIDE);
  function drawLowerArm(): void {
    if (hasDumbbell) drawHandDumbbell(painter, arm, 'far');
    drawForearm(painter, arm, appearance, shade);
    if (hasDumbbell) drawHandDumbbell(painter, arm, 'near');
  }
  return [
    { layer: upperArmLayer, nearness, draw: () => drawUpperArm(painter, arm, appearance, shade) },
    { layer: forearmLayer, nearness, draw: drawLowerArm },
  ];
}

function getLegPart(painter: Painter, scene: Scene, skeleton: Skeleton, leg: Leg): Part {
  const { animation, appearance, camera } = scene;
  const { origin } = skeleton.pelvis;
  const hipNearness = camera.getNearness(leg.root, origin);
  const shade = getLimbShade(scene, skeleton, leg.side);
  return {
    layer: hipNearness < -OCCLUSION_DEPTH ? 'farLeg' : 'nearLegs',
    // The hip height puts the upper leg in front when she lies on her side.
    nearness:
      4 * (hipNearness + leg.root[1]) +
      camera.getNearness(leg.joint, origin) +
      camera.getNearness(leg.end, origin),
    draw: () => drawLeg(painter, leg, appearance, shade, animation.isBarefoot ?? false),
  };
}

function isTorsoInFrontOfThighs({ camera }: Scene, { chest, pelvis, legs }: Skeleton): boolean {
  const isFrontView = legs.every((leg) => camera.getNearness(leg.root, pelvis.origin) < OCCLUSION_DEPTH);
  const isKneeRaised = legs.some((leg) => leg.joint[1] > leg.root[1]);
  return isFrontView && !isKneeRaised && camera.getNearness(chest.origin, pelvis.origin) > 0;
}

function getEquipmentParts(painter: Painter, { animation, appearance }: Scene, skeleton: Skeleton): Part[] {
  switch (animation.equipment) {
    case 'goblet-dumbbell':
      return [{ layer: 'heldWeight', draw: () => drawGobletDumbbell(painter, skeleton) }];
    case 'kettlebell':
      return [{ layer: 'betweenLegs', nearness: -Infinity, draw: () => drawKettlebell(painter, skeleton) }];
    case 'long-band':
      return [{ layer: 'heldWeight', draw: () => drawLongBand(painter, skeleton) }];
    case 'loop-band':
      return [{ layer: 'overLegs', draw: () => drawLoopBand(painter, skeleton, appearance.build) }];
    default:
      return [];
  }
}

function getApparatusParts(painter: Painter, { animation }: Scene, skeleton: Skeleton): Part[] {
  const apparatus = animation.getApparatus?.(skeleton) ?? [];
  return APPARATUS_LAYERS.flatMap((layer) =>
    apparatus
      .flatMap((item) => item[layer] ?? [])
      .map((part) => ({ layer, draw: () => drawApparatusPart(painter, part) })),
  );
}

/** Draws `scene` at the loop time `time` on a canvas of FRAME_WIDTH by FRAME_HEIGHT. */
export function drawFrame(context: SKRSContext2D, scene: Scene, time: number): void {
  const { animation, appearance, camera } = scene;
  const painter = new Painter(context, camera);
  const skeleton = solveSkeleton(animation.motion.getPose(time));
  // The hair trails an earlier pose instead of being simulated, so that the loop closes.
  const earlierTime = (time + 1 - HAIR_LAG_SECONDS / animation.durationSeconds) % 1;
  const earlierHead = solveSkeleton(animation.motion.getPose(earlierTime)).head;
  const hairLag = subtract(earlierHead.origin, skeleton.head.origin);
  const torso = createTorsoSurface(skeleton, appearance);

  const parts: Part[] = [
    { layer: 'hair', draw: () => drawHairstyle(painter, skeleton.head, hairLag, appearance) },
    { layer: 'torso', draw: () => drawTorso(painter, torso, appearance) },
    { layer: 'head', draw: () => drawHead(painter, skeleton.head, appearance) },
    ...skeleton.legs.map((leg) => getLegPart(painter, scene, skeleton, leg)),
    ...skeleton.arms.flatMap((arm) => getArmParts(painter, scene, skeleton, arm)),
    ...getEquipmentParts(painter, scene, skeleton),
    ...getApparatusParts(painter, scene, skeleton),
  ];
  if (isTorsoInFrontOfThighs(scene, skeleton) || isFloorPoseFacingCamera(scene, skeleton)) {
    parts.push({
      layer: 'overLegs',
      draw: () => drawUpperTorso(painter, torso, appearance, HIP_TOP_DISTANCE),
    });
  }
  if (appearance.isPregnant)
    parts.push({ layer: 'overLegs', draw: () => drawBump(painter, torso, appearance) });
  parts.sort(
    (a, b) => LAYERS.indexOf(a.layer) - LAYERS.indexOf(b.layer) || (a.nearness ?? 0) - (b.nearness ?? 0),
  );

  drawBackground(painter, scene, skeleton);
  for (const part of parts) part.draw();
  for (const arrow of animation.getArrows?.(skeleton, time) ?? []) drawArrow(painter, arrow);
}
