import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "@/theme";

const DIAMETER = 88;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_SCALE = 1.3;

interface ProgressRingProps {
  fraction: number;
  color: string;
  children: ReactNode;
}

export function ProgressRing({ fraction, color, children }: ProgressRingProps) {
  const size = DIAMETER * Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: "none", strokeWidth: STROKE_WIDTH };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
          <Circle {...circle} stroke={colors.controlTrack} />
          {fraction > 0 ? (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            />
          ) : null}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  // An SVG circle's stroke starts at three o'clock.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
