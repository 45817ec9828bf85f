import { darkTheme, lightTheme, TONES, type ColorName } from './theme';

type ColorPair = [foreground: ColorName, background: ColorName];

/** WCAG 2.2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: readonly ColorName[], backgrounds: readonly ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TINTS = TONES.map((tone) => `${tone}Tint` as const);

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(['textPrimary', 'textSecondary'], ['background', 'surface', ...TINTS]),
  ...combineColors(TONES, ['background', 'surface']),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ...combineColors(['onPrimary'], TONES),
  ...combineColors(['onHero'], ['heroStart', 'heroEnd']),
  ...combineColors(['onInverse'], ['inverseSurface', 'overdue']),
  ['primaryTint', 'inverseSurface'],
  ['primary', 'surfaceRaised'],
];

const GRAPHIC_PAIRS = combineColors(
  ['controlBorder', 'overdueBar', 'dueSoonBar', 'okBar'],
  ['surface'],
);

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s palette', (_name, colors) => {
  function findPairsBelow(minimumRatio: number, pairs: ColorPair[]) {
    return pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < minimumRatio,
    );
  }

  it('gives every text pair the WCAG AA contrast of 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('gives control borders and progress bars the WCAG AA contrast of 3', () => {
    expect(findPairsBelow(3, GRAPHIC_PAIRS)).toEqual([]);
  });
});
