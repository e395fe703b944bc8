import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render-screen";

import { PasskeysScreen } from "./PasskeysScreen";

const PASSKEY = {
  id: "passkey-1",
  name: "Work phone",
  createdAt: "2026-03-02T09:00:00Z",
  lastUsedAt: null,
};

function renderPasskeys(initialPasskeys) {
  let passkeys = initialPasskeys;
  return renderScreen(PasskeysScreen, {
    arrange({ api }) {
      api.on("GET /auth/passkeys", () => passkeys);
      api.on("POST /auth/passkeys/register-options", () => ({
        challengeId: "challenge",
        options: {},
      }));
      api.on("POST /auth/passkeys/register", () => {
        passkeys = [PASSKEY];
        return PASSKEY;
      });
      api.on("DELETE /auth/passkeys/passkey-1", () => {
        passkeys = [];
      });
    },
  });
}

const pressAdd = () => fireEvent.press(screen.getByRole("button", { name: "Add a passkey" }));

test("lists a passkey after it is added", async () => {
  await renderPasskeys([]);
  await screen.findByText("No passkeys yet");

  pressAdd();

  expect(await screen.findByText("Work phone")).toBeOnTheScreen();
});

test("registers nothing when the system dialog is cancelled", async () => {
  const { api, services } = await renderPasskeys([]);
  jest.mocked(services.passkeys.createCredential).mockResolvedValue(null);

  pressAdd();

  await waitFor(() => expect(services.passkeys.createCredential).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Add a passkey", busy: false });
  expect(api.requests.map(({ path }) => path)).not.toContain("/auth/passkeys/register");
});

test("explains a failure of the phone's authenticator", async () => {
  const { services } = await renderPasskeys([]);
  jest.mocked(services.passkeys.createCredential).mockRejectedValue(new Error("InvalidStateError"));

  pressAdd();

  expect(await screen.findByText(/The passkey wasn't added/)).toBeOnTheScreen();
});

test("removes a passkey after confirmation", async () => {
  await renderPasskeys([PASSKEY]);

  fireEvent.press(await screen.findByRole("button", { name: "Remove Work phone" }));
  fireEvent.press(await screen.findByRole("button", { name: "Remove" }));

  expect(await screen.findByText("No passkeys yet")).toBeOnTheScreen();
});

test("offers Retry when the list cannot be loaded", async () => {
  await renderScreen(PasskeysScreen, { arrange: ({ api }) => api.setOffline(true) });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
