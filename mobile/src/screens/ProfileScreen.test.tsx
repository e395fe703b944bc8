import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { getSessionManager } from "@/lib/auth/shared-session-manager";
import { buildUser } from "@/testing/factories";
import { submitOfflineReport } from "@/testing/offline-report";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { ProfileScreen } from "./ProfileScreen";

const getSessionStatus = (services) => getSessionManager(services).store.getState().status;

async function pressDialogButton(name) {
  const dialog = await screen.findByTestId("confirm-dialog");
  fireEvent.press(within(dialog).getByRole("button", { name }));
}

test("shows roles in the user's words", async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ roles: ["reporter", "hod"] }) });

  expect(screen.getByText("Head of department")).toBeOnTheScreen();
});

test("lists the user's plant", async () => {
  const { api } = await renderScreen(ProfileScreen);

  expect(await screen.findByText(api.reference.plants[0].name)).toBeOnTheScreen();
});

test("tells a user without a plant whom to ask", async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ plantIds: [] }) });

  expect(await screen.findByText("Ask your EHS team to add you to one.")).toBeOnTheScreen();
});

test("opens Admin for an admin", async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ roles: ["ehs", "admin"] }) });

  fireEvent.press(screen.getByRole("button", { name: /^Admin/ }));

  expect(getCurrentRoute().name).toBe("Admin");
});

test("hides Admin from other roles", async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ roles: ["ehs"] }) });

  expect(screen.queryByRole("button", { name: /^Admin/ })).toBeNull();
});

test("signs out after confirmation", async () => {
  const { services } = await renderScreen(ProfileScreen);

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await pressDialogButton("Sign out");

  await waitFor(() => expect(getSessionStatus(services)).toBe("signedOut"));
});

test("warns about an unsent report before signing out", async () => {
  await renderScreen(ProfileScreen, { arrange: submitOfflineReport });

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText("1 report has not been sent")).toBeOnTheScreen();
});

test("stays signed in when the warning is declined", async () => {
  const { services } = await renderScreen(ProfileScreen, { arrange: submitOfflineReport });

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await pressDialogButton("Stay signed in");

  await waitFor(() => expect(screen.queryByTestId("confirm-dialog")).toBeNull());
  expect(getSessionStatus(services)).toBe("signedIn");
});
