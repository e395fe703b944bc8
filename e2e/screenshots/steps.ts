// Steps that several scenarios share.
import { expect } from "@playwright/test";

import type { Device } from "../support/device";
import { getButton } from "../support/reporting";
import { getDetail, getRows, getSheet } from "../support/resolving";

export const LONG_NAME = "North mezzanine walkway above the finished goods palletising line";

export const LONG_TEXT =
  "The overhead pipe above the main walkway has been dripping since the night shift, and the water now reaches the electrical cabinet beside the roller door. "
    .repeat(12)
    .trim();

export async function waitForText({ page }: Device, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function goBack(device: Device): Promise<void> {
  await getButton(device, "Back").click();
}

/** Opens the first hazard in My Items whose row contains text. */
export async function openRow(device: Device, text: string | RegExp): Promise<void> {
  await getRows(device).filter({ hasText: text }).first().click();
  await expect(getDetail(device)).toBeVisible();
}

export async function openSheet(device: Device, buttonName: string | RegExp): Promise<void> {
  await getButton(device, buttonName).click();
  await expect(getSheet(device)).toBeInViewport({ ratio: 0.99 });
}

export async function closeSheet(device: Device): Promise<void> {
  await getSheet(device).getByRole("button", { name: "Close", exact: true }).click();
  await expect(getSheet(device)).toBeHidden();
}
