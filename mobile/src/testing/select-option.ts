import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Children, isValidElement } from "react";
import { Platform } from "react-native";

/** Picks an option of a `SelectField`, whose native picker Jest cannot operate. */
export function selectOption(fieldLabel: string, optionLabel: string): void {
  if (Platform.OS === "ios") {
    const closedField = screen.queryByRole("combobox", { name: fieldLabel, expanded: false });
    if (closedField) {
      fireEvent.press(closedField);
    }
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.prompt === fieldLabel);
  const item = Children.toArray(picker?.props.children)
    .filter((child) => isValidElement<{ label: string; value: string }>(child))
    .find(({ props }) => props.label === optionLabel);
  if (!picker || !item) {
    throw new Error(`No SelectField "${fieldLabel}" with the option "${optionLabel}"`);
  }
  fireEvent(picker, "valueChange", item.props.value);
}
