import type { ReactElement, ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { Keyframe } from '@/components/ui/motion/transition';
import { ANTHER, FILAMENT, INNER_RING, OUTER_RING, STAMENS } from '@/constants/daylily';

/** The side of the square that every layer is drawn in, in the units of `constants/daylily.ts`. */
export const VIEW_BOX_SIZE = 250;

interface DaylilyLayer {
  artwork: ReactElement;
  from?: Partial<Keyframe>;
  to?: Partial<Keyframe>;
  /** The part of the flower's progress over which the layer changes. Defaults to all of it. */
  range?: [start: number, end: number];
}

function createArtwork(shapes: ReactNode): ReactElement {
  const origin = -VIEW_BOX_SIZE / 2;
  return (
    <Svg width="100%" height="100%" viewBox={`${origin} ${origin} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      {shapes}
    </Svg>
  );
}

function createFilledArtwork(shapes: { color: string; path: string }[]): ReactElement {
  return createArtwork(shapes.map(({ color, path }) => <Path key={path} d={path} fill={color} />));
}

const STEM = createFilledArtwork([
  { color: '#2F8F6F', path: 'M-3.5-2C-3 40-6 80-4 125H4C2 80 4 40 3.5-2Z' },
  { color: '#4DAA7F', path: 'M-1 68C-10 36-32 16-62 12C-44 26-30 56-1 68Z' },
  { color: '#2F8F6F', path: 'M1 68C8 32 30 6 62-4C46 16 32 54 1 68Z' },
]);
const SEPALS = createFilledArtwork([
  { color: '#4DAA7F', path: 'M0 6C-12 0-18-18-18-36C-10-30-4-22 0-14C4-22 10-30 18-36C18-18 12 0 0 6Z' },
]);
const OUTER_PETAL = createFilledArtwork(OUTER_RING.layers);
const INNER_PETAL = createFilledArtwork(INNER_RING.layers);
const STAMEN_GROUP = createArtwork(
  <>
    <Path
      d={STAMENS.map(({ filamentPath }) => filamentPath).join('')}
      fill="none"
      stroke={FILAMENT.color}
      strokeWidth={FILAMENT.width}
    />
    {STAMENS.map(({ x, y, antherDegrees }) => (
      <Ellipse
        key={antherDegrees}
        rx={ANTHER.radiusX}
        ry={ANTHER.radiusY}
        fill={ANTHER.color}
        transform={`translate(${x} ${y}) rotate(${antherDegrees})`}
      />
    ))}
  </>,
);

/** Back to front. The `from` keyframes form a bud on its stem, and the `to` keyframes form the brand mark. */
export const DAYLILY_LAYERS: DaylilyLayer[] = [
  { artwork: STEM, to: { opacity: 0 }, range: [0.95, 1] },
  {
    artwork: OUTER_PETAL,
    from: { rotation: 180, scaleX: 0, scaleY: 0 },
    to: { rotation: 180 },
    range: [0.75, 1],
  },
  { artwork: OUTER_PETAL, from: { rotation: -7, scaleX: 0.6, scaleY: 0.92 }, to: { rotation: -60 } },
  { artwork: OUTER_PETAL, from: { rotation: 7, scaleX: 0.6, scaleY: 0.92 }, to: { rotation: 60 } },
  { artwork: INNER_PETAL, from: { scaleX: 0.55 } },
  { artwork: INNER_PETAL, from: { rotation: -5, scaleX: 0.5, scaleY: 0.85 }, to: { rotation: -120 } },
  { artwork: INNER_PETAL, from: { rotation: 5, scaleX: 0.5, scaleY: 0.85 }, to: { rotation: 120 } },
  { artwork: STAMEN_GROUP, from: { opacity: 0, scaleX: 0.5 }, range: [0.25, 0.7] },
  { artwork: SEPALS, to: { scaleY: 0 }, range: [0, 0.6] },
];
