import { DARK_COLORS, LIGHT_COLORS, TONES, type ColorName } from './theme';

const TEXT_COLORS: ColorName[] = ['text', 'secondary', 'accent', 'success', 'warning', 'danger'];
const SURFACES: ColorName[] = ['background', 'sheet', 'card', 'inset', 'fill'];
const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((background) => ({ foreground, background }))),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onProtectedSecondary', background: 'protectedStart' },
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps text contrast at 4.5:1 or more in the %s theme', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
