export interface PickedDocument {
  uri: string;
  name: string;
  mimeType: string;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}
