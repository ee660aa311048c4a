import { ACCENT_NAMES, getColors, HUES } from '@/constants/theme';

const TONES = ['accent', 'success', 'warning', 'danger', 'info', 'sick', 'neutral'];
const PALETTES = ['light', 'dark'].flatMap((scheme) =>
  ACCENT_NAMES.map((accent) => [scheme, accent]),
);

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minimumRatio, pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each(PALETTES)('the %s palette with the %s accent', (scheme, accent) => {
  const colors = getColors(scheme, accent);
  const tones = TONES.map((tone) => colors[tone]);

  test('text has a contrast of 4.5 on its backgrounds', () => {
    const backgrounds = [colors.page, colors.surface, colors.frosted, ...colors.cardGradient];
    const textColors = [colors.text, colors.muted, ...tones.map((tone) => tone.text)];
    const pairs = [
      ...textColors.flatMap((text) => backgrounds.map((background) => [text, background])),
      ...tones.map((tone) => [tone.text, tone.tint]),
      [colors.muted, colors.accent.tint],
      [colors.onFill, colors.accent.fill],
      [colors.onFill, colors.danger.fill],
    ];
    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('arcs have a contrast of 3 on the track, except amber in light mode', () => {
    // That amber stays distinct from red, and always has words or a shape beside it.
    const exemptTone = scheme === 'light' ? colors.warning : null;
    expect(
      findPairsBelow(
        3,
        tones.filter((tone) => tone !== exemptTone).map((tone) => [tone.fill, colors.track]),
      ),
    ).toEqual([]);
  });
});

test('a row icon has a contrast of 4.5 on its tile', () => {
  const tones = Object.values(HUES).flatMap(({ light, dark }) => [light, dark]);
  const pairs = tones.map(({ text, tint }) => [text, tint]);
  expect(findPairsBelow(4.5, pairs)).toEqual([]);
});
