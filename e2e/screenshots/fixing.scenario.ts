import { expect, test } from "../support/fixtures";
import { getButton } from "../support/reporting";
import { getRows } from "../support/resolving";
import { captureScreen, captureScreenVariants, captureTallScreen } from "./capture";
import { attachSamplePhoto } from "./sample-photos";
import { goBack, openRow, waitForText } from "./steps";

test("an assignee's tasks and the Action Form", async ({ openDevice }) => {
  const device = await openDevice({ email: "assignee@cordon.test" });
  const { page } = device;
  await device.openTab("My Items");
  await expect(getRows(device).first()).toBeVisible();
  await captureScreenVariants(device, "my-items/tasks");

  await openRow(device, "Distribution board");
  await captureScreenVariants(device, "hazard-detail/to-acknowledge");
  await goBack(device);
  await openRow(device, "Forklift nearly hit");
  await captureTallScreen(device, "hazard-detail/returned");

  await getButton(device, "Add Action").click();
  await captureScreen(device, "action-form/empty");
  await getButton(device, "Save Action").click();
  await captureScreen(device, "action-form/invalid");
  await page
    .getByRole("textbox", { name: "What did you do?" })
    .fill("Moved the stock and painted a keep-clear box.");
  const afterPhotos = page.getByRole("group", { name: "After photos" });
  await attachSamplePhoto(afterPhotos.getByRole("button", { name: "Gallery" }), "after");
  await expect(getButton(device, "Mark up photo 1")).toBeVisible();
  await captureScreenVariants(device, "action-form/filled");
  await page.getByRole("radio", { name: /^Engineering/ }).click();
  await captureTallScreen(device, "action-form/filled");

  // The device stays offline from here on, so the sample data does not change.
  await device.setOffline(true);
  await getButton(device, "Save Action").click();
  await waitForText(device, "Submit for Validation");
  await captureScreenVariants(device, "hazard-detail/unsent-action");
});
