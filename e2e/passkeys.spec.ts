import type { Device } from "./support/device";
import { expect, test } from "./support/fixtures";

async function addPasskey(device: Device): Promise<void> {
  const { page } = device;
  await device.addAuthenticator();
  await device.openTab("Profile");
  await page.getByRole("button", { name: "Passkeys" }).click();
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByText("Not used yet")).toBeVisible();
}

async function signOutFromPasskeys({ page }: Device): Promise<void> {
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
}

test("a passkey added in Profile signs the user in", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);
  await addPasskey(device);
  await signOutFromPasskeys(device);

  await device.page.getByRole("button", { name: "Use a passkey" }).click();

  await expect(device.getTab("My Items")).toBeVisible();
});

test("a removed passkey no longer signs the user in", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);
  const { page } = device;
  await addPasskey(device);
  await page.getByRole("button", { name: "Remove" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await signOutFromPasskeys(device);

  await page.getByRole("button", { name: "Use a passkey" }).click();

  await expect(page.getByText("That passkey didn't work")).toBeVisible();
});
