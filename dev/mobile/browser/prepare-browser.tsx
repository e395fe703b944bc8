import { prepareZXingModule } from "barcode-detector";
import { Toaster } from "burnt/web";
import { Asset } from "expo-asset";
import { createRoot } from "react-dom/client";
import { TextInput } from "react-native";
import zxingWasm from "zxing-wasm/reader/zxing_reader.wasm";

import { i18n } from "@/lib/i18n";

/** Supplies what the app's libraries expect and a browser lacks. */
export function prepareBrowser(): void {
  // expo-camera uses this decoder, which would otherwise load its WebAssembly from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });

  // BottomSheetTextInput calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  const toastContainer = document.body.appendChild(document.createElement("div"));
  createRoot(toastContainer).render(<Toaster position="top-center" />);

  i18n.on("languageChanged", (language) => {
    document.documentElement.lang = language;
  });
}
