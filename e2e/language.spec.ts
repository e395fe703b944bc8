import { expect, test } from "./support/fixtures";

test("the app starts in the phone's language", async ({ openDevice }) => {
  const { page } = await openDevice(undefined, { locale: "hi-IN" });

  await expect(page.getByRole("button", { name: "मुझे कोड ईमेल करें" })).toBeVisible();
});

test("the language chosen in Profile survives a restart", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);
  await device.openTab("Profile");
  await device.page.getByRole("button", { name: "Language" }).click();

  await device.page.getByRole("radio", { name: "Español" }).click();
  await expect(device.getTab("Profile")).toHaveText("Perfil");
  await device.restart();

  await expect(device.getTab("Profile")).toHaveText("Perfil");
});
