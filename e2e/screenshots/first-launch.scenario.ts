import { API_URL } from "../support/addresses";
import { expect, test } from "../support/fixtures";
import { getButton, getSyncBadge } from "../support/reporting";
import { captureScreen, captureScreenVariants } from "./capture";
import { failRequests, holdRequests } from "./network";
import { goBack, waitForText } from "./steps";

test("a first launch, from no data to an empty list", async ({ openDevice }) => {
  const device = await openDevice();
  const restoreReference = await failRequests(device, "/reference");
  const restorePull = await failRequests(device, "/sync/pull");
  const releaseReference = await holdRequests(device, "/reference");
  const releasePull = await holdRequests(device, "/sync/pull");
  await device.signIn({ email: "new-reporter@cordon.test" });
  await captureScreen(device, "report-tab/loading");
  await device.openTab("My Items");
  await captureScreen(device, "my-items/loading");

  await releaseReference();
  await releasePull();
  await device.setOffline(true);
  await waitForText(device, "Connect once to load your hazards");
  await captureScreen(device, "my-items/connect-once");
  await device.openTab("Report");
  await captureScreen(device, "report-tab/connect-once");
  await getButton(device, "Report without a code").click();
  await captureScreen(device, "new-report/connect-once");
  await getButton(device, "Close").click();

  await device.setOffline(false);
  await getSyncBadge(device).click();
  await waitForText(device, "The server is not answering");
  await captureScreen(device, "sync/error");
  await restoreReference();
  await restorePull();
  await getButton(device, "Sync now").click();
  await goBack(device);
  await waitForText(device, "No hazards yet — tap Report");
  await captureScreen(device, "report-tab/empty");
  await device.openTab("My Items");
  await captureScreen(device, "my-items/empty");
  await device.openTab("Report");

  await getButton(device, "Scan zone code").click();
  await waitForText(device, "Unknown location code");
  await captureScreenVariants(device, "scan/unknown-code");
});

test("the scanner without a code in view, and without permission", async ({
  site,
  openDevice,
  showQrCode,
}) => {
  showQrCode(site.zones[0].qrUrl);
  const device = await openDevice(site.users.reporter);
  const { page } = device;
  // A decoder that never loads keeps the viewfinder on screen.
  await page.route(/zxing_reader.*\.wasm/, () => {});
  await getButton(device, "Scan zone code").click();
  await waitForText(device, "Point the camera");
  await captureScreenVariants(device, "scan/viewfinder");
  await getButton(device, "Close").click();

  await page.context().clearPermissions();
  await page.context().grantPermissions(["local-network-access"]);
  await getButton(device, "Scan zone code").click();
  await waitForText(device, "Camera access is off");
  await captureScreenVariants(device, "scan/permission-denied");
});

test("a first sync of several pages", async ({ openDevice }) => {
  const device = await openDevice();
  // Announces more pages after the first, and leaves the request for the second unanswered.
  await device.page.route(`${API_URL}/sync/pull*`, async (route) => {
    if (new URL(route.request().url()).searchParams.has("since")) return;
    const response = await route.fetch();
    const json = { ...(await response.json()), hasMore: true, remainingCount: 140 };
    await route.fulfill({ response, json });
  });
  await device.signIn({ email: "second-plant-ehs@cordon.test" });
  await device.openTab("My Items");
  await expect(device.page.getByRole("progressbar", { name: /^Loading hazards: / })).toBeVisible();
  await captureScreen(device, "my-items/first-sync");
});
