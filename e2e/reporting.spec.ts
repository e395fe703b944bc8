import { randomUUID } from "node:crypto";

import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { getHazard, listHazards, reportHazard } from "./support/hazards";
import {
  attachPhotos,
  DESCRIPTION,
  fillReport,
  getButton,
  getDescriptionField,
  openReportForm,
  submitReport,
} from "./support/reporting";

const MAX_TAP_COUNT = 7;
// The shutter and the confirmation in the phone's own camera, which a browser does not show.
const SYSTEM_CAMERA_TAP_COUNT = 2;

test("check 2: scanning a zone's QR code opens New Report with its location", async ({
  site,
  openDevice,
  showQrCode,
}) => {
  showQrCode(site.zones[1].qrUrl);
  const device = await openDevice(site.users.reporter);

  await getButton(device, "Scan zone code").click();

  await expect(device.page.getByRole("heading", { name: "New Report" })).toBeVisible();
  await expect(device.page.getByText(site.zones[1].name)).toBeVisible();
  await expect(device.page.getByText(`${site.plantName} · ${site.areaName}`)).toBeVisible();
});

test("check 4: Submit is disabled until the report has a photo", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);

  await openReportForm(device);
  await device.page.getByRole("radio", { name: "Low" }).click();
  await getDescriptionField(device).fill(DESCRIPTION);

  await expect(getButton(device, "Submit")).toBeDisabled();
  await expect(device.page.getByText("Add at least one photo")).toBeVisible();
});

test("a scan, a photo and a phrase make a complete report in at most 7 taps", async ({
  site,
  openDevice,
  showQrCode,
}) => {
  showQrCode(site.zones[0].qrUrl);
  const device = await openDevice(site.users.reporter);
  let tapCount = SYSTEM_CAMERA_TAP_COUNT;
  await device.page.exposeFunction("countTap", () => tapCount++);
  await device.page.evaluate("document.addEventListener('pointerdown', () => countTap(), true)");

  await getButton(device, "Scan zone code").click();
  await device.attachPhotos(getButton(device, "Camera"));
  await device.page.getByRole("radio", { name: "Medium" }).click();
  await device.page.getByRole("checkbox", { name: "Blocked exit" }).click();
  await submitReport(device);

  await expect
    .poll(() => listHazards(site.users.ehs))
    .toMatchObject([
      { zoneId: site.zones[0].id, description: "An exit or escape route is blocked." },
    ]);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("a phrase of the chosen category fills a description that stays editable", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.users.reporter);
  await openReportForm(device);

  await device.page.getByRole("radio", { name: "Health" }).click();
  await device.page.getByRole("checkbox", { name: "Loud noise" }).click();
  await getDescriptionField(device).press("Control+End");
  await getDescriptionField(device).pressSequentially(" Line 2.");

  await expect(getDescriptionField(device)).toHaveValue(
    "The noise is too loud to work in safely. Line 2.",
  );
});

test("I see this too adds to the count of a hazard that is already reported", async ({
  site,
  openDevice,
}) => {
  const hazard = await reportHazard(site, { reporter: site.users.secondReporter });
  const device = await openDevice(site.users.reporter);
  await openReportForm(device);

  await getButton(device, "1 already reported here").click();
  await getButton(device, "I see this too").click();

  await expect(device.page.getByText("We will tell you when it is closed")).toBeVisible();
  await expect
    .poll(() => getHazard(site.users.ehs, hazard.id))
    .toMatchObject({ confirmationCount: 1 });
});

test("a mark drawn on a photo is in the pixels of the uploaded JPEG", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.users.reporter);
  const { page } = device;
  await openReportForm(device);
  await attachPhotos(device);
  await page.getByRole("radio", { name: "Low" }).click();
  await getDescriptionField(device).fill(DESCRIPTION);

  await getButton(device, "Mark up photo 1").click();
  await page.getByRole("radio", { name: "Arrow" }).click();
  // An arrow points at the tapped position, here the centre of the photo.
  await page.getByRole("img", { name: "Photo to draw on" }).click();
  await getButton(device, "Done").click();
  await expect(page.getByRole("heading", { name: "Mark up photo" })).toBeHidden();
  await submitReport(device);

  await expect
    .poll(() => listHazards(site.users.ehs))
    .toMatchObject([{ photos: [{ uploaded: true }] }]);
  const [hazard] = await listHazards(site.users.ehs);
  const centerPixel = await page.evaluate(
    async ({ url, accessToken }) => {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
      const image = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(1, 1).getContext("2d")!;
      context.drawImage(image, -image.width / 2, -image.height / 2);
      const [red = 0, green = 0] = context.getImageData(0, 0, 1, 1).data;
      return { red, green };
    },
    { url: `${API_URL}/photos/${hazard?.photoIds[0]}`, accessToken: site.users.ehs.accessToken },
  );
  expect(centerPixel.red - centerPixel.green).toBeGreaterThan(100);
});

test("a confidential report names its reporter to EHS and not to the zone's in-charge", async ({
  site,
  openDevice,
}) => {
  const { reporter, ehs, assignee } = site.users;
  const device = await openDevice(reporter);
  await fillReport(device);

  await device.page.getByRole("switch", { name: "Keep my name confidential" }).click();
  await submitReport(device);

  await expect.poll(() => listHazards(ehs)).toMatchObject([{ reporterName: reporter.name }]);
  expect(await listHazards(assignee)).toMatchObject([{ reporterId: null, reporterName: null }]);
});

test("a refused report opens for correction with its text and photo", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.users.reporter);
  // The server refuses a report whose zone does not exist.
  await device.page.route(`${API_URL}/sync/push`, (route) =>
    route.continue({
      postData: route.request().postData()?.replace(site.zones[0].id, randomUUID()),
    }),
  );
  await fillReport(device);
  await submitReport(device);

  await getButton(device, "Correct and send").click();

  await expect(getDescriptionField(device)).toHaveValue(DESCRIPTION);
  await expect(getButton(device, "Mark up photo 1")).toBeVisible();
});
