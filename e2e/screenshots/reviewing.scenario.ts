import { expect, test } from "../support/fixtures";
import { getButton } from "../support/reporting";
import { getRows, getSheet } from "../support/resolving";
import { captureScreen, captureScreenVariants, captureTallScreen } from "./capture";
import { failRequests, holdRequests } from "./network";
import { closeSheet, goBack, openRow, openSheet, waitForText } from "./steps";

const EHS_REVIEWER = { email: "ehs@cordon.test" };

test("an EHS reviewer's sheets", async ({ openDevice }) => {
  const device = await openDevice(EHS_REVIEWER);
  const { page } = device;
  await device.openTab("My Items");
  await waitForText(device, "To review");
  await captureScreenVariants(device, "my-items/review-queue");

  await openRow(device, "Pallet of cartons");
  await captureScreen(device, "hazard-detail/to-review");
  await captureTallScreen(device, "hazard-detail/to-review");
  await openSheet(device, "Review");
  await captureScreenVariants(device, "sheets/review");
  await getSheet(device).getByRole("switch", { name: "Use the risk matrix" }).click();
  await getSheet(device).getByRole("radio", { name: "Major × Likely" }).click();
  await captureScreenVariants(device, "sheets/review-matrix");
  await captureTallScreen(device, "sheets/review-matrix");
  await getButton(device, "Reject").click();
  await waitForText(device, "It is a duplicate");
  await captureScreen(device, "sheets/reject");
  await getSheet(device).getByRole("switch", { name: "It is a duplicate" }).click();
  await captureScreenVariants(device, "sheets/reject-duplicate");
  await closeSheet(device);
  await goBack(device);

  await openRow(device, "Oil drum is leaking");
  await captureScreenVariants(device, "hazard-detail/to-validate");
  await captureTallScreen(device, "hazard-detail/to-validate");
  await openSheet(device, "Validate & Close");
  await captureScreenVariants(device, "sheets/close");
  await closeSheet(device);
  await openSheet(device, "Return");
  await getButton(device, "Return to Assignee").click();
  await captureScreenVariants(device, "sheets/return-invalid");
  await closeSheet(device);
  await openSheet(device, "Add a comment");
  await captureScreen(device, "sheets/comment");
  await closeSheet(device);
  await getButton(device, /^Open after photo/)
    .first()
    .click();
  await captureScreenVariants(device, "photo-viewer/filled");
  await getButton(device, "Close photo").click();
  await goBack(device);

  await page.getByRole("searchbox").fill("Distribution board");
  await openRow(device, /Distribution board.*Assigned/);
  await openSheet(device, "Reassign");
  await captureScreenVariants(device, "sheets/reassign");
});

test("search, filters and the full history", async ({ openDevice }) => {
  const device = await openDevice(EHS_REVIEWER);
  const { page } = device;
  await device.openTab("My Items");
  await page.getByRole("tab", { name: "All" }).click();
  await expect(getRows(device).first()).toBeVisible();
  await captureScreen(device, "my-items/all");

  await openSheet(device, "Filters");
  await getSheet(device).getByText("Closed").click();
  await getSheet(device).getByText("High").click();
  await captureScreenVariants(device, "my-items/filter-sheet");
  await getButton(device, "Show hazards").click();
  await expect(getSheet(device)).toBeHidden();
  await captureScreen(device, "my-items/filtered");
  await openRow(device, "Closed");
  await captureTallScreen(device, "hazard-detail/closed");
  await goBack(device);

  await page.getByRole("searchbox").fill("asbestos");
  await waitForText(device, "No hazards match");
  await captureScreen(device, "my-items/no-matches");
  await getButton(device, "Clear search and filters").click();
  await device.setOffline(true);
  await page.getByRole("searchbox").fill("overflowing");
  await captureScreen(device, "my-items/search-offline");
  await openRow(device, /overflowing.*Invalid/);
  await captureScreen(device, "hazard-detail/rejected");
  await goBack(device);
  await device.setOffline(false);
  await getButton(device, "Clear search").click();
  await page.getByRole("tab", { name: "Mine" }).click();
  await captureScreen(device, "my-items/mine-empty");
});

test("an HOD's escalations and a list from the dashboard", async ({ openDevice }) => {
  const device = await openDevice({ email: "hod@cordon.test" });
  await device.openTab("My Items");
  await expect(getRows(device).first()).toBeVisible();
  await captureScreenVariants(device, "my-items/escalations");
  await openRow(device, "Rusty flange");
  await captureScreenVariants(device, "hazard-detail/escalated");
  await goBack(device);

  await device.openTab("Dashboard");
  const restoreList = await failRequests(device, "/hazards?");
  const releaseList = await holdRequests(device, "/hazards?");
  await getButton(device, /^Open:/).click();
  await captureScreen(device, "hazard-list/loading");
  await releaseList();
  await waitForText(device, "The server had a problem");
  await captureScreen(device, "hazard-list/error");
  await restoreList();
  await getButton(device, "Retry").click();
  await expect(device.page.getByTestId("hazard-list-total")).toBeVisible();
  await captureScreenVariants(device, "hazard-list/filled");
  await goBack(device);
  await device.setOffline(true);
  await getButton(device, /^Closed:/).click();
  await waitForText(device, "Can't reach Cordon");
  await captureScreen(device, "hazard-list/offline");
});
