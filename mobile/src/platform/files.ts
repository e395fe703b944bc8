export interface UploadRequest {
  /** From `FileStore.getUri` or a picker. Sent as the multipart field "file". */
  uri: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * Durable files. Every `path` is relative to the document directory, whose absolute URI changes
 * between iOS updates. Writes create parent directories and overwrite; deletes ignore absent paths.
 */
export interface FileStore {
  importFile(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to a URI that is valid until the app exits, or to null when the file is absent. */
  getUri(path: string): Promise<string | null>;
  deleteFile(path: string): Promise<void>;
  /** Resolves for every HTTP status. Rejects on a network failure or an abort. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}
