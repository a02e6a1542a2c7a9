import type { Appearance, Build } from '../appearance';
import { shadeColor } from './colors';
import { drawHand } from './drawHand';
import { OUTLINE_WIDTH, type Painter } from './painter';
import { createHull, createSolid } from './shapes';
import { FOREARM_PROFILE, UPPER_ARM_PROFILE } from './shapeTables';
import { lerp } from '../geometry/scalar';
import { createBoneSurface, scaleProfile, type Surface } from '../geometry/surface';
import { FOREARM_LENGTH, UPPER_ARM_LENGTH } from '../skeleton/dimensions';
import type { Arm } from '../skeleton/solveArm';

const OUTLINE_SHADE = 0.23;

const getElbowScale = (build: Build): number => lerp(1, build.limbs, 0.7);

/** Inflates `surface` into an outline that fades in over `fadeLength`, so no line crosses the joint. */
function createTaperedOutline(surface: Surface, fadeLength: number): Surface {
  return (distance) => {
    const { transform, section } = surface(distance);
    const margin = lerp(-0.3, OUTLINE_WIDTH, Math.min(1, distance / fadeLength));
    const { front, back, halfWidth } = section;
    return {
      transform,
      section: { front: front + margin, back: back + margin, halfWidth: halfWidth + margin },
    };
  };
}

export function drawUpperArm(
  painter: Painter,
  arm: Arm,
  { build, skinColor }: Appearance,
  shade: number,
): void {
  const jointScale = getElbowScale(build);
  const getFactor = (distance: number) =>
    lerp(build.limbs, jointScale, ((2 * distance) / UPPER_ARM_LENGTH - 1) ** 2);
  const surface = createBoneSurface(
    arm.root,
    arm.joint,
    arm.hingeAxis,
    scaleProfile(UPPER_ARM_PROFILE, getFactor),
  );
  const elbowRadius = 3.1 * jointScale;
  painter.fillShapes(
    [
      createSolid(createTaperedOutline(surface, 10), 0, UPPER_ARM_LENGTH),
      createHull([arm.joint, elbowRadius + OUTLINE_WIDTH]),
    ],
    shadeColor(skinColor, shade + OUTLINE_SHADE),
  );
  painter.fillShapes(
    [
      createHull([arm.root, 4.7 * jointScale]),
      createSolid(surface, 0, UPPER_ARM_LENGTH),
      createHull([arm.joint, elbowRadius]),
    ],
    shadeColor(skinColor, shade),
  );
}

export function drawForearm(
  painter: Painter,
  arm: Arm,
  { build, skinColor }: Appearance,
  shade: number,
): void {
  const getFactor = (distance: number) => lerp(getElbowScale(build), 1, (distance / FOREARM_LENGTH) ** 2);
  const surface = createBoneSurface(
    arm.joint,
    arm.end,
    arm.hingeAxis,
    scaleProfile(FOREARM_PROFILE, getFactor),
  );
  const color = shadeColor(skinColor, shade);
  const outlineColor = shadeColor(skinColor, shade + OUTLINE_SHADE);
  painter.fillShapes([createSolid(createTaperedOutline(surface, 3), 0, FOREARM_LENGTH)], outlineColor);
  painter.fillShapes(
    [createHull([arm.joint, 3.1 * getElbowScale(build)]), createSolid(surface, 0, FOREARM_LENGTH)],
    color,
  );
  drawHand(painter, arm, createSolid(surface, FOREARM_LENGTH - 3, FOREARM_LENGTH), color, outlineColor);
}
