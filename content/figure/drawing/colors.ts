import type { Material } from '../apparatus/parts';
import { lerp } from '../geometry/scalar';

export const BACKGROUND_COLOR = '#fbf3ee';
export const CIRCLE_COLOR = '#f7e5dd';
export const FLOOR_COLOR = '#f0e0d5';

export const MATERIAL_COLORS: Record<Material, string> = {
  frame: '#b9b4bd',
  steel: '#8992a5',
  iron: '#5d6678',
  plate: '#66728a',
  pad: '#a8606c',
  cable: '#3d3f4d',
  band: '#f0812c',
  wood: '#d3a273',
};

const SHADOW_CHANNELS = [58, 22, 48];

/** Mixes a `#rrggbb` colour with the shadow colour; a `fraction` of 0 leaves it unchanged. */
export function shadeColor(hexColor: string, fraction: number): string {
  const channels = SHADOW_CHANNELS.map((shadowChannel, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16);
    return Math.round(lerp(channel, shadowChannel, fraction));
  });
  return `rgb(${channels.join(',')})`;
}
