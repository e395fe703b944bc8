import { printAsync } from "expo-print";

import type { PrintingService } from "../printing";
import { writeCacheFile } from "./files";

// iOS rejects with this code when the user closes the dialog.
const CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

export const printing: PrintingService = {
  async printPdf(bytes) {
    try {
      await printAsync({ uri: writeCacheFile("cordon.pdf", bytes) });
    } catch (error) {
      if (!(error instanceof Error && "code" in error && error.code === CANCELLED_CODE)) {
        throw error;
      }
    }
  },
};
