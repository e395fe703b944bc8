import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes, spacing } from "@/theme";

import { rowStyles } from "./row-styles";
import { RowText } from "./RowText";
import { Touchable } from "./Touchable";

const MARKS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  role?: keyof typeof MARKS;
  testID?: string;
}

export function OptionRow({
  title,
  subtitle,
  leading,
  selected,
  onPress,
  role = "radio",
  testID,
}: OptionRowProps): ReactElement {
  const Mark = MARKS[role][selected ? "checked" : "unchecked"];
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[rowStyles.row, styles.card, selected && styles.selected]}
      testID={testID}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <Mark size={sizes.iconLarge} color={selected ? colors.primary700 : colors.switchTrack} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  selected: { borderColor: colors.primary700, backgroundColor: colors.primary50 },
});
