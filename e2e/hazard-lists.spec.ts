import { runSlaJob } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createAssignedHazard, createClosedHazard, reportHazard } from "./support/hazards";
import { getRows } from "./support/resolving";

const HOUR_MS = 3_600_000;

test("a search finds a closed hazard by its short number while offline", async ({
  site,
  openDevice,
}) => {
  const closedHazard = await createClosedHazard(site);
  await reportHazard(site, { description: "Oil is leaking beside the dock door" });
  const device = await openDevice(site.users.ehs);
  await device.openTab("My Items");
  await expect(getRows(device)).toContainText(["Oil is leaking"]);
  await device.setOffline(true);

  await device.page.getByRole("searchbox").fill(closedHazard.refNo.replace(/^H-0*/, "h"));

  await expect(getRows(device)).toHaveText([new RegExp(closedHazard.refNo)]);
});

test("Escalations lists the worst first, with how late each is and who holds it", async ({
  site,
  openDevice,
}) => {
  const now = Date.now();
  const levelOneHazard = await createAssignedHazard(site, {
    risk: "High",
    reportedAt: new Date(now - 2.5 * HOUR_MS),
  });
  const levelTwoHazard = await createAssignedHazard(site, {
    risk: "High",
    reportedAt: new Date(now - 5.5 * HOUR_MS),
  });
  await runSlaJob();
  const device = await openDevice(site.users.hod);

  await device.openTab("My Items");

  const holder = `With ${site.users.assignee.name}`;
  await expect(getRows(device)).toHaveText([
    new RegExp(`${levelTwoHazard.refNo}.*${holder}.*Ack 3 h \\d+ min late`),
    new RegExp(`${levelOneHazard.refNo}.*${holder}.*Ack \\d+ min late`),
  ]);
});
