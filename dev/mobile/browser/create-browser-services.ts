import AsyncStorage from "@react-native-async-storage/async-storage";

import { openDatabase } from "@/platform/native/database";
import { documentPicker } from "@/platform/native/document-picker";
import { imagePicker } from "@/platform/native/image-picker";
import { network } from "@/platform/native/network";
import { passkeys } from "@/platform/native/passkeys";
import type { PlatformServices } from "@/platform/services";

import { DatePicker } from "./DatePicker";
import { printing, sharing } from "./downloads";
import { files } from "./files";
import { push } from "./push";
import { secureStore } from "./secure-store";

/** The real adapters whose libraries run in a browser, and stand-ins for the rest. */
export function createBrowserServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    keyValueStore: AsyncStorage,
    openDatabase,
    documentPicker,
    imagePicker,
    network,
    passkeys,
    files,
    secureStore,
    push,
    sharing,
    printing,
    DatePicker,
    backgroundTask: { defineTask: () => {}, register: async () => {} },
    crashReporter: {
      setUserId: () => {},
      captureError: (error, source) => console.warn(`Captured a ${source} error`, error),
    },
  };
}
