import { COLORS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'water', 'danger', 'warning', 'dormant', 'flower', 'neutral'];

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    ['text', ...TONES].map((foreground) => [foreground, background]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['textSecondary', `${tone}Tint`],
    ['onPrimary', tone],
  ]),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(['light', 'dark'])('meets the WCAG contrast for text in the %s theme', (colorScheme) => {
  const failingPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => calculateLuminance(COLORS[colorScheme][name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
  });

  expect(failingPairs).toEqual([]);
});
