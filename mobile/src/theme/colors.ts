export const colors = {
  primary700: "#6D28D9",
  primary600: "#7C3AED",
  primary500: "#8B5CF6",
  primary300: "#C4B5FD",
  primary100: "#EFE9FF",
  primary50: "#F7F4FF",

  textPrimary: "#160F2E",
  textSecondary: "#5B5675",
  textMuted: "#66677B",

  background: "#FFFFFF",
  controlTrack: "#F1F4F8",
  divider: "#F1EEF8",
  cardBorder: "rgba(76,29,149,0.12)",
  inputBorder: "#E6E8F0",
  switchTrack: "#D5D2E3",
  backdrop: "rgba(13,7,38,0.55)",
  transparent: "transparent",
  black: "#000000",

  dangerSolid: "#DC2626",
  dangerSurface: "#FFF7F6",
  dangerBorder: "#FDA29B",
  warningSolid: "#D97706",
  warningBright: "#FBBF24",
  successSolid: "#059669",
  infoSolid: "#0284C7",
  infoDeep: "#0369A1",

  // "Inverse" colours are for content on the gradients, the primary colour and photos.
  textInverse: "#FFFFFF",
  textInverseSecondary: "#CFC8E6",
  surfaceInverse: "rgba(255,255,255,0.07)",
  controlInverse: "rgba(255,255,255,0.13)",
  borderInverse: "rgba(255,255,255,0.18)",
  warningInverse: "#FCD34D",
  successInverse: "#6EE7B7",
  dangerInverse: "#FDA29B",
  viewfinderTint: "rgba(13,7,38,0.16)",
  photoOverlay: "rgba(22,15,46,0.72)",
  glow: "#8B2FE0",
} as const;

export type ColorName = keyof typeof colors;

export const variantColors = {
  neutral: { fill: "#F1F0F6", text: "#344054" },
  info: { fill: "#E0F2FE", text: "#0369A1" },
  accent: { fill: "#EFE9FF", text: "#5B21B6" },
  warning: { fill: "#FFF1DC", text: "#B45309" },
  danger: { fill: "#FEE4E2", text: "#B42318" },
  success: { fill: "#DFF7EE", text: "#047857" },
} as const;

export type Variant = keyof typeof variantColors;

export const gradients = {
  header: ["#312C47", "#3C3061", "#4A337A"],
  signIn: ["#0D0726", "#1A0B45", "#160A3A"],
  primary: [colors.primary700, colors.primary600],
} as const;

export const shadows = {
  primaryButton: "0 4px 10px rgba(109,40,217,0.25)",
  selectedSegment: "0 1px 3px rgba(22,15,46,0.12)",
} as const;

/** A colour's name, or a variant, which stands for its text colour. */
export type TextColor = ColorName | Variant;

function isVariant(color: TextColor): color is Variant {
  return color in variantColors;
}

export function getTextColor(color: TextColor): string {
  return isVariant(color) ? variantColors[color].text : colors[color];
}
