import type { Figure, FigureVariant } from '../mediaIds';
import { MOVE_IDS, type MoveId } from '../moves/moveIds';
import { getClampedItem } from './geometry/arrays';

/** Scale factors of the shape tables. */
export interface Build {
  hips: number;
  waist: number;
  chest: number;
  limbs: number;
}

export type Hairstyle = 'ponytail' | 'braid' | 'bun' | 'puff' | 'curls';

interface Features {
  skinColor: string;
  hairColor: string;
  lipColor: string;
  hairstyle: Hairstyle;
}

interface Outfit {
  topStyle: 'crop' | 'tank';
  topColor: string;
  leggingsColor: string;
  stripeColor: string;
  matColor: string;
  /** Distance from the knee to the hem of the leggings. */
  hemDistance: number;
}

export interface Appearance extends Features, Outfit {
  build: Build;
  isPregnant: boolean;
}

const SLIM_BUILD: Build = { hips: 1, waist: 1, chest: 1, limbs: 1 };
const AVERAGE_BUILD: Build = { hips: 1.07, waist: 1.14, chest: 1.05, limbs: 1.1 };
const FULLER_BUILD: Build = { hips: 1.18, waist: 1.4, chest: 1.17, limbs: 1.26 };
const BUILDS = [AVERAGE_BUILD, SLIM_BUILD, FULLER_BUILD];

const FEATURES: readonly Features[] = [
  { skinColor: '#e3a47e', hairColor: '#3b2320', lipColor: '#b8434f', hairstyle: 'ponytail' },
  { skinColor: '#9a6142', hairColor: '#1f1519', lipColor: '#6e2630', hairstyle: 'puff' },
  { skinColor: '#f4c7a8', hairColor: '#a5532b', lipColor: '#c4505a', hairstyle: 'ponytail' },
  { skinColor: '#c4855a', hairColor: '#241a1e', lipColor: '#94323f', hairstyle: 'braid' },
  { skinColor: '#edbd94', hairColor: '#221b24', lipColor: '#bd4a55', hairstyle: 'bun' },
  { skinColor: '#7f4e36', hairColor: '#1a1216', lipColor: '#521c26', hairstyle: 'curls' },
  { skinColor: '#f0bba0', hairColor: '#b98840', lipColor: '#c4505a', hairstyle: 'bun' },
];

// prettier-ignore
const OUTFITS: readonly Outfit[] = [
  { topStyle: 'tank', topColor: '#f0616d', leggingsColor: '#3f4678', stripeColor: '#8f97d6', matColor: '#9fd0c6', hemDistance: 31 },
  { topStyle: 'crop', topColor: '#f6bb42', leggingsColor: '#22706f', stripeColor: '#7cc4bb', matColor: '#e6b8c2', hemDistance: 31 },
  { topStyle: 'tank', topColor: '#8a6fd1', leggingsColor: '#4b4657', stripeColor: '#b9a8ec', matColor: '#a9c7e8', hemDistance: 18 },
  { topStyle: 'tank', topColor: '#35a99b', leggingsColor: '#6a3a63', stripeColor: '#d29ac6', matColor: '#c5b9ea', hemDistance: 31 },
  { topStyle: 'crop', topColor: '#d1435e', leggingsColor: '#39608c', stripeColor: '#9cc2ea', matColor: '#b4d3ad', hemDistance: 24 },
];

/** The list lengths are coprime, so consecutive indexes differ in every trait, and 105 give every combination. */
export function createAppearance({ appearanceIndex, variant }: Figure): Appearance {
  const selectItem = <Item>(items: readonly Item[]) => getClampedItem(items, appearanceIndex % items.length);
  return {
    ...selectItem(FEATURES),
    ...selectItem(OUTFITS),
    build: selectItem(BUILDS),
    isPregnant: variant === 'pregnant',
  };
}

/** The figure in the GIF and the poster of a move. A video shows its own instructor instead. */
export function getMoveFigure(moveId: MoveId, variant: FigureVariant): Figure {
  return { appearanceIndex: MOVE_IDS.indexOf(moveId), variant };
}

export function getAppearance(moveId: MoveId, variant: FigureVariant): Appearance {
  return createAppearance(getMoveFigure(moveId, variant));
}
