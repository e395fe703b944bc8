// Drives the New Report screen.
import { expect, type Locator } from "@playwright/test";

import type { Device } from "./device";

export const DESCRIPTION = "Ice is building up on the floor by the door";

export function getButton({ page }: Device, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getDescriptionField({ page }: Device): Locator {
  return page.getByRole("textbox", { name: "Description" });
}

export function getSyncBadge({ page }: Device): Locator {
  return page.getByRole("button", { name: /^Sync: / });
}

/** Waits for the first sync, after which the phone can report offline. */
export async function waitForLocations({ page }: Device, plantName: string): Promise<void> {
  await expect(page.getByText(plantName).first()).toBeVisible();
}

export async function openReportForm(device: Device, zoneName = "Loading dock"): Promise<void> {
  await getButton(device, "Report without a code").click();
  await device.page.getByRole("combobox", { name: "Zone" }).selectOption({ label: zoneName });
}

export async function attachPhotos(device: Device, photoCount = 1): Promise<void> {
  await device.attachPhotos(getButton(device, "Gallery"), photoCount);
  await expect(getButton(device, `Mark up photo ${photoCount}`)).toBeVisible();
}

export async function fillReport(device: Device, { risk = "Medium", photoCount = 1 } = {}) {
  await openReportForm(device);
  await attachPhotos(device, photoCount);
  await device.page.getByRole("radio", { name: risk }).click();
  await getDescriptionField(device).fill(DESCRIPTION);
}

export async function submitReport(device: Device): Promise<void> {
  await getButton(device, "Submit").click();
  await expect(device.page.getByRole("group", { name: /^Saved: / })).toBeVisible();
}
