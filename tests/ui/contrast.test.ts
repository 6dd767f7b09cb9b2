import { type ColorName, colorsByScheme } from '@/ui/theme/tokens';
import { toneColors } from '@/ui/theme/tones';

type Pair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): Pair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): Pair => [foreground, background]),
  );
}

const TEXT_PAIRS: Pair[] = [
  ...combineColors(
    ['textPrimary', 'textSecondary', 'accent', 'success', 'caution', 'danger'],
    ['background', 'surface', 'fill'],
  ),
  ...Object.values(toneColors).map(({ foreground, background }): Pair => [foreground, background]),
  ...combineColors(['textPrimary'], ['border', 'surfaceRaised']),
  ...combineColors(['onMarker'], ['anchorage', 'marina', 'port']),
  ...combineColors(['chartLabel'], ['chartLand', 'chartWater']),
  ...combineColors(['chartSeaLabel'], ['chartWater']),
  ['onAccent', 'accent'],
  ['onWarning', 'warning'],
  ['onInverseSurface', 'inverseSurface'],
];

const GRAPHIC_PAIRS = combineColors(['outline', 'star'], ['surface', 'background']);

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  function findPairsBelow(pairs: Pair[], minimumRatio: number): Pair[] {
    return pairs.filter((pair) => {
      const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
    });
  }

  test('text has a contrast of at least 4.5:1', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('outlines and stars have a contrast of at least 3:1', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
