import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getSessionManager } from "@/lib/auth/shared-session-manager";
import { createErrorResponse } from "@/testing/fake-api";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { SignInScreen } from "./SignInScreen";

const renderSignIn = (arrange?) => renderScreen(SignInScreen, { signedIn: false, arrange });

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Email me a code" }));
}

function arrangePasskeyRoutes({ api }) {
  api.on("POST /auth/passkeys/assert-options", () => ({ challengeId: "challenge", options: {} }));
  api.on("POST /auth/passkeys/assert", () => ({
    accessToken: "access",
    refreshToken: "refresh",
    user: api.user,
  }));
}

test("opens code entry with the trimmed email", async () => {
  await renderSignIn();

  submitEmail(" ana@cordon.test ");

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "VerifyCode", params: { email: "ana@cordon.test" } }),
  );
});

test("rejects a malformed email without a request", async () => {
  const { api } = await renderSignIn();

  submitEmail("ana");

  expect(await screen.findByText(/Enter your work email/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test("shows Not authorized for a refused email", async () => {
  await renderSignIn(({ api }) =>
    api.on("POST /auth/request-code", () => createErrorResponse(403, "not_authorized")),
  );

  submitEmail("former@cordon.test");

  expect(await screen.findByText("Not authorized")).toBeOnTheScreen();
});

test("Retry repeats a request that failed offline", async () => {
  const { api } = await renderSignIn(({ api }) => api.setOffline(true));
  submitEmail("ana@cordon.test");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.setOffline(false);

  fireEvent.press(retryButton);

  await waitFor(() => expect(getCurrentRoute().name).toBe("VerifyCode"));
});

test("signs in with a passkey", async () => {
  const { services } = await renderSignIn(arrangePasskeyRoutes);

  fireEvent.press(screen.getByRole("button", { name: "Use a passkey" }));

  await waitFor(() => expect(getSessionManager(services).store.getState().status).toBe("signedIn"));
});

test("suggests a code when the passkey fails", async () => {
  const { services } = await renderSignIn(arrangePasskeyRoutes);
  jest.mocked(services.passkeys.getCredential).mockRejectedValue(new Error("NoCredentials"));

  fireEvent.press(screen.getByRole("button", { name: "Use a passkey" }));

  expect(await screen.findByText(/Ask for a code by email instead/)).toBeOnTheScreen();
});

test("hides the passkey button on a phone without passkeys", async () => {
  await renderSignIn(({ services }) =>
    jest.mocked(services.passkeys.isSupported).mockReturnValue(false),
  );

  expect(screen.queryByRole("button", { name: "Use a passkey" })).toBeNull();
});
