import { requestApi } from "./support/api";
import type { Device } from "./support/device";
import { expect, test } from "./support/fixtures";
import { createSubmittedHazard, getHazard, listHazards } from "./support/hazards";
import {
  DESCRIPTION,
  fillReport,
  getButton,
  getDescriptionField,
  getSyncBadge,
  submitReport,
  waitForLocations,
} from "./support/reporting";
import type { Site } from "./support/site";

async function reportOffline(
  device: Device,
  site: Site,
  options?: Parameters<typeof fillReport>[1],
) {
  await waitForLocations(device, site.plantName);
  await device.setOffline(true);
  await fillReport(device, options);
  await submitReport(device);
}

async function expectDeliveryOnReconnect(device: Device, site: Site) {
  const row = device.page.getByRole("button", { name: DESCRIPTION });
  await expect(row).toContainText("Reported");
  await expect(getSyncBadge(device)).toContainText("1 unsent");

  await device.setOffline(false);

  await expect(row).toContainText(/H-\d{6}/);
  await expect(getSyncBadge(device)).toHaveText("All sent");
  expect(await listHazards(site.users.ehs)).toMatchObject([
    { description: DESCRIPTION, photos: [{ uploaded: true }, { uploaded: true }] },
  ]);
}

test("check 3: an offline report with two photos is sent on reconnect", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.users.reporter);

  await reportOffline(device, site, { photoCount: 2 });
  await getButton(device, "Back").click();

  await expectDeliveryOnReconnect(device, site);
});

test("check 3: an offline report survives a restart while offline", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.users.reporter);

  await reportOffline(device, site, { photoCount: 2 });
  await device.restart();

  await expectDeliveryOnReconnect(device, site);
});

test("check 11: the second of two devices sees the conflict with its note kept", async ({
  site,
  openDevice,
}) => {
  const { ehs, admin } = site.users;
  const note = "The floor marking is already peeling off";
  const hazard = await createSubmittedHazard(site);
  const [firstDevice, secondDevice] = await Promise.all([openDevice(ehs), openDevice(admin)]);
  for (const device of [firstDevice, secondDevice]) {
    await device.openTab("My Items");
    await device.page.getByRole("tab", { name: "Review Queue" }).click();
    await device.page.getByRole("button", { name: hazard.description }).click();
  }
  const { page } = secondDevice;

  await secondDevice.setOffline(true);
  await getButton(secondDevice, "Return").click();
  await page.getByRole("dialog").getByRole("textbox").fill(note);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Return/ })
    .click();
  await getButton(firstDevice, "Validate & Close").click();
  await getButton(firstDevice, "Close Hazard").click();
  await expect.poll(() => getHazard(ehs, hazard.id)).toMatchObject({ status: "Closed" });
  await secondDevice.setOffline(false);

  await expect(page.getByText("Someone changed this first")).toBeVisible();
  await expect(page.getByText(`Changed by ${ehs.name}`)).toBeVisible();
  await expect(page.getByText(note)).toBeVisible();
});

test("a draft reopens with its text and photo after a restart", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.reporter);
  await fillReport(device);
  // As when Android ends the app behind its camera. The draft is stored before the picker opens.
  await Promise.all([device.page.waitForEvent("filechooser"), getButton(device, "Camera").click()]);

  await device.restart();

  await expect(getDescriptionField(device)).toHaveValue(DESCRIPTION);
  await expect(getButton(device, "Mark up photo 1")).toBeVisible();
});

test("an offline High report says that nobody is alerted and offers calls", async ({
  site,
  openDevice,
}) => {
  const device = await openDevice(site.users.reporter);

  await reportOffline(device, site, { risk: "High" });

  await expect(device.page.getByText("Nobody has been alerted yet")).toBeVisible();
  await expect(getButton(device, `Call ${site.users.assignee.name}`)).toBeVisible();
  await expect(getButton(device, "Call Site emergency line")).toBeVisible();
});

test("a deactivated user is signed out at the next sync and told of the unsent report", async ({
  site,
  openDevice,
}) => {
  const { reporter, admin } = site.users;
  const device = await openDevice(reporter);
  await reportOffline(device, site);

  await requestApi(`/admin/users/${reporter.id}`, {
    user: admin,
    method: "PATCH",
    body: { active: false },
  });
  await device.setOffline(false);

  await expect(device.page.getByText("Not authorized")).toBeVisible();
  await expect(device.page.getByText("1 report was not sent")).toBeVisible();
});
