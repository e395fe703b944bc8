import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { createClosedHazard, reportHazard } from "./support/hazards";

const DAY_MS = 24 * 60 * 60 * 1000;

const getPastTime = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS);

async function downloadFile(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: buttonName }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), "utf8"),
  };
}

test("check 10: a third Safety hazard in 90 days is flagged and its zone is on the dashboard", async ({
  site,
  openDevice,
}) => {
  await reportHazard(site, { reportedAt: getPastTime(80) });
  await reportHazard(site, { reportedAt: getPastTime(40) });
  const device = await openDevice(site.users.ehs);
  const { page } = device;
  await device.openTab("Dashboard");
  const recurringZones = page.getByTestId("recurring-zones");
  await expect(recurringZones).toContainText("No zone has recurring hazards");

  await reportHazard(site, { description: "Third spill at the same door" });

  await recurringZones.getByRole("button", { name: `${site.zones[0].name}, Safety: 3` }).click();
  await page.getByRole("button", { name: /Third spill/ }).click();
  await expect(
    page.getByText("Recurring", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test("a count opens a list with the same total, within the chosen category", async ({
  site,
  openDevice,
}) => {
  await reportHazard(site, { category: "Health" });
  await reportHazard(site, { category: "Health" });
  await reportHazard(site, { category: "Safety" });
  await createClosedHazard(site, { category: "Health" });
  const device = await openDevice(site.users.ehs);
  const { page } = device;
  await device.openTab("Dashboard");
  await page.getByRole("button", { name: "Category: All categories" }).click();
  await page.getByRole("radio", { name: "Health" }).click();

  await page.getByRole("button", { name: "Open: 2" }).click();

  await expect(page.getByTestId("hazard-list-total")).toHaveText("2 hazards");
});

test("tapping the start of the weekly chart selects the first week", async ({
  site,
  openDevice,
}) => {
  await reportHazard(site, { reportedAt: getPastTime(40) });
  const device = await openDevice(site.users.ehs);
  await device.openTab("Dashboard");
  const card = device.page.getByTestId("identified-vs-closed");

  await card.getByRole("img", { name: /^Line chart/ }).tap({ position: { x: 22, y: 60 } });

  await expect(card.getByRole("button", { name: "Previous week" })).toBeDisabled();
});

test("a closed hazard is counted under its control type", async ({ site, openDevice }) => {
  await createClosedHazard(site, { controlType: "engineering" });
  const device = await openDevice(site.users.management);
  await device.openTab("Dashboard");

  await device.page.getByRole("button", { name: "Engineering: 1" }).click();

  await expect(device.page.getByTestId("hazard-list-total")).toHaveText("1 hazard");
});

test("after an offline restart, the dashboard shows its stored figures and their time", async ({
  site,
  openDevice,
}) => {
  await reportHazard(site);
  const device = await openDevice(site.users.management);
  const openCount = device.page.getByRole("button", { name: "Open: 1" });
  await device.openTab("Dashboard");
  await expect(openCount).toBeVisible();

  await device.setOffline(true);
  await device.restart();
  await device.openTab("Dashboard");

  await expect(device.page.getByText(/These figures are as of .*\d\d:\d\d/)).toBeVisible();
  await expect(openCount).toBeVisible();
});

test("a list opened from a figure is exported as CSV", async ({ site, openDevice }) => {
  const openHazard = await reportHazard(site);
  await createClosedHazard(site);
  const device = await openDevice(site.users.ehs);
  const { page } = device;
  await device.openTab("Dashboard");
  await page.getByRole("button", { name: "Open: 1" }).click();
  await page.getByRole("button", { name: "Export list" }).click();

  const file = await downloadFile(page, /CSV file/);

  expect(file.content.match(/H-\d{6}/g)).toEqual([openHazard.refNo]);
});

test("a hazard's record is shared as a PDF", async ({ site, openDevice }) => {
  const hazard = await createClosedHazard(site);
  const device = await openDevice(site.users.ehs);
  const { page } = device;
  await device.openTab("Dashboard");
  await page.getByRole("button", { name: "Closed: 1", exact: true }).click();
  await page.getByRole("button", { name: hazard.refNo }).click();
  await page.getByRole("button", { name: "Share record" }).click();

  const file = await downloadFile(page, /PDF record/);

  expect([file.name, file.content.slice(0, 5)]).toEqual([`${hazard.refNo}.pdf`, "%PDF-"]);
});
