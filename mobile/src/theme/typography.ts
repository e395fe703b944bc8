import type { TextStyle } from "react-native";

// Line heights leave room for Devanagari's marks above and below the letters.
export const textStyles = {
  display: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: "800",
    letterSpacing: -0.6,
  },
  greeting: {
    fontSize: 27,
    lineHeight: 36,
    fontWeight: "800",
    letterSpacing: -0.5,
  },
  pageTitle: {
    fontSize: 24,
    lineHeight: 32,
    fontWeight: "800",
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 20,
    lineHeight: 27,
    fontWeight: "800",
    letterSpacing: -0.3,
  },
  sectionTitle: {
    fontSize: 17,
    lineHeight: 23,
    fontWeight: "800",
    letterSpacing: -0.2,
  },
  button: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  rowTitle: { fontSize: 15, lineHeight: 21, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "500" },
  control: { fontSize: 14, lineHeight: 20, fontWeight: "700" },
  supporting: { fontSize: 13, lineHeight: 19, fontWeight: "500" },
  label: { fontSize: 13, lineHeight: 19, fontWeight: "700" },
  metadata: { fontSize: 12, lineHeight: 17, fontWeight: "600" },
  badge: { fontSize: 12, lineHeight: 17, fontWeight: "700" },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: "800",
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** No line height: it shifts the text of a single-line input on iOS. */
export const inputTextStyle = {
  fontSize: 16,
  fontWeight: "500",
} as const satisfies TextStyle;
