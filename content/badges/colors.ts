// Illustration colours. The app greys a locked badge by replacing six-digit hex values, so use no other form.
export const CREAM = '#FFF7EC';
export const SAND = '#EBD3BC';
export const GOLD = '#FFCF5C';
export const ORANGE = '#F59A3E';
export const CORAL = '#F4675F';
export const PINK = '#FF9FAD';
export const BLUSH = '#FFD3D6';
export const MINT = '#9BE8C8';
export const GREEN = '#55C28F';
export const SKY = '#A9DBF7';
export const LILAC = '#BFB4FF';
export const BROWN = '#C4834F';
export const PLUM = '#3B2140';
