import { expect, test } from "./support/fixtures";

const EMPTY_TEXT = "No hazards yet — tap Report";

test("check 1: a new install shows zero hazards and the empty-state text", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice();

  await device.signIn(site.users.reporter);

  await expect(device.page.getByText(EMPTY_TEXT)).toBeVisible();
});

test("check 12: an inactive user sees Not authorized", async ({ site, openDevice }) => {
  const { page } = await openDevice();

  await page.getByRole("textbox", { name: "Email" }).fill(site.users.inactive.email);
  await page.getByRole("button", { name: "Email me a code" }).click();

  await expect(page.getByText("Not authorized")).toBeVisible();
});

test("a session survives a restart without a connection", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);
  await expect(device.page.getByText(EMPTY_TEXT)).toBeVisible();
  await device.setOffline(true);

  await device.restart();

  await expect(device.page.getByText(EMPTY_TEXT)).toBeVisible();
});
