import type { ReactElement } from "react";
import { StyleSheet, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

import { colors, radii } from "@/theme";

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

// A CSS animation needs no worklet per block and no JavaScript per frame.
const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
};

export function SkeletonBlock({
  height,
  width,
  radius = radii.input,
  style,
}: SkeletonBlockProps): ReactElement {
  const pulseStyle = useReducedMotion() ? null : PULSE;

  return (
    <Animated.View
      style={[styles.block, { height, width, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
});
