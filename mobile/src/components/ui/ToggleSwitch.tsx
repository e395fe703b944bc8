import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "@/theme";

import { SwitchTrack } from "./SwitchTrack";
import { Touchable } from "./Touchable";

interface ToggleSwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  testID?: string;
}

export function ToggleSwitch({
  label,
  value,
  onValueChange,
  testID,
}: ToggleSwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
      testID={testID}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
