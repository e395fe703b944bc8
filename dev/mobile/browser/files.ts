import type { FileStore } from "@/platform/files";

// The Cache API keeps files across reloads, as the document directory does across launches.
const CACHE_NAME = "cordon-documents";
const ROOT_URL = "https://documents.invalid/";

const objectUrlsByPath = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(ROOT_URL + path, new Response(blob));
  objectUrlsByPath.delete(path);
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(ROOT_URL + path);
  objectUrlsByPath.delete(path);
}

export const files: FileStore = {
  importFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
  deleteFile,

  async getUri(path) {
    const response = await caches.match(ROOT_URL + path, { cacheName: CACHE_NAME });
    if (response === undefined) {
      return null;
    }
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async upload({ uri, mimeType, url, headers, fields, signal }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append("file", new File([await readBlob(uri)], "upload", { type: mimeType }));
    const response = await fetch(url, { method: "POST", headers, body, signal });
    return { status: response.status, body: await response.text() };
  },
};
