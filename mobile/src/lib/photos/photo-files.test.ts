import { writeDraft } from "@/lib/database/drafts";
import { createSignedInPhone } from "@/testing/test-phone";

import { attachPhoto, evictPhotoFiles, getPhotoPath, loadPhotoUri } from "./photo-files";

const NO_FILES = { full: 0, thumbnail: 0 };

const hasFile = (phone, photoId) =>
  phone.services.files.paths.has(getPhotoPath(phone.session, photoId, "full"));

test("attaching copies a JPEG of at most 2,048 px to the document directory", async () => {
  const phone = await createSignedInPhone();
  const importFile = jest.spyOn(phone.services.files, "importFile");
  const encodeJpeg = async (uri, maxEdgePixels) => ({ uri: `${uri}.${maxEdgePixels}.jpg` });

  const photoId = await attachPhoto(phone.session, { encodeJpeg }, "file:///cache/a.heic");

  expect(importFile).toHaveBeenCalledWith(
    "file:///cache/a.heic.2048.jpg",
    `users/user-reporter/full/${photoId}.jpg`,
  );
});

test("a viewed photo stays viewable offline", async () => {
  const phone = await createSignedInPhone();
  const headers = { "Content-Type": "image/jpeg" };
  phone.api.on("GET /photos/photo-1", () => new Response(new Uint8Array([1]), { headers }));
  const expectedUri = await loadPhotoUri(phone.session, "photo-1", "thumbnail");
  phone.api.setOffline(true);

  expect(await loadPhotoUri(phone.session, "photo-1", "thumbnail")).toBe(expectedUri);
});

test("a captive portal's page is not stored as a photo", async () => {
  const phone = await createSignedInPhone();
  const headers = { "Content-Type": "text/html" };
  phone.api.on("GET /photos/photo-1", () => new Response("<html></html>", { headers }));

  await expect(loadPhotoUri(phone.session, "photo-1", "full")).rejects.toThrow();

  expect(phone.services.files.paths.size).toBe(0);
});

test("eviction keeps a photo that the server has not confirmed", async () => {
  const phone = await createSignedInPhone();
  const photoId = await phone.attachPhoto();
  await phone.reportHazard({ photoIds: [photoId] });

  await evictPhotoFiles(phone.session, NO_FILES);

  expect(hasFile(phone, photoId)).toBe(true);
});

test("eviction keeps a photo of a draft", async () => {
  const phone = await createSignedInPhone();
  const photoId = await phone.attachPhoto();
  const draft = { values: { photoIds: [photoId] } };
  await phone.session.database.write((executor) => writeDraft(executor, "report", draft));

  await evictPhotoFiles(phone.session, NO_FILES);

  expect(hasFile(phone, photoId)).toBe(true);
});

test("eviction deletes the oldest unused photos", async () => {
  const phone = await createSignedInPhone();
  const photoIds = [await phone.attachPhoto(), await phone.attachPhoto()];

  await evictPhotoFiles(phone.session, { full: 1, thumbnail: 0 });

  expect(photoIds.map((photoId) => hasFile(phone, photoId))).toEqual([false, true]);
});
