import AsyncStorage from "@react-native-async-storage/async-storage";

import type { PlatformServices } from "../services";
import { backgroundTask } from "./background-task";
import { createCrashReporter } from "./crash-reporter";
import { openDatabase } from "./database";
import { DatePicker } from "./DatePicker";
import { documentPicker } from "./document-picker";
import { files } from "./files";
import { imagePicker } from "./image-picker";
import { network } from "./network";
import { passkeys } from "./passkeys";
import { printing } from "./printing";
import { createPushService } from "./push";
import { secureStore } from "./secure-store";
import { sharing } from "./sharing";

interface NativeSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export function createNativeServices({ apiUrl, sentryDsn }: NativeSettings): PlatformServices {
  return {
    apiUrl,
    crashReporter: createCrashReporter(sentryDsn),
    fetch: (request) => fetch(request),
    keyValueStore: AsyncStorage,
    push: createPushService(),
    openDatabase,
    secureStore,
    files,
    imagePicker,
    network,
    backgroundTask,
    passkeys,
    sharing,
    printing,
    documentPicker,
    DatePicker,
  };
}
