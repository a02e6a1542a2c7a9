import type { IllustrationLayer } from '@/domain/catalog/schema';

import { distributePlacements, fillEllipses, type Ellipse } from './paths';
import { drawPieces, type Food } from './pieces';

/** The bulk of a dish: its sauce, batter, grain or leaves. */
export interface Base {
  color: string;
  texture?: Food;
}

export const BASES = {
  beige: { color: '#E8D0A2' },
  brown: { color: '#96582F' },
  chocolate: { color: '#6B3E2B' },
  cream: { color: '#FFF8EA' },
  golden: { color: '#DE9F4B' },
  green: { color: '#A3C964' },
  magenta: { color: '#B93A72' },
  orange: { color: '#EF9338' },
  pink: { color: '#F5A0B1' },
  purple: { color: '#9B78BE' },
  red: { color: '#D14E32' },
  yellow: { color: '#F7CB55' },
  chips: { color: '#D99A3D', texture: ['sticks', '#FBD877'] },
  grains: { color: '#E9CF98', texture: ['flecks', '#CBA765'] },
  leaves: { color: '#B4D67E', texture: ['leaf', '#7DB552', '#B4D67E'] },
  noodles: { color: '#DDA94C', texture: ['curl', '#FDEBB5'] },
  pasta: { color: '#E8BB5C', texture: ['sticks', '#FADF94'] },
  porridge: { color: '#F1DFBB', texture: ['flecks', '#DDC18E'] },
  potatoes: { color: '#D4A24C', texture: ['ball', '#F3D07C', '#FBE6AB'] },
  rice: { color: '#FFFCF3', texture: ['flecks', '#E8DDC4'] },
} satisfies Record<string, Base>;

const TEXTURE_PIECE_COUNT = 10;
const TEXTURE_MARGIN = 16;

export function drawBase({ color, texture }: Base, area: Ellipse): IllustrationLayer[] {
  const [x, y, radiusX, radiusY] = area;
  const textureArea: Ellipse = [x, y, radiusX - TEXTURE_MARGIN, radiusY - TEXTURE_MARGIN];
  return [
    fillEllipses([area], color),
    ...(texture ? drawPieces(texture, distributePlacements(textureArea, TEXTURE_PIECE_COUNT)) : []),
  ];
}
