import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "../document-picker";

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? "application/octet-stream",
      sizeBytes: asset.size ?? null,
    };
  },
};
