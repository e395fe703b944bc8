import { API_URL } from "../support/addresses";
import { getSignInCode, requestApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/reporting";
import { captureScreen, captureScreenVariants } from "./capture";
import { failRequests, holdRequests } from "./network";
import { closeSheet, goBack, openSheet, waitForText } from "./steps";

test("signing in, managing the profile, and being signed out", async ({ site, openDevice }) => {
  const { admin, assignee, inactive } = site.users;
  const device = await openDevice();
  const { page } = device;
  const emailField = page.getByRole("textbox", { name: "Email" });

  async function requestCode(email: string, expectedText: string): Promise<void> {
    await emailField.fill(email);
    await getButton(device, "Email me a code").click();
    await waitForText(device, expectedText);
  }

  await test.step("Sign-in", async () => {
    await expect(emailField).toBeVisible();
    await captureScreenVariants(device, "sign-in/empty");
    await requestCode("ana", "Enter your work email");
    await captureScreen(device, "sign-in/invalid-email");
    await requestCode(inactive.email, "Not authorized");
    await captureScreen(device, "sign-in/not-authorized");
    await device.setOffline(true);
    await requestCode(assignee.email, "Can't reach Cordon");
    await captureScreen(device, "sign-in/offline");
    await device.setOffline(false);
  });

  await test.step("Code entry", async () => {
    await requestCode(assignee.email, "Check your email");
    const codeField = page.getByRole("textbox", { name: "Code" });
    const code = await getSignInCode(assignee.email);
    await codeField.fill("482");
    await captureScreenVariants(device, "verify-code/filled");
    await codeField.fill(code === "000000" ? "111111" : "000000");
    await waitForText(device, "That code is wrong");
    await captureScreen(device, "verify-code/wrong-code");
    const releaseVerification = await holdRequests(device, "/auth/verify-code");
    await codeField.fill(code);
    await captureScreen(device, "verify-code/loading");
    await releaseVerification();
  });

  await test.step("Profile", async () => {
    await device.openTab("Profile");
    await waitForText(device, "In charge of 3 zones");
    await captureScreenVariants(device, "profile/filled");
    await openSheet(device, /^Language/);
    await captureScreen(device, "profile/language-sheet");
    await closeSheet(device);
    await getButton(device, "Sign out").click();
    await captureScreen(device, "profile/sign-out");
    await getButton(device, "Stay signed in").click();
  });

  await test.step("Passkeys", async () => {
    const restorePasskeys = await failRequests(device, "/auth/passkeys");
    const releasePasskeys = await holdRequests(device, "/auth/passkeys");
    await getButton(device, /^Passkeys/).click();
    await captureScreen(device, "passkeys/loading");
    await releasePasskeys();
    await waitForText(device, "The server had a problem");
    await captureScreen(device, "passkeys/error");
    await restorePasskeys();
    await getButton(device, "Retry").click();
    await waitForText(device, "No passkeys yet");
    await captureScreen(device, "passkeys/empty");
    await device.addAuthenticator();
    await getButton(device, "Add a passkey").click();
    await waitForText(device, "Not used yet");
    await captureScreenVariants(device, "passkeys/filled");
    await getButton(device, /^Remove/).click();
    await captureScreen(device, "passkeys/remove");
    await getButton(device, "Cancel").click();
    await goBack(device);
  });

  await test.step("Error boundary", async () => {
    // A response of the wrong shape makes the screen throw while it renders.
    await page.route(`${API_URL}/dashboard*`, (route) => route.fulfill({ json: {} }), { times: 1 });
    await device.openTab("Dashboard");
    await expect(device.getTab("Dashboard")).toBeHidden();
    await captureScreen(device, "crash/message");
  });

  await test.step("Deactivation", async () => {
    const body = { active: false };
    await requestApi(`/admin/users/${assignee.id}`, { user: admin, method: "PATCH", body });
    await device.restart();
    await waitForText(device, "Your account is no longer active");
    await captureScreen(device, "sign-in/signed-out");
  });
});
