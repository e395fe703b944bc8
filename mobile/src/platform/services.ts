import type { ComponentType } from "react";

import type { BackgroundTaskService } from "./background-task";
import type { CrashReporter } from "./crash-reporter";
import type { OpenDatabase } from "./database";
import type { DatePickerProps } from "./date-picker";
import type { DocumentPicker } from "./document-picker";
import type { FileStore } from "./files";
import type { ImagePicker } from "./image-picker";
import type { KeyValueStore } from "./key-value-store";
import type { NetworkMonitor } from "./network";
import type { PasskeyService } from "./passkeys";
import type { PrintingService } from "./printing";
import type { PushService } from "./push";
import type { SecureStore } from "./secure-store";
import type { SharingService } from "./sharing";

/** Everything that the app needs from the device. The entry module passes it to `App`. */
export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  openDatabase: OpenDatabase;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  files: FileStore;
  imagePicker: ImagePicker;
  network: NetworkMonitor;
  push: PushService;
  backgroundTask: BackgroundTaskService;
  passkeys: PasskeyService;
  sharing: SharingService;
  printing: PrintingService;
  documentPicker: DocumentPicker;
  crashReporter: CrashReporter;
  /** The system's calendar, open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
