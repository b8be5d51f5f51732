import { CATEGORY_LOOKS } from './categories';
import { PALETTES } from './theme';
import { TONES } from './tones';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const isFaint = (pair: string[]) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance)) < 4.5;

test.each(Object.entries(PALETTES))('%s text has a contrast of 4.5 on its grounds', (_scheme, colors) => {
  const inks = [colors.text, colors.textSecondary, colors.accentText, colors.danger];
  const fills = [
    colors.accentFill,
    colors.dangerFill,
    ...Object.values(CATEGORY_LOOKS).map(({ color }) => color),
  ];
  const pairs = [
    ...inks.flatMap((ink) => [
      [ink, colors.page],
      [ink, colors.card],
    ]),
    ...fills.map((fill) => [colors.onFill, fill]),
    ...Object.values(TONES).map(({ ink, fill }) => [colors[ink], colors[fill]]),
  ];
  expect(pairs.filter(isFaint)).toEqual([]);
});
