import { requestApi } from "../support/api";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import {
  createClosedHazard,
  createSubmittedHazard,
  pushChange,
  reportHazard,
} from "../support/hazards";
import { getButton } from "../support/reporting";
import { getSheet } from "../support/resolving";
import { captureScreen, captureScreenVariants, captureTallScreen } from "./capture";
import { failRequests, holdRequests } from "./network";
import { closeSheet, LONG_NAME, openSheet, waitForText } from "./steps";

async function selectRange(device: Device, label: string): Promise<void> {
  await openSheet(device, /^Date range: /);
  await getSheet(device).getByRole("radio", { name: label, exact: true }).click();
  await expect(getSheet(device)).toBeHidden();
  await waitForText(device, "SLA compliance");
}

test("the sample company's dashboard and exports", async ({ openDevice }) => {
  const device = await openDevice({ email: "management@cordon.test" });
  const { page } = device;

  await test.step("Dashboard", async () => {
    const restoreDashboard = await failRequests(device, "/dashboard");
    const releaseDashboard = await holdRequests(device, "/dashboard");
    await device.openTab("Dashboard");
    await captureScreen(device, "dashboard/loading");
    await releaseDashboard();
    await waitForText(device, "The server had a problem");
    await captureScreen(device, "dashboard/error");
    await restoreDashboard();
    await getButton(device, "Retry").click();
    await waitForText(device, "SLA compliance");
    await captureScreenVariants(device, "dashboard/filled");
    await captureTallScreen(device, "dashboard/filled");
    await page.getByText("Fixes by control type").scrollIntoViewIfNeeded();
    await captureTallScreen(device, "dashboard/bars");
    await page.getByText("SLA compliance").scrollIntoViewIfNeeded();
  });

  await test.step("Filters", async () => {
    await openSheet(device, /^Date range: /);
    await captureScreenVariants(device, "dashboard/date-range-sheet");
    await closeSheet(device);
    await openSheet(device, /^Plant: /);
    await captureScreen(device, "dashboard/plant-sheet");
    await closeSheet(device);
    await openSheet(device, /^Category: /);
    await captureScreen(device, "dashboard/category-sheet");
    await closeSheet(device);
    await selectRange(device, "7 days");
    await captureScreen(device, "dashboard/one-week");
    await selectRange(device, "2 years");
    await captureScreen(device, "dashboard/two-years");
  });

  await test.step("Offline", async () => {
    await device.setOffline(true);
    await waitForText(device, "These figures are as of");
    await captureScreen(device, "dashboard/offline");
    await openSheet(device, /^Category: /);
    await getSheet(device).getByRole("radio", { name: "Health" }).click();
    await waitForText(device, "not saved on this phone");
    await captureScreen(device, "dashboard/offline-not-saved");
    await device.setOffline(false);
  });

  await test.step("Exports", async () => {
    await getButton(device, /^Closed: \d+$/).click();
    await openSheet(device, "Export list");
    await captureScreenVariants(device, "exports/list-sheet");
    await failRequests(device, "/exports");
    const releaseExport = await holdRequests(device, "/exports");
    await getButton(device, /^Excel workbook/).click();
    await captureScreen(device, "exports/loading");
    await releaseExport();
    await waitForText(device, "The server had a problem");
    await captureScreen(device, "exports/error");
    await closeSheet(device);
    await getButton(device, /H-\d{6}/)
      .first()
      .click();
    await openSheet(device, "Share record");
    await captureScreen(device, "exports/record-sheet");
  });
});

test("a new plant's dashboard and notifications", async ({ site, openDevice }) => {
  const { admin, ehs } = site.users;
  const device = await openDevice();
  await device.page.evaluate(() => localStorage.setItem("dev:push-permission", "denied"));
  const restoreNotifications = await failRequests(device, "/notifications");
  const releaseNotifications = await holdRequests(device, "/notifications");
  await device.signIn(ehs);

  await test.step("No data", async () => {
    await device.openTab("Notifications");
    await captureScreen(device, "notifications/permission-denied");
    await getButton(device, "Dismiss").click();
    await captureScreen(device, "notifications/loading");
    await releaseNotifications();
    await waitForText(device, "The server had a problem");
    await captureScreen(device, "notifications/error");
    await restoreNotifications();
    await getButton(device, "Retry").click();
    await waitForText(device, "No notifications yet");
    await captureScreen(device, "notifications/empty");
    await device.openTab("Profile");
    await captureScreen(device, "profile/permission-denied");
    await device.openTab("Dashboard");
    await waitForText(device, "No hazards in this period");
    await captureScreen(device, "dashboard/empty");
  });

  await test.step("Long zone names", async () => {
    const body = { name: LONG_NAME };
    await requestApi(`/admin/zones/${site.zones[0].id}`, { user: admin, method: "PATCH", body });
    await createClosedHazard(site, { controlType: "engineering" });
    await reportHazard(site);
    await reportHazard(site, { risk: "High" });
    await expect(device.page.getByTestId("recurring-zones")).toContainText(LONG_NAME);
    await captureTallScreen(device, "dashboard/long-text");
    await device.openTab("Notifications");
    await waitForText(device, "High risk: immediate attention");
    await captureScreen(device, "notifications/long-text");
  });
});

test("the sample company's notifications", async ({ openDevice }) => {
  const device = await openDevice({ email: "mei.tan@cordon.test" });
  await device.openTab("Notifications");
  await expect(device.page.getByTestId("notification-row").first()).toBeVisible();
  await captureScreenVariants(device, "notifications/filled");
  await device.setOffline(true);
  await waitForText(device, "Showing notifications as of");
  await captureScreen(device, "notifications/offline");
});

test("the summary of a hazard that the user may not open", async ({ site, openDevice }) => {
  const { ehs, secondReporter } = site.users;
  const hazard = await createSubmittedHazard(site);
  await pushChange(secondReporter, hazard, "confirm_hazard");
  await pushChange(ehs, hazard, "close_hazard");
  const device = await openDevice(secondReporter);
  await device.openTab("Notifications");
  await openSheet(device, /^Unread: /);
  await captureScreen(device, "notifications/summary-sheet");
});
