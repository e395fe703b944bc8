import type { PrintingService } from "@/platform/printing";
import type { SharedFile, SharingService } from "@/platform/sharing";

async function downloadFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const sharing: SharingService = { shareFile: downloadFile };

export const printing: PrintingService = {
  printPdf: (bytes) => downloadFile({ fileName: "print.pdf", mimeType: "application/pdf", bytes }),
};
