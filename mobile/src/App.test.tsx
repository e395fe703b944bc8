import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { Linking } from "react-native";

import { getSessionManager } from "@/lib/auth/shared-session-manager";
import { buildHazard } from "@/testing/factories";
import { createErrorResponse } from "@/testing/fake-api";
import { submitOfflineReport } from "@/testing/offline-report";
import { renderApp } from "@/testing/render-app";
import { getCurrentRoute } from "@/testing/render-screen";

const setDeviceLanguage = (languageCode) =>
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);

const getSentLanguages = (api) =>
  api.requests
    .filter(({ method, path }) => method === "PATCH" && path === "/me")
    .map(({ body }) => body.language);

function arrangePreferenceRoute({ api }) {
  api.on("PATCH /me", ({ body }) => (api.user = { ...api.user, ...body }));
}

beforeEach(() => setDeviceLanguage("en"));

test("opens a link that arrived while signed out after sign-in", async () => {
  const hazard = buildHazard();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`cordon://h/${hazard.id}`);
  await renderApp({ signedIn: false, hazards: [hazard] });

  fireEvent.changeText(screen.getByLabelText("Email"), "ana@cordon.test");
  fireEvent.press(screen.getByRole("button", { name: "Email me a code" }));
  fireEvent.changeText(await screen.findByLabelText("Code"), "123456");

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "HazardDetail", params: { hazardId: hazard.id } }),
  );
});

test("tells a deactivated user about the report that was not sent", async () => {
  await renderApp({
    async arrange(device) {
      await submitOfflineReport(device);
      device.api.on("POST /sync/push", () => createErrorResponse(403, "not_authorized"));
      device.api.on("GET /sync/pull", () => createErrorResponse(403, "not_authorized"));
      device.api.setOffline(false);
    },
  });

  expect(await screen.findByText(/1 report was not sent/)).toBeOnTheScreen();
});

test("uses the phone's language", async () => {
  setDeviceLanguage("es");

  await renderApp({ signedIn: false });

  expect(await screen.findByRole("button", { name: "Enviarme un código" })).toBeOnTheScreen();
});

test("sends the language chosen in Profile to the server", async () => {
  const { api } = await renderApp({ arrange: arrangePreferenceRoute });

  fireEvent.press(screen.getByTestId("tab-profile"));
  fireEvent.press(await screen.findByRole("button", { name: /^Language/ }));
  fireEvent.press(await screen.findByRole("radio", { name: "हिन्दी" }));

  await waitFor(() => expect(getSentLanguages(api)).toEqual(["hi"]));
});

test("gives the crash reporter the user's id", async () => {
  const { api, services } = await renderApp();

  expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(api.user.id);
});

test("stops the phone's pushes after a sign-out without a connection", async () => {
  const { api, services } = await renderApp();
  api.setOffline(true);

  await act(() => getSessionManager(services).signOut());

  expect(services.push.unregisterDevice).toHaveBeenCalledTimes(1);
});
