// Drives My Items, Hazard Detail and the Action Form.
import { expect, type Locator } from "@playwright/test";

import type { Device } from "./device";
import type { Hazard } from "./hazards";
import { getButton } from "./reporting";

export function getRows({ page }: Device): Locator {
  return page.getByTestId("my-items").getByTestId("hazard-row");
}

export function getDetail({ page }: Device): Locator {
  return page.getByTestId("hazard-detail");
}

/** The risk, status and category labels of the open Hazard Detail. */
export function getLabels({ page }: Device): Locator {
  return page.getByTestId("hazard-labels");
}

export function getSheet({ page }: Device): Locator {
  return page.getByRole("dialog");
}

/** Opens a hazard from the list that My Items shows first for the device's user. */
export async function openHazard(device: Device, { refNo }: Pick<Hazard, "refNo">): Promise<void> {
  await device.openTab("My Items");
  await getRows(device).filter({ hasText: refNo }).click();
  await expect(device.page.getByRole("heading", { name: refNo })).toBeVisible();
}

export async function fillActionForm(device: Device, description: string): Promise<void> {
  await getButton(device, "Add Action").click();
  await device.page.getByRole("textbox", { name: "What did you do?" }).fill(description);
  const afterPhotos = device.page.getByRole("group", { name: "After photos" });
  await device.attachPhotos(afterPhotos.getByRole("button", { name: "Gallery" }));
  await expect(afterPhotos.getByRole("button", { name: "Mark up photo 1" })).toBeVisible();
}
