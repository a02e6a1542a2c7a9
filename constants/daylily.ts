// The geometry of the brand mark, shared by the app's icons and the progress indicator on Today.

/** Path coordinates have the flower's centre at the origin and its petal tips at this distance. */
export const MODEL_RADIUS = 100;

/** A ring of three petals. `layers` draw the petal that points up, back to front. */
export interface PetalRing {
  rotationDegrees: number;
  layers: { color: string; path: string }[];
}

// Each ring's layers are: the curled underside, the blade, its shaded half, and two bands of the throat.
export const OUTER_RING: PetalRing = {
  rotationDegrees: 60,
  layers: [
    { color: '#EE7486', path: 'M-22-68C-17-85-3-95 14-97L4-68Z' },
    {
      color: '#C93E57',
      path: 'M0 0C-14-14-30-42-22-68C-10-85 7-82 14-97C11-87 24-77 24-56C25-34 12-14 0 0Z',
    },
    { color: '#B8324B', path: 'M0 0C-1-40-5-72 14-97C11-87 24-77 24-56C25-34 12-14 0 0Z' },
    { color: '#E8684D', path: 'M0 0C-17-20-13-44 0.5-65C3-44 21-26 0 0Z' },
    { color: '#F5A544', path: 'M0 0C-10-14-8-28-1-43C3-28 12-16 0 0Z' },
  ],
};

export const INNER_RING: PetalRing = {
  rotationDegrees: 0,
  layers: [
    { color: '#FFB9B9', path: 'M-29-67C-23-86-5-97 16-99L4-67Z' },
    {
      color: '#FA7A82',
      path: 'M0 0C-18-10-38-38-29-67C-15-87 8-82 16-99C13-88 32-79 32-55C33-32 17-10 0 0Z',
    },
    { color: '#F06474', path: 'M0 0C-1-40-5-74 16-99C13-88 32-79 32-55C33-32 17-10 0 0Z' },
    { color: '#FCA05F', path: 'M0 0C-26-16-19-47 1.5-70C6-49 31-22 0 0Z' },
    { color: '#FFD068', path: 'M0 3C-16-6-13-27-1-46C4-29 19-9 0 3Z' },
  ],
};

export const STAMENS = [
  { filamentPath: 'M0 1Q-4-18-19-31', x: -19, y: -31, antherDegrees: -45 },
  { filamentPath: 'M0 1Q4-22-5-45', x: -5, y: -45, antherDegrees: -20 },
  { filamentPath: 'M0 1Q11-18 12-44', x: 12, y: -44, antherDegrees: 8 },
  { filamentPath: 'M0 1Q17-9 24-29', x: 24, y: -29, antherDegrees: 30 },
  { filamentPath: 'M0 1Q17-1 29-12', x: 29, y: -12, antherDegrees: 55 },
  { filamentPath: 'M0 1Q-10-10-26-14', x: -26, y: -14, antherDegrees: -70 },
];

export const FILAMENT = { color: '#8E2440', width: 1.6 };
export const ANTHER = { color: '#5E1830', radiusX: 5, radiusY: 2.4 };
