import { expect, test } from "./support/fixtures";
import {
  createAcknowledgedHazard,
  createSubmittedHazard,
  getHazard,
  listHazards,
  reportHazard,
} from "./support/hazards";
import { fillReport, getButton, submitReport } from "./support/reporting";
import { fillActionForm, getLabels, getSheet, openHazard } from "./support/resolving";

const ACTION_DESCRIPTION = "Replaced the door seal and cleared the ice";

test("check 6: reviewing and assigning a Medium hazard makes it Assigned", async ({
  site,
  openDevice,
}) => {
  const { ehs, assignee } = site.users;
  const hazard = await reportHazard(site, { risk: "Medium" });
  const device = await openDevice(ehs);
  await openHazard(device, hazard);

  await getButton(device, "Review").click();
  await getSheet(device).getByRole("radio", { name: assignee.name }).click();
  await getButton(device, "Assign").click();

  await expect(getLabels(device)).toContainText("Assigned");
  await expect
    .poll(() => getHazard(ehs, hazard.id))
    .toMatchObject({ status: "Assigned", assigneeId: assignee.id });
});

test("check 7: a return is blocked without a reason, and counted with one", async ({
  site,
  openDevice,
}) => {
  const { ehs } = site.users;
  const hazard = await createSubmittedHazard(site);
  const device = await openDevice(ehs);
  await openHazard(device, hazard);
  await getButton(device, "Return").click();

  await getButton(device, "Return to Assignee").click();
  await expect(getSheet(device).getByText("Write at least 10 characters")).toBeVisible();
  await expect(getLabels(device)).toContainText("Pending validation");

  await getSheet(device)
    .getByRole("textbox", { name: "Reason" })
    .fill("One pallet is still in the way");
  await getButton(device, "Return to Assignee").click();
  await expect(getLabels(device)).toContainText("Returned");
  await expect
    .poll(() => getHazard(ehs, hazard.id))
    .toMatchObject({ status: "Returned", returnCount: 1 });
});

test("check 8: Validate & Close is unavailable without an after photo", async ({
  site,
  openDevice,
}) => {
  const hazard = await createSubmittedHazard(site, { uploadsAfterPhoto: false });
  const device = await openDevice(site.users.ehs);

  await openHazard(device, hazard);

  await expect(getButton(device, "Validate & Close")).toBeDisabled();
  await expect(device.page.getByText("The after photo is still uploading")).toBeVisible();
});

test("a hazard goes from report to Closed on three devices", async ({ site, openDevice }) => {
  const { reporter, ehs, assignee } = site.users;
  const [reporterDevice, ehsDevice, assigneeDevice] = await Promise.all([
    openDevice(reporter),
    openDevice(ehs),
    openDevice(assignee),
  ]);

  await fillReport(reporterDevice);
  await submitReport(reporterDevice);
  await expect.poll(() => listHazards(ehs)).toHaveLength(1);
  const hazard = (await listHazards(ehs))[0]!;

  await openHazard(ehsDevice, hazard);
  await getButton(ehsDevice, "Review").click();
  await getSheet(ehsDevice).getByRole("radio", { name: assignee.name }).click();
  await getButton(ehsDevice, "Assign").click();

  await openHazard(assigneeDevice, hazard);
  await getButton(assigneeDevice, "Acknowledge").click();
  await fillActionForm(assigneeDevice, ACTION_DESCRIPTION);
  await getButton(assigneeDevice, "Save Action").click();
  await getButton(assigneeDevice, "Submit for Validation").click();

  await getButton(ehsDevice, "Validate & Close").click();
  await getButton(ehsDevice, "Close Hazard").click();

  for (const device of [reporterDevice, ehsDevice, assigneeDevice]) {
    await expect(getLabels(device)).toContainText("Closed");
  }
});

test("an unfinished action reopens with its text and photo when the app is killed behind the camera", async ({
  site,
  openDevice,
}) => {
  const hazard = await createAcknowledgedHazard(site);
  const device = await openDevice(site.users.assignee);
  await openHazard(device, hazard);
  await fillActionForm(device, ACTION_DESCRIPTION);
  const beforePhotos = device.page.getByRole("group", { name: "Before photos" });
  await Promise.all([
    device.page.waitForEvent("filechooser"),
    beforePhotos.getByRole("button", { name: "Camera" }).click(),
  ]);

  await device.restart();

  await expect(device.page.getByRole("textbox", { name: "What did you do?" })).toHaveValue(
    ACTION_DESCRIPTION,
  );
  await expect(getButton(device, "Mark up photo 1")).toBeVisible();
});

test("a sheet keeps its text and its button when the phone is rotated", async ({
  site,
  openDevice,
}) => {
  const hazard = await createSubmittedHazard(site);
  const device = await openDevice(site.users.ehs);
  await openHazard(device, hazard);
  await getButton(device, "Return").click();
  const reasonField = getSheet(device).getByRole("textbox", { name: "Reason" });
  await reasonField.fill("One pallet is still in the way");

  await device.page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(device, "Return to Assignee").last()).toBeInViewport({ ratio: 1 });
  await expect(reasonField.last()).toHaveValue("One pallet is still in the way");
});
