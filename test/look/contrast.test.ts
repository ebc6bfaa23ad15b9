import { PALETTES } from '@/components/scene/palettes';
import { TINTS } from '@/components/ui/tints';
import { COLORS, SHIFT_COLORS } from '@/constants/colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The grounds on which the ink falls short of WCAG's 4.5. */
function unreadable(ink, grounds) {
  return grounds.filter((ground) => {
    const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
    return !(Math.max(ratio, 1 / ratio) >= 4.5);
  });
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = COLORS[scheme];

  test.each(Object.keys(SHIFT_COLORS))(
    'a shift in %s is readable on its container and every surface',
    (name) => {
      const { color, container } = SHIFT_COLORS[name][scheme];
      expect(
        unreadable(color, [
          container,
          colors.surface,
          colors.surfaceContainerLow,
          colors.surfaceContainerHigh,
        ]),
      ).toEqual([]);
    },
  );

  test.each(Object.keys(TINTS))('text is readable on the %s tint', (name) => {
    const { ground, accent, text } = TINTS[name];
    expect(unreadable(colors[ground], [colors[accent], colors[text]])).toEqual([]);
  });
});

test('white text is readable at the top and bottom of the scene until the morning', () => {
  const grounds = PALETTES.slice(0, -1).flatMap(({ sky, ground, grass, flowers }) => [
    sky[0],
    sky[1],
    ground,
    grass,
    flowers,
  ]);
  expect(unreadable('#FFFFFF', grounds)).toEqual([]);
});

test('dark text is readable on the morning sky', () => {
  expect(unreadable(COLORS.light.onPrimaryContainer, PALETTES.at(-1).sky)).toEqual([]);
});
