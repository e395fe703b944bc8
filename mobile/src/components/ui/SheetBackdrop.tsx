import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { colors } from "@/theme";

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** The library's backdrop can only close the sheet, without asking about unsaved changes. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
});
