export interface PrintingService {
  /** Opens the print dialog. Also resolves when the user cancels it. */
  printPdf(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}
