// Drives the Admin screens.
import { expect, type Page } from "@playwright/test";

import type { Device } from "./device";

/** Opens Admin, and presses the named rows one after another. */
export async function openAdmin(device: Device, ...rowNames: (string | RegExp)[]): Promise<Page> {
  const { page } = device;
  await device.openTab("Profile");
  await page.getByTestId("admin-row").click();
  for (const name of rowNames) {
    await page.getByRole("button", { name }).click();
  }
  return page;
}

export async function saveSheet(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function chooseCsv(page: Page, lines: string[]): Promise<void> {
  const chooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose file" }).click();
  const buffer = Buffer.from(lines.join("\r\n"));
  await (await chooserPromise).setFiles({ name: "site.csv", mimeType: "text/csv", buffer });
}
