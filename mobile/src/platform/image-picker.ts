export type ImagePickResult =
  { status: "picked"; uris: string[] } | { status: "cancelled" } | { status: "denied" };

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

/** The returned URIs are temporary: copy them with `FileStore.importFile`. */
export interface ImagePicker {
  takePhoto(): Promise<ImagePickResult>;
  pickFromGallery(selectionLimit: number): Promise<ImagePickResult>;
  /** Returns, once, the images of a picker that finished after Android had killed the app. */
  getPendingUris(): Promise<string[]>;
  /** Re-encodes as an upright JPEG whose long edge is at most `maxEdgePixels`. */
  encodeJpeg(uri: string, maxEdgePixels: number): Promise<EncodedImage>;
}
