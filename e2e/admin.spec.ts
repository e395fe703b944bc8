import fs from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import type { components } from "../mobile/src/lib/api/generated/schema";
import { chooseCsv, openAdmin, saveSheet } from "./support/admin";
import { requestApi } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createAssignedHazard, getHazard } from "./support/hazards";

type Schemas = components["schemas"];

function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name });
}

test("an admin builds a plant down to a zone with a label", async ({ site, openDevice }) => {
  const page = await openAdmin(await openDevice(site.users.admin), /^Locations/, "Add plant");
  await page.getByRole("textbox", { name: "Name" }).fill(`Annex of ${site.plantName}`);
  await page.getByTestId("time-zone-button").click();
  await page.getByRole("searchbox").fill("kolk");
  await page.getByRole("radio", { name: "Asia/Kolkata" }).click();
  await saveSheet(page);
  await expect(getButton(page, "Time zone Asia/Kolkata")).toBeVisible();
  for (const [action, name] of [
    ["Add area", "Yard"],
    ["Add zone", "Fuel store"],
  ] as const) {
    await getButton(page, action).click();
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await saveSheet(page);
  }
  await getButton(page, "Fuel store").click();
  await getButton(page, "Print label").click();

  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Print", exact: true }).click();

  expect(await fs.readFile(await (await downloadPromise).path(), "latin1")).toMatch(/^%PDF/);
});

test("a replaced QR code works on the admin's phone at once", async ({
  site,
  openDevice,
  showQrCode,
}) => {
  const { admin } = site.users;
  const [zone] = site.zones;
  const device = await openDevice(admin);
  const page = await openAdmin(device, /^Locations/, site.plantName, zone.name, "Replace QR code");
  await getButton(page.getByRole("alertdialog"), "Replace").click();
  await expect(page.getByRole("dialog", { name: "Print label" })).toBeVisible();
  const { qrUrl } = await requestApi<Schemas["AdminZone"]>(`/admin/zones/${zone.id}`, {
    user: admin,
  });

  showQrCode(qrUrl);
  await device.restart();
  await getButton(page, "Scan zone code").click();

  await expect(page.getByRole("heading", { name: "New Report" })).toBeVisible();
  expect(qrUrl).not.toBe(zone.qrUrl);
});

test("a set-up finding leads to its fix", async ({ site, openDevice }) => {
  const { admin, assignee, hod } = site.users;
  const userPath = `/admin/users/${assignee.id}`;
  await requestApi(userPath, { user: admin, method: "PATCH", body: { hodUserId: null } });
  const page = await openAdmin(
    await openDevice(admin),
    "Assignees with no head of department",
    assignee.email,
    "Head of department Not set",
  );

  await page.getByRole("searchbox").fill(hod.email);
  await page.getByRole("radio", { name: hod.email }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getButton(page, `Head of department ${hod.name}`)).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByRole("heading", { name: "Set-up check" })).toBeVisible();
  await expect(getButton(page, assignee.email)).toBeHidden();
});

test("deactivating an assignee reassigns their open hazards", async ({ site, openDevice }) => {
  const { admin, assignee, secondAssignee } = site.users;
  const hazard = await createAssignedHazard(site);
  const page = await openAdmin(await openDevice(admin), /^Users Who/);
  await page.getByRole("searchbox").fill(assignee.email);
  await getButton(page, `${assignee.name} ${assignee.email}`).click();
  await page.getByRole("switch", { name: "Active" }).click();
  await expect(page.getByText(hazard.refNo)).toBeVisible();

  await getButton(page, "Choose a new assignee").click();
  await page.getByRole("radio", { name: secondAssignee.email }).click();
  await getButton(page, "Reassign and deactivate").click();

  await expect(page.getByRole("switch", { name: "Active" })).not.toBeChecked();
  expect((await getHazard(admin, hazard.id)).assigneeId).toBe(secondAssignee.id);
});

test("a corrected file is imported, and its user can sign in", async ({ site, openDevice }) => {
  const email = `imported-${site.plantId}@cordon.test`;
  const page = await openAdmin(await openDevice(site.users.admin), /^Import/);
  await page.getByRole("tab", { name: "Users" }).click();
  await chooseCsv(page, ["Name;Email;Plant", `José Peña;${email};Atlantis`]);
  await expect(page.getByText("Row 2 · Plants")).toBeVisible();

  await chooseCsv(page, ["Name;Email;Plant", `José Peña;${email};${site.plantName}`]);
  await getButton(page, "Import 1 change").click();
  await expect(page.getByText("Import complete")).toBeVisible();

  const importedDevice = await openDevice({ email });
  await expect(importedDevice.page.getByRole("heading", { name: "José" })).toBeVisible();
});

test("an SLA change is saved and logged", async ({ site, openDevice }) => {
  const user = site.users.admin;
  const settings = await requestApi<Schemas["AdminSlaSetting"][]>("/admin/sla-settings", { user });
  const original = settings.find(({ risk }) => risk === "Low");
  const page = await openAdmin(await openDevice(user), "SLA Settings", "Low risk");

  // The setting is shared by all tests, so this changes a value that no due time depends on.
  try {
    await page.getByRole("textbox", { name: "Warn at" }).fill("76");
    await saveSheet(page);
    await expect(getButton(page, "Low risk")).toContainText("Warn at 76%");
    await getButton(page, "Back").click();
    await getButton(page, "Change log").click();
    await page.getByRole("searchbox").fill("Low");

    await expect(page.getByText(`${original?.warnPercent} → 76`).first()).toBeVisible();
  } finally {
    await requestApi("/admin/sla-settings/Low", { user, method: "PUT", body: original });
  }
});

test("admin asks for a connection, and loads when it returns", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.admin);
  await device.setOffline(true);
  const page = await openAdmin(device);
  await expect(page.getByText("Admin needs a connection")).toBeVisible();

  await device.setOffline(false);

  await expect(getButton(page, "SLA Settings")).toBeVisible();
});
