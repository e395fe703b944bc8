import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ComponentType, ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { colors } from "@/theme";

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library types its ref as gesture-handler's wrapper, but it forwards the native TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** A TextInput that, inside a sheet, makes the sheet move above the keyboard. */
export function BaseTextInput(props: BaseTextInputProps): ReactElement {
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary500}
      {...props}
    />
  );
}
