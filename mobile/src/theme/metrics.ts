export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  gutter: 14,
} as const;

export const radii = {
  card: 20,
  button: 14,
  input: 12,
  label: 7,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  primaryControl: 56,
  contentMaxWidth: 640,
  dialogMaxWidth: 400,
  iconSmall: 14,
  iconMedium: 18,
  icon: 20,
  iconLarge: 24,
  iconStroke: 2.2,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Fills a phone's width and becomes a centred column on a tablet. */
export const centeredColumn = {
  width: "100%",
  maxWidth: sizes.contentMaxWidth,
  alignSelf: "center",
} as const;
