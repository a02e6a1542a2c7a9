import type { Appearance, Build } from '../appearance';
import { shadeColor } from './colors';
import { drawBareFoot, drawShoe } from './drawFoot';
import { OUTLINE_WIDTH, type Painter } from './painter';
import { createDecal, createHull, createSolid } from './shapes';
import { SHIN_PROFILE, THIGH_PROFILE } from './shapeTables';
import { lerp } from '../geometry/scalar';
import { createBoneSurface, scaleProfile, type Surface } from '../geometry/surface';
import { SHIN_LENGTH, THIGH_LENGTH } from '../skeleton/dimensions';
import type { Leg } from '../skeleton/solveLeg';

const getKneeScale = (build: Build): number => lerp(1, build.limbs, 0.7);

export function createThighSurface(leg: Leg, build: Build): Surface {
  const getFactor = (distance: number) => lerp(build.limbs, getKneeScale(build), distance / THIGH_LENGTH);
  return createBoneSurface(leg.root, leg.joint, leg.hingeAxis, scaleProfile(THIGH_PROFILE, getFactor));
}

function createShinSurface(leg: Leg, build: Build): Surface {
  const getFactor = (distance: number) => lerp(getKneeScale(build), 1, (distance / SHIN_LENGTH) ** 2);
  return createBoneSurface(leg.joint, leg.end, leg.hingeAxis, scaleProfile(SHIN_PROFILE, getFactor));
}

export function drawLeg(
  painter: Painter,
  leg: Leg,
  appearance: Appearance,
  shade: number,
  isBarefoot: boolean,
): void {
  const { build, hemDistance, leggingsColor, skinColor, stripeColor } = appearance;
  const thigh = createThighSurface(leg, build);
  const shin = createShinSurface(leg, build);

  const bareShin = createSolid(shin, hemDistance - 3, SHIN_LENGTH);
  if (isBarefoot) {
    drawBareFoot(painter, leg, bareShin, skinColor, shade);
  } else {
    painter.fillShapes([bareShin], shadeColor(skinColor, shade));
    drawShoe(painter, leg, appearance.topColor, shade);
  }

  // The upper thigh has no outline, so that it merges with the pelvis.
  const hip = [createHull([leg.root, 8.7 * build.limbs]), createSolid(thigh, 0, 15)];
  const knee = createHull([leg.joint, 4.85 * getKneeScale(build)]);
  const outlined = [createSolid(thigh, 15, THIGH_LENGTH), knee, createSolid(shin, 0, hemDistance)];
  const color = shadeColor(leggingsColor, shade * 1.7);
  painter.fillShapes(outlined, shadeColor(leggingsColor, 0.55), OUTLINE_WIDTH);
  painter.fillShapes(hip, color, OUTLINE_WIDTH + 0.1);
  painter.fillShapes(outlined, color);

  const outerAngle = -90 * leg.side;
  const stripe = { startAngle: outerAngle - 5, endAngle: outerAngle + 5, columnCount: 1 };
  painter.fillShapes(
    [
      createDecal(thigh, { ...stripe, getSpan: () => [2, THIGH_LENGTH] }),
      createDecal(shin, { ...stripe, getSpan: () => [0, hemDistance] }),
    ],
    shadeColor(stripeColor, shade),
    -0.2,
  );
}
