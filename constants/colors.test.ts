import { type ColorName, COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS = [
  'text',
  'secondary',
  'tertiary',
  'accentText',
  'error',
  'success',
  'plus',
  'verified',
] as const;
const SURFACES = ['background', 'surface1', 'surface2'] as const;

const PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ['onAccent', 'accent'],
  ['onPlus', 'plusFill'],
];

/** Returns the relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(COLORS))(
  'every text colour of the %s theme has a contrast of 4.5',
  (_scheme, colors) => {
    const failingPairs = PAIRS.filter(
      ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
