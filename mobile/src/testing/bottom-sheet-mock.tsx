import { Portal, PortalProvider } from "@gorhom/portal";
import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from "react-native";

export const BottomSheetModalProvider = PortalProvider;

export function useBottomSheetInternal(): null {
  return null;
}

interface BottomSheetModalProps {
  ref: Ref<{ present(): void }>;
  children: ReactNode;
}

/** Unlike the library's own mock, this keeps the portal, so a sheet sees the same contexts. */
export function BottomSheetModal({ ref, children }: BottomSheetModalProps): ReactElement {
  useImperativeHandle(ref, () => ({ present: () => {} }));
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}
