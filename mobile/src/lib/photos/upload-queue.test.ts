import { millisecondsInDay } from "date-fns/constants";

import { computeRetryDelay } from "@/lib/sync/backoff";
import { createSignedInPhone } from "@/testing/test-phone";

import { PHOTO_BACKOFF, retryPhotoUpload } from "./upload-queue";

function buildErrorResponse(status, code) {
  return { status, body: JSON.stringify({ error: { code, message: code } }) };
}

const STORAGE_FAILURE = buildErrorResponse(503, "storage_unavailable");

async function arrangeReportWithPhoto() {
  const phone = await createSignedInPhone();
  const photoId = await phone.attachPhoto();
  await phone.reportHazard({ photoIds: [photoId] });
  return { phone, photoId, upload: jest.spyOn(phone.services.files, "upload") };
}

async function syncAfterEachDelay(phone, syncCount) {
  for (let count = 0; count < syncCount; count++) {
    await phone.sync();
    phone.clockOffsetMs += PHOTO_BACKOFF.maxDelayMs;
  }
}

test("the delay doubles from 30 s to 15 min", () => {
  const delays = [1, 2, 5, 6, 9].map((count) => computeRetryDelay(count, PHOTO_BACKOFF) / 1000);

  expect(delays).toEqual([30, 60, 480, 900, 900]);
});

test("a photo is not uploaded before its report is accepted", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  phone.api.findChangeError = () => ({ status: 422, code: "invalid_input" });

  await phone.sync();

  expect(upload).not.toHaveBeenCalled();
});

test("a photo is found after the app's container has moved", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  phone.services.files.rootUri = "file:///new-container/";
  await phone.restartApp();

  await phone.sync();

  expect(upload.mock.calls[0][0].uri).toMatch(/^file:\/\/\/new-container\//);
});

test("a missing file is shown as missing and blocks no other photo", async () => {
  const { phone, photoId } = await arrangeReportWithPhoto();
  phone.services.files.paths.clear();
  await phone.reportHazard({ photoIds: [await phone.attachPhoto()] });

  await phone.sync();

  expect(await phone.listPhotoUploads()).toMatchObject([{ id: photoId, state: "missing" }]);
});

test("a failed upload waits for its delay", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  upload.mockResolvedValue(STORAGE_FAILURE);

  await phone.sync();
  await phone.sync();

  expect(upload).toHaveBeenCalledTimes(1);
});

test("a clock that moves back does not postpone an upload", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  upload.mockResolvedValueOnce(STORAGE_FAILURE);
  await phone.sync();
  phone.clockOffsetMs = -millisecondsInDay;

  await phone.sync();

  expect(await phone.listPhotoUploads()).toEqual([]);
});

test("an upload stops after 10 attempts", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  upload.mockResolvedValue(STORAGE_FAILURE);

  await syncAfterEachDelay(phone, 12);

  expect(await phone.listPhotoUploads()).toMatchObject([{ state: "failed", attemptCount: 10 }]);
});

test("Retry uploads a failed photo", async () => {
  const { phone, photoId, upload } = await arrangeReportWithPhoto();
  upload.mockResolvedValueOnce(buildErrorResponse(422, "invalid_image"));
  await phone.sync();

  await retryPhotoUpload(phone.session, photoId);
  await phone.sync();

  expect(await phone.listPhotoUploads()).toEqual([]);
});

test("a refused photo fails at once", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  upload.mockResolvedValue(buildErrorResponse(422, "invalid_image"));

  await phone.sync();

  expect(await phone.listPhotoUploads()).toMatchObject([{ state: "failed", attemptCount: 1 }]);
});

test("attempts without a connection do not count", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  upload.mockImplementation(async () => {
    phone.isOnline = false;
    phone.api.setOffline(true);
    throw new TypeError("Network request failed");
  });

  await syncAfterEachDelay(phone, 12);

  expect(await phone.listPhotoUploads()).toMatchObject([{ state: "queued", attemptCount: 0 }]);
});

test("a captive portal's status 200 does not confirm an upload", async () => {
  const { phone, upload } = await arrangeReportWithPhoto();
  upload.mockResolvedValue({ status: 200, body: "<html></html>" });

  await phone.sync();

  expect(await phone.listPhotoUploads()).toMatchObject([{ state: "queued" }]);
});
