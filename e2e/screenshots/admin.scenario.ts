import { API_URL } from "../support/addresses";
import { chooseCsv, openAdmin, saveSheet } from "../support/admin";
import { requestApi } from "../support/api";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { createAssignedHazard } from "../support/hazards";
import { getButton } from "../support/reporting";
import { getSheet } from "../support/resolving";
import { captureScreen, captureScreenVariants, captureTallScreen } from "./capture";
import { failRequests, holdRequests } from "./network";
import { closeSheet, goBack, LONG_NAME, openSheet, waitForText } from "./steps";

/** Presses a row, and waits for expectedText on the screen that it opens. */
async function openScreen(device: Device, rowName: string | RegExp, expectedText: string | RegExp) {
  await device.page.getByRole("button", { name: rowName }).first().click();
  await waitForText(device, expectedText);
}

async function captureSheet(device: Device, buttonName: string | RegExp, name: string) {
  await openSheet(device, buttonName);
  await expect(getSheet(device).getByRole("progressbar")).toHaveCount(0);
  await captureScreen(device, name);
  await closeSheet(device);
}

test("the sample company's admin screens", async ({ openDevice }) => {
  const device = await openDevice({ email: "admin@cordon.test" });
  const { page } = device;

  await test.step("Home", async () => {
    const restoreAdmin = await failRequests(device, "/admin");
    const releaseAdmin = await holdRequests(device, "/admin");
    await openAdmin(device);
    await captureScreen(device, "admin/loading");
    await releaseAdmin();
    await waitForText(device, "The server had a problem");
    await captureScreen(device, "admin/error");
    await device.setOffline(true);
    await waitForText(device, "Admin needs a connection");
    await captureScreen(device, "admin/offline");
    await restoreAdmin();
    await device.setOffline(false);
    await waitForText(device, "Set-up check");
    await captureScreenVariants(device, "admin/home");
  });

  await test.step("Locations", async () => {
    await openScreen(device, /^Locations/, "Add plant");
    await captureScreenVariants(device, "admin-locations/filled");
    await openScreen(device, "Riverside Plant", "Add area");
    await captureScreenVariants(device, "admin-locations/plant");
    await openSheet(device, "Edit plant");
    await captureScreenVariants(device, "admin-locations/plant-sheet");
    await page.getByTestId("time-zone-button").click();
    await page.getByRole("searchbox").fill("america/s");
    await captureScreen(device, "admin-locations/time-zone-sheet");
    await page.getByRole("dialog", { name: "Time zone" }).getByLabel("Close").click();
    await closeSheet(device);
    await captureSheet(device, /^Print all labels/, "admin-locations/print-sheet");
    await captureSheet(device, "Add area", "admin-locations/area-sheet");
    await openScreen(device, "Loading dock", "Replace QR code");
    await captureScreenVariants(device, "admin-locations/zone");
    await captureSheet(device, "Edit zone", "admin-locations/zone-sheet");
    await captureSheet(device, "Choose in-charges", "admin-locations/in-charges-sheet");
    await getButton(device, /^Replace QR code/).click();
    await captureScreen(device, "admin-locations/replace-code");
    await getButton(device, "Cancel").click();
    await goBack(device);
    await goBack(device);
    await goBack(device);
  });

  await test.step("Users", async () => {
    await openScreen(device, /^Users Who/, /^\d+ users$/);
    await captureScreenVariants(device, "admin-users/filled");
    await page.getByRole("searchbox").fill("nobody");
    await waitForText(device, "Nobody matches");
    await captureScreen(device, "admin-users/no-matches");
    await page.getByRole("searchbox").fill("assignee@cordon.test");
    await openScreen(device, " assignee@cordon.test", "In charge of");
    await captureScreenVariants(device, "admin-users/user");
    await openSheet(device, "Edit user");
    await captureScreenVariants(device, "admin-users/user-sheet");
    await captureTallScreen(device, "admin-users/user-sheet");
    await closeSheet(device);
    await captureSheet(device, /^In charge of/, "admin-users/zones-sheet");
    await captureSheet(device, /^Head of department/, "admin-users/hod-sheet");
    await page.getByRole("switch", { name: "Active" }).click();
    await waitForText(device, "Choose who takes over");
    await captureScreenVariants(device, "admin-users/reassign");
    await captureSheet(device, /^Choose a new assignee/, "admin-users/assignee-sheet");
    await goBack(device);
    await goBack(device);
    await goBack(device);
  });

  await test.step("SLA Settings", async () => {
    await openScreen(device, "SLA Settings", "When time runs out");
    await captureScreenVariants(device, "admin-sla/filled");
    await openSheet(device, /^High risk/);
    await page.getByRole("textbox", { name: "Hours to acknowledge" }).fill("48");
    await getButton(device, "Save").click();
    await waitForText(device, "This can't be more than");
    await captureScreenVariants(device, "admin-sla/sheet");
  });
});

