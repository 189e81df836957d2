import {
  darkPalette,
  lightPalette,
  ringingPalette,
  stolenPalette,
  type ColorToken,
  type Tone,
} from './palettes';

type TokenPair = [foreground: ColorToken, background: ColorToken];

const TONES: Tone[] = ['accent', 'warning', 'danger', 'pro'];
const SURFACES: ColorToken[] = [
  'screenBackground',
  'cardBackground',
  'rowBackground',
];
const NEUTRAL_TEXT: ColorToken[] = ['textPrimary', 'textSecondary'];

function combineTokens(
  foregrounds: ColorToken[],
  backgrounds: ColorToken[],
): TokenPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): TokenPair => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineTokens(NEUTRAL_TEXT, SURFACES),
  ...combineTokens(['textOnFill'], ['accentFill', 'dangerFill']),
  ...TONES.flatMap(tone => [
    ...combineTokens([`${tone}Text`], [...SURFACES, `${tone}Tint`]),
    ...combineTokens(NEUTRAL_TEXT, [`${tone}Tint`]),
  ]),
];
const CONTROL_PAIRS = combineTokens(['controlOff', 'accentFill'], SURFACES);

/** WCAG 2 relative luminance of a #rrggbb color. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors: string[]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(
  Object.entries({ darkPalette, lightPalette, ringingPalette, stolenPalette }),
)('%s', (_name, palette) => {
  function findPairsBelow(minRatio: number, pairs: TokenPair[]): TokenPair[] {
    return pairs.filter(
      pair => getContrastRatio(pair.map(token => palette[token])) < minRatio,
    );
  }

  it('gives all text a contrast of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('gives all controls a contrast of at least 3', () => {
    expect(findPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
  });
});
