import { LinearGradient } from "expo-linear-gradient";
import { memo, useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Pattern, RadialGradient, Rect, Stop } from "react-native-svg";

import { colors, gradients } from "@/theme";

const DOT_SPACING = 22;

const LAYOUTS = {
  header: { end: { x: 1, y: 1 }, glowCenter: { cx: "100%", cy: "0%" }, glowRadius: 260 },
  signIn: { end: { x: 0, y: 1 }, glowCenter: { cx: "92%", cy: "8%" }, glowRadius: 320 },
};

/** Fills its parent with a brand gradient and a violet glow at the top right. */
export const GradientBackground = memo(function GradientBackground({
  variant,
}: {
  variant: keyof typeof LAYOUTS;
}): ReactElement {
  const id = useId();
  const { end, glowCenter, glowRadius } = LAYOUTS[variant];

  return (
    <LinearGradient
      colors={gradients[variant]}
      start={{ x: 0, y: 0 }}
      end={end}
      style={styles.fill}
    >
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.42} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
          <Pattern
            id={`${id}dots`}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={DOT_SPACING / 2}
              cy={DOT_SPACING / 2}
              r={1.2}
              fill={colors.textInverse}
              fillOpacity={0.08}
            />
          </Pattern>
        </Defs>
        <Circle {...glowCenter} r={glowRadius} fill={`url(#${id}glow)`} />
        {variant === "header" ? <Rect width="100%" height="100%" fill={`url(#${id}dots)`} /> : null}
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
