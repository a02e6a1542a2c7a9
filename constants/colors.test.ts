import { PALETTES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ACCENTS = ['primary', 'done', 'streak', 'calm'];
const PAIRS = [
  ...['text', 'muted', ...ACCENTS].flatMap((text) =>
    ['background', 'card', 'surface'].map((surface) => [text, surface]),
  ),
  ...ACCENTS.flatMap((accent) => [accent, 'text', 'muted', 'primary'].map((text) => [text, `${accent}Tint`])),
  ['onPrimary', 'primary'],
];

it.each(Object.entries(PALETTES))('gives all %s text a contrast of at least 4.5', (_scheme, palette) => {
  expect(PAIRS.filter(([text, surface]) => getContrast(palette[text], palette[surface]) < 4.5)).toEqual([]);
});
