import { COLORS, GRADIENTS, TINTS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** As defined by WCAG 2. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('text contrast in the %s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];
  const tints = TINTS[colorScheme];
  const tones = Object.keys(tints);
  const textColorsByBackground = {
    background: ['text', 'textSecondary', 'accent', ...tones],
    surface: ['text', 'textSecondary', 'accent', ...tones],
    fill: ['text', 'textSecondary'],
    selectedSegment: ['text'],
    accent: ['onAccent'],
    productionButton: ['onProduction'],
    expenseButton: ['onExpense'],
    toast: ['onToast', 'toastAction'],
  };
  const pairs = Object.entries(textColorsByBackground).flatMap(([background, textColors]) =>
    textColors.map((text) => [text, background]),
  );

  it.each(pairs)('is sufficient for %s on %s', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(
    tones.flatMap((tone) => [
      [tone, tone],
      ['text', tone],
    ]),
  )('is sufficient for %s on the %s tint', (text, tone) => {
    expect(calculateContrastRatio(colors[text], tints[tone])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(Object.entries(GRADIENTS))(
    'is sufficient at both ends of the %s gradient',
    (_name, { stops, textColor }) => {
      const ratios = stops.map((stop) => calculateContrastRatio(colors[textColor], stop));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
