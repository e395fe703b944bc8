import { File, Paths, UploadType, type Directory } from "expo-file-system";

import type { FileStore } from "../files";

function prepareFile(root: Directory, path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function writeFile(root: Directory, path: string, bytes: Uint8Array): File {
  const file = prepareFile(root, path);
  file.create({ overwrite: true });
  file.write(bytes);
  return file;
}

/** Returns the URI of the written file. */
export function writeCacheFile(fileName: string, bytes: Uint8Array): string {
  return writeFile(Paths.cache, `shared/${fileName}`, bytes).uri;
}

export const files: FileStore = {
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(Paths.document, path), { overwrite: true });
  },

  async writeBytes(path, bytes) {
    writeFile(Paths.document, path, bytes);
  },

  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) {
      file.delete();
    }
  },

  // Not fetch: Expo's fetch throws on a FormData part that refers to a file by URI.
  async upload({ uri, mimeType, url, headers, fields, signal }) {
    const { status, body } = await new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      mimeType,
      headers,
      signal,
      // A background session waits for connectivity instead of failing, which would stall retries.
      sessionType: "foreground",
    });
    return { status, body };
  },
};
