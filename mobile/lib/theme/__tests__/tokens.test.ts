import { palettes, textStyles } from '../tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort();
  return (lighter + 0.05) / (darker + 0.05);
}

const READ_ON = {
  text: ['page', 'card', 'well', 'rustTint'],
  secondaryText: ['page', 'card', 'well', 'rustTint'],
  rustText: ['page', 'card', 'well', 'rustTint'],
  amberText: ['page', 'card', 'amberTint'],
  redText: ['page', 'card', 'well', 'redTint'],
  onRust: ['rustFill', 'rustDeep'],
};
const pairs = Object.entries(READ_ON).flatMap(([ink, grounds]) => grounds.map((on) => [ink, on]));

describe.each(Object.entries(palettes))('%s', (_, colors) => {
  test.each(pairs)('%s on %s meets AA', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['outline', 'rustFill'])('%s stands out from the page', (edge) => {
    expect(contrast(colors[edge], colors.page)).toBeGreaterThanOrEqual(3);
  });
});

test('no text is under 12 pt', () => {
  expect(Math.min(...Object.values(textStyles).map(({ fontSize }) => fontSize))).toBe(12);
});
