import { shareAsync } from "expo-sharing";

import type { SharingService } from "../sharing";
import { writeCacheFile } from "./files";

export const sharing: SharingService = {
  // iOS takes the type from the file name's extension.
  async shareFile({ fileName, mimeType, bytes }) {
    await shareAsync(writeCacheFile(fileName, bytes), { mimeType, dialogTitle: fileName });
  },
};
