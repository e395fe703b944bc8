import { listEmails, listPushes, runSlaJob } from "./support/api";
import type { Device } from "./support/device";
import { expect, test } from "./support/fixtures";
import { createAssignedHazard, reportHazard } from "./support/hazards";
import { openHazard } from "./support/resolving";

const HOUR_MS = 3_600_000;

function getRow(device: Device, name: RegExp) {
  return device.page.getByRole("button", { name });
}

test("check 5: a High report alerts the zone's in-charges and is due in 2 h", async ({ site }) => {
  const hazard = await reportHazard(site, { risk: "High" });

  for (const inCharge of [site.users.assignee, site.users.secondAssignee]) {
    await expect
      .poll(() => listPushes(inCharge))
      .toMatchObject([{ hazardId: hazard.id, title: "High risk: immediate attention" }]);
  }
  expect(Date.parse(hazard.ackDueAt) - Date.parse(hazard.reportedAt)).toBe(2 * HOUR_MS);
});

test("check 6: the assignee is notified of a reviewed hazard", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.assignee);
  await device.openTab("Notifications");
  await expect(device.page.getByText("No notifications yet")).toBeVisible();

  const hazard = await createAssignedHazard(site);

  await getRow(device, new RegExp(`^Unread: Assigned to you.*${hazard.refNo}`)).click();
  await expect(device.page.getByRole("button", { name: "Acknowledge", exact: true })).toBeVisible();
});

test("check 10: the third Safety hazard in a zone is flagged recurring", async ({ site }) => {
  const flags = [];

  for (const daysAgo of [89, 30, 0]) {
    const reportedAt = new Date(Date.now() - daysAgo * 24 * HOUR_MS);
    flags.push((await reportHazard(site, { category: "Safety", reportedAt })).recurring);
  }

  expect(flags).toEqual([false, false, true]);
});

test("an escalation is emailed to the HOD with a link to the hazard", async ({ site }) => {
  const reportedAt = new Date(Date.now() - 2 * HOUR_MS);
  const hazard = await createAssignedHazard(site, { risk: "High", reportedAt });

  await runSlaJob();

  await expect
    .poll(() => listEmails(site.users.hod.email))
    .toMatchObject([{ body: expect.stringContaining(`/h/${hazard.id}`) }]);
});

test("an open list shows a change made on another device", async ({ site, openDevice }) => {
  await createAssignedHazard(site);
  const [reporter, assignee] = [
    await openDevice(site.users.reporter),
    await openDevice(site.users.assignee),
  ];
  await reporter.openTab("My Items");
  const hazardRow = reporter.page.getByTestId("hazard-row").filter({ visible: true }).last();
  await expect(hazardRow).toContainText("Assigned");
  await assignee.openTab("Notifications");
  await getRow(assignee, /Assigned to you/).click();

  await assignee.page.getByRole("button", { name: "Acknowledge", exact: true }).click();

  await expect(hazardRow).toContainText("Acknowledged");
});

test("opening a hazard from My Items marks its notifications read", async ({
  site,
  openDevice,
}) => {
  const hazard = await createAssignedHazard(site, { risk: "High" });
  const device = await openDevice(site.users.assignee);
  await expect(device.getTab("Notifications")).toContainText("2");

  await openHazard(device, hazard);

  await expect(device.getTab("Notifications")).toHaveText("Notifications");
});

test("a tapped push opens its hazard", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.assignee);
  const hazard = await reportHazard(site, { risk: "High" });

  await device.page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent("dev:push-tap", { detail })),
    { notificationId: "1", hazardId: hazard.id },
  );

  await expect(device.page.getByRole("heading", { name: hazard.refNo })).toBeVisible();
});

test("notifications are readable after an offline restart", async ({ site, openDevice }) => {
  await createAssignedHazard(site);
  const device = await openDevice(site.users.assignee);
  await expect(device.getTab("Notifications")).toContainText("1");

  await device.setOffline(true);
  await device.restart();
  await device.openTab("Notifications");

  await expect(getRow(device, /Assigned to you/)).toBeVisible();
  await expect(device.page.getByText(/Showing notifications as of/)).toBeVisible();
});

test("mark all read made offline reaches the user's other device", async ({ site, openDevice }) => {
  await createAssignedHazard(site);
  const [first, second] = [
    await openDevice(site.users.assignee),
    await openDevice(site.users.assignee),
  ];
  await expect(second.getTab("Notifications")).toContainText("1");
  await first.openTab("Notifications");
  await first.setOffline(true);

  await first.page.getByRole("button", { name: "Mark all read" }).click();
  await first.setOffline(false);

  await expect(second.getTab("Notifications")).toHaveText("Notifications");
});

test("the hint about a denied permission shows only once", async ({ site, openDevice }) => {
  const device = await openDevice();
  await device.page.evaluate(() => localStorage.setItem("dev:push-permission", "denied"));
  await device.signIn(site.users.reporter);
  await device.openTab("Notifications");
  const hint = device.page.getByText("Notifications are off on this phone");

  await device.page.getByRole("button", { name: "Dismiss" }).click();
  await expect(hint).toBeHidden();
  await device.restart();
  await device.openTab("Notifications");

  await expect(device.page.getByText("No notifications yet")).toBeVisible();
  await expect(hint).toBeHidden();
});

test("the push switch in Profile stops pushes", async ({ site, openDevice }) => {
  const device = await openDevice(site.users.assignee);
  await device.openTab("Profile");
  const pushSwitch = device.page.getByRole("switch", { name: "Push notifications" });
  await pushSwitch.click();
  await expect(pushSwitch).not.toBeChecked();
  await expect(pushSwitch).toBeEnabled();

  await createAssignedHazard(site);

  await expect(device.getTab("Notifications")).toContainText("1");
  expect(await listPushes(site.users.assignee)).toEqual([]);
});
