import { darkColors, lightColors } from '../../src/theme/colors';

// WCAG 2's relative luminance and contrast ratio.
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (...pair) => {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

const on = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

const TONES = ['accent', 'success', 'danger', 'info', 'neutral'];
const TEXT = [
  ...on(['text', 'muted', ...TONES], ['background', 'card', 'neutralTint']),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...on(['onNight', 'onNightMuted'], ['night', 'dusk', 'ownBubble']),
  ...on(['card'], ['text', 'danger']),
  ['onPrimary', 'primary'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  const weakerThan = (least, pairs) =>
    pairs
      .map(([ink, ground]) => [
        ink,
        ground,
        contrast(colors[ink], colors[ground]),
      ])
      .filter(([, , ratio]) => Number(ratio.toFixed(1)) < least);

  test('has text at 5.2:1 or more', () => {
    expect(weakerThan(5.2, TEXT)).toEqual([]);
  });

  test('has field edges at 3.1:1 or more', () => {
    expect(weakerThan(3.1, on(['fieldEdge'], ['background', 'card']))).toEqual(
      [],
    );
  });
});

test('black on white measures 21:1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});
