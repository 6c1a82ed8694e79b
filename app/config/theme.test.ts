import { type ColorName, themes, TONES } from './theme';

function getLuminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = ['background', 'card', 'raised', 'sheet'];
const TEXT_COLORS: ColorName[] = ['text', 'muted', 'primaryText', 'success', 'warning', 'info', 'danger'];
const COLOR_PAIRS: [text: ColorName, background: ColorName][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface): [ColorName, ColorName] => [text, surface])),
  ...Object.values(TONES).map(({ color, tint }): [ColorName, ColorName] => [color, tint]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'cartBar'],
];

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors }) => {
  it('has a WCAG contrast of at least 4.5 for each text color on its backgrounds', () => {
    expect(
      COLOR_PAIRS.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5)
    ).toEqual([]);
  });
});
