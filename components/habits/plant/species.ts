import { fillCircle, fillPath, fillPetalRing, type Shape } from './shapes';

/** Every colour is a mid-tone, so that one drawing serves the light and the dark scheme. */
export const STEM_COLOR = '#3A966C';
const LEAF_COLOR = '#66C291';
const GOLD = '#FFCF5C';

/** `leaf` points up from the origin, and `flower` is centred on it with a radius of about 19. */
export interface Species {
  petalColor: string;
  leaf: Shape[];
  flower: Shape[];
}

export const ROUND_LEAF = [
  fillPath('M0 0C-12-6-10-20 0-23C10-20 12-6 0 0Z', LEAF_COLOR),
  fillPath('M0 0C-12-6-10-20 0-23Z', STEM_COLOR),
];
const POINTED_LEAF = [
  fillPath('M0 0C-12-5-8-18 0-26C8-18 12-5 0 0Z', LEAF_COLOR),
  fillPath('M0 0C-12-5-8-18 0-26Z', STEM_COLOR),
];
const NARROW_LEAF = [
  fillPath('M0 0C-8-8-6-20 0-29C6-20 8-8 0 0Z', LEAF_COLOR),
  fillPath('M0 0C-8-8-6-20 0-29Z', STEM_COLOR),
];

const SUNFLOWER: Species = {
  petalColor: '#F7B93E',
  leaf: POINTED_LEAF,
  flower: [
    fillPetalRing({ count: 10, length: 19, width: 8, tipWidth: 1, isOffset: true }, '#E8922E'),
    fillPetalRing({ count: 10, length: 19, width: 8, tipWidth: 1 }, '#FBC549'),
    fillCircle(0, 0, 7.5, '#7A4528'),
    fillCircle(0, 0, 4, '#A3643A'),
  ],
};

const TULIP: Species = {
  petalColor: '#F0607A',
  leaf: NARROW_LEAF,
  flower: [
    fillPath('M0-18C11-10 11 4 0 12C-11 4-11-10 0-18Z', '#C73C58'),
    fillPath('M14-14C18 3 12 15 0 15C-9 6-1-10 14-14Z', '#F0607A'),
    fillPath('M-14-14C-18 3-12 15 0 15Q4 15 6 13C8 1-1-11-14-14Z', '#FB8E9E'),
  ],
};

const COSMOS: Species = {
  petalColor: '#EC8FC6',
  leaf: NARROW_LEAF,
  flower: [
    fillPetalRing({ count: 8, length: 19, width: 5, tipWidth: 9 }, '#F0A0CF'),
    fillPetalRing({ count: 8, length: 11, width: 4.5, tipWidth: 1 }, '#C9539C'),
    fillCircle(0, 0, 4.5, GOLD),
  ],
};

/** Two mirrored florets whose shared base is at (0, `y`). */
function createFloretPairPath(y: number, size: number): string {
  return [size, -size].map((x) => `M0 ${y}Q${x} ${y} ${x} ${y - size}Q0 ${y - size} 0 ${y}Z`).join('');
}

const LAVENDER: Species = {
  petalColor: '#9783E8',
  leaf: NARROW_LEAF,
  flower: [
    fillPath('M0-21Q7-13 0-7Q-7-13 0-21Z', '#C2B5FA'),
    fillPath(createFloretPairPath(-5, 9), '#AE9DF4'),
    fillPath(createFloretPairPath(3, 11), '#9783E8'),
    fillPath(createFloretPairPath(11, 13), '#846FDC'),
    fillPath(createFloretPairPath(18, 11), '#735DCB'),
  ],
};

const FORGET_ME_NOT: Species = {
  petalColor: '#6DB0EC',
  leaf: ROUND_LEAF,
  flower: [
    fillPetalRing({ count: 5, length: 18, width: 11, tipWidth: 11 }, '#6DB0EC'),
    fillPetalRing({ count: 5, length: 11, width: 7, tipWidth: 6 }, '#4A90D9'),
    fillPetalRing({ count: 5, length: 9, width: 4, tipWidth: 0, isOffset: true }, '#FFF7EC'),
    fillCircle(0, 0, 3.6, GOLD),
  ],
};

const POPPY: Species = {
  petalColor: '#F58549',
  leaf: POINTED_LEAF,
  flower: [
    fillPetalRing({ count: 3, length: 18, width: 17, tipWidth: 15, isOffset: true }, '#E2603A'),
    fillPetalRing({ count: 3, length: 17, width: 15, tipWidth: 13 }, '#F99655'),
    fillPetalRing({ count: 10, length: 8, width: 1, tipWidth: 3 }, '#FFE09A'),
    fillCircle(0, 0, 4, '#5E2F45'),
  ],
};

export const SPECIES = [SUNFLOWER, TULIP, COSMOS, LAVENDER, FORGET_ME_NOT, POPPY] as const;
