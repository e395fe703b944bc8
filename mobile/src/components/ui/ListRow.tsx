import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes, type Variant } from "@/theme";

import { IconContainer } from "./IconContainer";
import { ROW_ICON_SIZE, rowStyles } from "./row-styles";
import { RowText } from "./RowText";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  iconVariant?: Variant;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconVariant,
  leading,
  trailing,
  onPress,
  destructive = false,
  disabled = false,
  testID,
}: ListRowProps): ReactElement {
  const style = [rowStyles.row, rowStyles.padded, disabled && rowStyles.disabled];
  const content = (
    <>
      {icon ? (
        <IconContainer
          icon={icon}
          size={ROW_ICON_SIZE}
          variant={destructive ? "danger" : iconVariant}
        />
      ) : (
        leading
      )}
      <RowText title={title} subtitle={subtitle} titleColor={destructive ? "danger" : undefined} />
      {value ? (
        <ThemedText variant="supporting" color="textSecondary" align="right" style={styles.value}>
          {value}
        </ThemedText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={style} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable disabled={disabled} onPress={onPress} style={style} testID={testID}>
      {content}
      {destructive ? null : <ChevronRight size={sizes.iconMedium} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "45%" },
});
