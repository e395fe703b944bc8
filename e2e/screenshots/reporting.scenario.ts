import { expect, test } from "../support/fixtures";
import { getButton, getDescriptionField, getSyncBadge, submitReport } from "../support/reporting";
import { captureScreen, captureScreenVariants, captureTallScreen } from "./capture";
import { attachSamplePhoto } from "./sample-photos";
import { closeSheet, goBack, LONG_TEXT, openSheet, waitForText } from "./steps";

test("a report from the Report tab to the outbox", async ({ openDevice }) => {
  const device = await openDevice({ email: "reporter@cordon.test" });
  const { page } = device;
  await waitForText(device, "Pipe joint is dripping");
  await captureScreenVariants(device, "report-tab/filled");

  await getSyncBadge(device).click();
  await waitForText(device, "Everything is sent");
  await captureScreen(device, "sync/empty");
  await goBack(device);

  await getButton(device, "Report without a code").click();
  await captureScreenVariants(device, "new-report/pickers");
  await page.getByRole("combobox", { name: "Area" }).selectOption({ label: "Warehouse" });
  await page.getByRole("combobox", { name: "Zone" }).selectOption({ label: "Loading dock" });
  await openSheet(device, /already reported here/);
  await captureScreenVariants(device, "new-report/already-reported");
  await closeSheet(device);

  await attachSamplePhoto(getButton(device, "Gallery"));
  await getButton(device, "Submit").click();
  await captureScreen(device, "new-report/invalid");

  await getButton(device, "Mark up photo 1").click();
  await page.getByRole("img", { name: "Photo to draw on" }).click();
  await captureScreenVariants(device, "new-report/markup");
  await getButton(device, "Done").click();
  await expect(page.getByRole("heading", { name: "Mark up photo" })).toBeHidden();

  await page.getByRole("radio", { name: "Medium" }).click();
  await getDescriptionField(device).fill(`${LONG_TEXT} ${LONG_TEXT}`);
  await captureScreen(device, "new-report/long-text");
  await page.getByRole("radio", { name: "High" }).click();
  await getDescriptionField(device).fill("Pallet of cartons is blocking the fire exit");
  await getDescriptionField(device).blur();
  await getButton(device, "Change location").scrollIntoViewIfNeeded();
  await captureScreenVariants(device, "new-report/filled");

  await getButton(device, "Close").click();
  await waitForText(device, "Finish your report");
  await captureScreen(device, "report-tab/draft");

  // The device stays offline from here on, so the sample data does not change.
  await device.setOffline(true);
  await getButton(device, /Finish your report/).click();
  await attachSamplePhoto(getButton(device, "Gallery"));
  await expect(getButton(device, "Mark up photo 2")).toBeVisible();
  await captureTallScreen(device, "new-report/two-photos");
  await submitReport(device);
  await captureScreenVariants(device, "hazard-detail/offline-high-risk");
  await goBack(device);
  await captureScreen(device, "report-tab/offline");
  await getSyncBadge(device).click();
  await waitForText(device, "No connection");
  await captureScreenVariants(device, "sync/offline");
});
