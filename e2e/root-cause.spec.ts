import { expect, test } from "./support/fixtures";
import {
  createAcknowledgedHazard,
  createClosedHazard,
  getHazard,
  reportHazard,
} from "./support/hazards";
import { getButton } from "./support/reporting";
import { fillActionForm, getDetail, getLabels, getSheet, openHazard } from "./support/resolving";

test("the in-charge who responds first is preselected in the review", async ({
  site,
  openDevice,
}) => {
  const { ehs, secondAssignee } = site.users;
  const hazard = await reportHazard(site, { risk: "High" });
  const [responderDevice, ehsDevice] = await Promise.all([
    openDevice(secondAssignee),
    openDevice(ehs),
  ]);
  await openHazard(responderDevice, hazard);
  await openHazard(ehsDevice, hazard);

  await getButton(responderDevice, "I'm responding").click();
  await getSheet(responderDevice).getByRole("textbox").fill("Power isolated and area taped off");
  await getButton(responderDevice, "Record Response").click();

  await expect(getDetail(ehsDevice)).toContainText(`${secondAssignee.name} responded`);
  await getButton(ehsDevice, "Review").click();
  await expect(getSheet(ehsDevice).getByRole("radio", { name: secondAssignee.name })).toBeChecked();
});

test("the risk matrix sets the risk, and its values are stored", async ({ site, openDevice }) => {
  const { ehs, assignee } = site.users;
  const hazard = await reportHazard(site, { risk: "Low" });
  const device = await openDevice(ehs);
  await openHazard(device, hazard);
  await getButton(device, "Review").click();

  await getSheet(device).getByRole("switch", { name: "Use the risk matrix" }).click();
  await getSheet(device).getByRole("radio", { name: "Fatal × Possible" }).click();
  await getSheet(device).getByRole("radio", { name: assignee.name }).click();
  await getButton(device, "Assign").click();

  await expect
    .poll(() => getHazard(ehs, hazard.id))
    .toMatchObject({ risk: "High", severity: 5, likelihood: 3 });
});

test("EHS rejects a report as a duplicate of another", async ({ site, openDevice }) => {
  const { ehs, secondReporter } = site.users;
  const original = await reportHazard(site);
  const duplicate = await reportHazard(site, { reporter: secondReporter });
  const device = await openDevice(ehs);
  await openHazard(device, duplicate);
  await getButton(device, "Review").click();
  await getButton(device, "Reject").click();

  await getSheet(device).getByRole("switch", { name: "It is a duplicate" }).click();
  await getSheet(device).getByRole("radio", { name: original.refNo }).click();
  await getButton(device, "Reject Report").click();

  await expect(getDetail(device)).toContainText(`Already reported as ${original.refNo}`);
  await expect
    .poll(() => getHazard(secondReporter, duplicate.id))
    .toMatchObject({ status: "Invalid", duplicateOfRefNo: original.refNo });
});

test("validation points out a High hazard that was fixed only with PPE", async ({
  site,
  openDevice,
}) => {
  const hazard = await createAcknowledgedHazard(site, { risk: "High" });
  const [assigneeDevice, ehsDevice] = await Promise.all([
    openDevice(site.users.assignee),
    openDevice(site.users.ehs),
  ]);
  await openHazard(assigneeDevice, hazard);

  await fillActionForm(assigneeDevice, "Issued cut-resistant gloves");
  await assigneeDevice.page.getByRole("radio", { name: "PPE People wear" }).click();
  await assigneeDevice.page
    .getByRole("textbox", { name: "Root cause" })
    .fill("The guard was removed for cleaning");
  await getButton(assigneeDevice, "Save Action").click();
  await getButton(assigneeDevice, "Submit for Validation").click();

  await openHazard(ehsDevice, hazard);
  await expect(getDetail(ehsDevice)).toContainText("The guard was removed for cleaning");
  await expect(getDetail(ehsDevice)).toContainText("This fix relies on people");
});

test("a recurring hazard shows the zone's earlier fixes to the reviewer", async ({
  site,
  openDevice,
}) => {
  const firstHazard = await createClosedHazard(site, { controlType: "administrative" });
  const secondHazard = await createClosedHazard(site, { controlType: "ppe" });
  const hazard = await reportHazard(site);
  const device = await openDevice(site.users.ehs);

  await openHazard(device, hazard);

  await expect(getLabels(device)).toContainText("Recurring");
  await expect(device.page.getByRole("group", { name: "This keeps happening here" })).toHaveText(
    new RegExp(`${secondHazard.refNo}.*PPE.*${firstHazard.refNo}.*Administrative`),
  );
});
