export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SharingService {
  /** Writes `file` to the cache directory and opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
