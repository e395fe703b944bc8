import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { IconContainer } from "./IconContainer";
import { ROW_ICON_SIZE, rowStyles } from "./row-styles";
import { RowText } from "./RowText";
import { SwitchTrack } from "./SwitchTrack";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  padded?: boolean;
  testID?: string;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
  disabled = false,
  padded = true,
  testID,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[rowStyles.row, padded && rowStyles.padded, disabled && rowStyles.disabled]}
      testID={testID}
    >
      {icon ? <IconContainer icon={icon} size={ROW_ICON_SIZE} /> : null}
      <RowText title={title} subtitle={subtitle} />
      <SwitchTrack value={value} />
    </Touchable>
  );
}