test("setting up a site", async ({ site, openDevice }) => {
  const { admin, assignee } = site.users;
  await createAssignedHazard(site);
  const body = { name: LONG_NAME, hodUserId: null };
  await requestApi(`/admin/users/${assignee.id}`, { user: admin, method: "PATCH", body });
  const device = await openDevice(admin);
  const page = await openAdmin(device);

  await test.step("Set-up check", async () => {
    await openScreen(device, "Assignees with no head of department", assignee.email);
    await captureScreenVariants(device, "admin/finding");
    await openScreen(device, assignee.email, "In charge of");
    await captureScreen(device, "admin-users/long-text");
    await device.setOffline(true);
    await waitForText(device, "This may be out of date");
    await captureScreen(device, "admin-users/offline");
    await device.setOffline(false);
    await goBack(device);
    await goBack(device);
  });

  await test.step("Import", async () => {
    await openScreen(device, /^Import/, "One row for each zone");
    await captureScreenVariants(device, "admin-import/empty");
    await chooseCsv(page, ["Plant,Area,Zone,Time zone", "Annex,Yard,,Mars", ",Yard,Gate,"]);
    await waitForText(device, "Nothing was imported");
    await captureScreen(device, "admin-import/error");
    const rows = ["Fuel store", LONG_NAME].map((zone) => `${site.plantName},Yard,${zone},12`);
    await chooseCsv(page, ["Plant,Area,Zone,Cost centre", ...rows]);
    await waitForText(device, "To add");
    await captureScreenVariants(device, "admin-import/preview");
    await getButton(device, /^Import \d+ changes/).click();
    await waitForText(device, "Import complete");
    await captureScreen(device, "admin-import/done");
    await getButton(device, "Done").click();
  });

  await test.step("Change log", async () => {
    await openScreen(device, "Change log", "Imported");
    await captureScreenVariants(device, "admin-log/filled");
    await page.getByRole("searchbox").fill("no such name");
    await waitForText(device, "Nothing matches");
    await captureScreen(device, "admin-log/no-matches");
    await goBack(device);
  });

  await test.step("A first plant", async () => {
    await page.route(`${API_URL}/admin/plants`, (route) => route.fulfill({ json: [] }));
    await openScreen(device, /^Locations/, "A plant is any site");
    await captureScreen(device, "admin-locations/empty");
    await page.unroute(`${API_URL}/admin/plants`);
    await openSheet(device, "Add plant");
    await getButton(device, "Save").click();
    await waitForText(device, "This can't be left blank");
    await captureScreen(device, "admin-locations/plant-sheet-error");
    const name = `${site.plantName} cold storage and distribution annex`;
    await getSheet(device).getByRole("textbox", { name: "Name" }).fill(name);
    await saveSheet(page);
    await waitForText(device, "No areas yet");
    await captureScreen(device, "admin-locations/plant-empty");
  });

  await test.step("A first zone", async () => {
    for (const [action, name] of [
      ["Add area", "Yard"],
      ["Add zone", LONG_NAME],
    ] as const) {
      await openSheet(device, action);
      await getSheet(device).getByRole("textbox", { name: "Name" }).fill(name);
      await saveSheet(page);
    }
    await openScreen(device, LONG_NAME, "Replace QR code");
    await captureScreen(device, "admin-locations/zone-long-text");
    await openSheet(device, "Choose in-charges");
    await waitForText(device, "Nobody is available");
    await captureScreen(device, "admin-locations/in-charges-sheet-empty");
    await getButton(device, "Add user").click();
    const userSheet = page.getByRole("dialog", { name: "Add user" });
    await userSheet.getByRole("textbox", { name: "Name" }).fill("Sunil Jadhav");
    await userSheet.getByRole("textbox", { name: "Email" }).fill(`new-${assignee.email}`);
    await captureScreen(device, "admin-users/new-user-sheet");
    await userSheet.getByRole("button", { name: "Save" }).click();
    await expect(page.getByRole("checkbox", { name: "Sunil Jadhav" })).toBeChecked();
    await saveSheet(page);
  });

  await test.step("An admin without a plant", async () => {
    const adminPath = `/admin/users/${admin.id}`;
    await requestApi(adminPath, { user: admin, method: "PATCH", body: { plantIds: [] } });
    await device.restart();
    await waitForText(device, "Set up your site");
    await captureScreen(device, "admin/setup-prompt");
  });

  await test.step("Permission denied", async () => {
    const json = { error: { code: "forbidden", message: "Forbidden" } };
    await page.route(`${API_URL}/admin/**`, (route) => route.fulfill({ status: 403, json }));
    await getButton(device, "Open Admin").click();
    await waitForText(device, "Only admins can open this");
    await captureScreen(device, "admin/permission-denied");
  });
});
