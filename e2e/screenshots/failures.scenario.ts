import { randomUUID } from "node:crypto";

import { API_URL, APP_URL } from "../support/addresses";
import { expect, test } from "../support/fixtures";
import { createSubmittedHazard, pushChange, reportHazard } from "../support/hazards";
import { fillReport, getButton, getSyncBadge, submitReport } from "../support/reporting";
import { getRows, getSheet, openHazard } from "../support/resolving";
import { captureScreen, captureScreenVariants, captureTallScreen } from "./capture";
import { failRequests, holdRequests } from "./network";
import { closeSheet, goBack, LONG_TEXT, openRow, openSheet, waitForText } from "./steps";

test("a conflict, and a fix whose photo has not arrived", async ({ site, openDevice }) => {
  const hazard = await createSubmittedHazard(site);
  const waitingHazard = await createSubmittedHazard(site, {
    description: "Guard is missing from the conveyor",
    risk: "High",
    controlType: "ppe",
    uploadsAfterPhoto: false,
  });
  const device = await openDevice(site.users.ehs);
  await openHazard(device, waitingHazard);
  await captureScreen(device, "hazard-detail/photo-awaited");
  await goBack(device);

  await openHazard(device, hazard);
  await device.setOffline(true);
  await openSheet(device, "Return");
  await getSheet(device).getByRole("textbox").fill("The floor marking is already peeling off");
  await getButton(device, "Return to Assignee").click();
  await pushChange(site.users.admin, hazard, "close_hazard");
  await device.setOffline(false);
  await waitForText(device, "Someone changed this first");
  await captureScreenVariants(device, "hazard-detail/conflict");
  await goBack(device);
  await device.openTab("Report");
  await captureScreen(device, "report-tab/conflict");
  await getSyncBadge(device).click();
  await captureScreen(device, "sync/conflict");
  await getButton(device, "Discard").click();
  await captureScreen(device, "sync/discard-dialog");
});

test("a refused report and photos that fail to upload", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);
  const { page } = device;
  // The server refuses a report whose zone does not exist.
  await page.route(`${API_URL}/sync/push`, (route) =>
    route.continue({
      postData: route.request().postData()?.replace(site.zones[0].id, randomUUID()),
    }),
  );
  await fillReport(device, { photoCount: 3 });
  await getButton(device, "Submit").click();
  await waitForText(device, "This was not accepted");
  await captureScreenVariants(device, "hazard-detail/refused");
  await getButton(device, "Correct and send").click();
  await captureScreen(device, "new-report/refused");

  await page.unroute(`${API_URL}/sync/push`);
  await page.route(`${API_URL}/photos`, (route) =>
    route.fulfill({ status: 422, json: { error: { code: "invalid_input", message: "Refused" } } }),
  );
  const releaseUploads = await holdRequests(device, "/photos");
  await submitReport(device);
  await waitForText(device, "Uploading");
  await captureScreen(device, "hazard-detail/photos-uploading");
  await releaseUploads();
  await expect(getButton(device, "Retry photo upload")).toHaveCount(3);
  await page.evaluate(() => caches.delete("cordon-documents"));
  await getButton(device, "Retry photo upload").last().click();
  await waitForText(device, "File is missing");
  await captureScreenVariants(device, "hazard-detail/photos-failed");
  await goBack(device);
  await getSyncBadge(device).click();
  await captureScreenVariants(device, "sync/photos-failed");
});

test("very long text, and a link that cannot be opened", async ({ site, openDevice }) => {
  const { assignee, ehs } = site.users;
  const hazard = await reportHazard(site, { description: LONG_TEXT, risk: "High" });
  await pushChange(ehs, hazard, "add_comment", { text: LONG_TEXT.slice(0, 900) });
  const device = await openDevice(assignee);
  await device.openTab("My Items");
  await device.page.getByRole("searchbox").fill("overhead");
  await expect(getRows(device)).toHaveCount(1);
  await captureScreen(device, "my-items/long-text");
  await openRow(device, "overhead");
  await captureScreen(device, "hazard-detail/long-text");
  await captureTallScreen(device, "hazard-detail/long-text");
  await openSheet(device, "I'm responding");
  await captureScreenVariants(device, "sheets/first-response");
  await closeSheet(device);

  const restoreHazard = await failRequests(device, "/hazards/");
  const releaseHazard = await holdRequests(device, "/hazards/");
  await device.page.goto(`${APP_URL}/h/${randomUUID()}`);
  await expect(device.page.getByRole("heading", { name: "Hazard", exact: true })).toBeVisible();
  await captureScreen(device, "hazard-detail/loading");
  await releaseHazard();
  await waitForText(device, "The server had a problem");
  await captureScreen(device, "hazard-detail/error");
  await restoreHazard();
  await device.page.route(`${API_URL}/hazards/*`, (route) => route.abort());
  await getButton(device, "Retry").click();
  await waitForText(device, "This hazard isn't on this phone");
  await captureScreen(device, "hazard-detail/offline");
  await device.page.unroute(`${API_URL}/hazards/*`);
  await getButton(device, "Retry").click();
  await waitForText(device, "You can't open this hazard");
  await captureScreen(device, "hazard-detail/not-found");
});
