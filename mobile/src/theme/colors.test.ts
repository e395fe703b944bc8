import { colors, gradients, variantColors } from "./colors";

// The formulas are those of WCAG 2.2.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...Object.values(variantColors).map(({ text, fill }) => [text, fill]),
  [colors.textMuted, colors.controlTrack],
  [colors.textInverse, colors.primary600],
  [colors.textInverse, colors.dangerSolid],
  [colors.primary300, gradients.header[2]],
])("%s on %s has a contrast of at least 4.5", (text, background) => {
  expect(computeContrast(text, background)).toBeGreaterThanOrEqual(4.5);
});
