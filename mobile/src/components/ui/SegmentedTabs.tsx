import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radii, shadows, sizes, spacing } from "@/theme";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedTabsProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value];

  // Brings the selected segment into view when the segments overflow.
  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - sizes.touchTarget) });
    }
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((current) => ({ ...current, [option.value]: layout.x }))
            }
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ThemedText variant="label" color={isSelected ? "textPrimary" : "textSecondary"}>
                {option.label}
              </ThemedText>
              {option.count ? (
                <View style={styles.count}>
                  <ThemedText variant="badge" color="accent" align="center" tabular>
                    {option.count}
                  </ThemedText>
                </View>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.button,
    backgroundColor: colors.controlTrack,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.background, boxShadow: shadows.selectedSegment },
  count: {
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.label,
    backgroundColor: colors.primary100,
  },
});
