import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { Linking } from "react-native";

import { getSessionManager } from "@/lib/auth/shared-session-manager";
import { writeDraft } from "@/lib/database/drafts";
import { writeOpenPickerKey } from "@/lib/photos/open-picker";
import { EMPTY_REPORT, getReportDraftKey } from "@/lib/report/report-draft";
import { getActionDraftKey, getEmptyActionValues } from "@/lib/resolving/action-form";
import { buildAssignedHazard, buildAssignee, buildHazard } from "@/testing/factories";
import { createErrorResponse } from "@/testing/fake-api";
import { getSession } from "@/testing/get-session";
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

test("the My Items tab counts the tasks that are waiting", async () => {
  await renderApp({ user: buildAssignee(), hazards: [buildAssignedHazard()] });

  expect(await screen.findByLabelText("My Items, 1 waiting")).toBeOnTheScreen();
});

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

describe("after Android killed the app behind the camera", () => {
  async function arrangeInterruptedForm({ services }, { draftKey, recoveryKey, ...draft }) {
    await getSession(services).database.write((executor) =>
      writeDraft(executor, draftKey, { ...draft, isOpen: true }),
    );
    await writeOpenPickerKey(services.keyValueStore, recoveryKey);
    services.imagePicker.getPendingUris.mockResolvedValueOnce(["file:///cache/camera.jpg"]);
  }

  test("the action form reopens with the photo", async () => {
    const hazard = buildAssignedHazard({ status: "Acknowledged" });
    const form = {
      draftKey: getActionDraftKey(hazard.id),
      recoveryKey: `${hazard.id}:after`,
      hazardId: hazard.id,
      values: getEmptyActionValues("2026-01-12"),
    };

    await renderApp({
      user: buildAssignee(),
      hazards: [hazard],
      arrange: (device) => arrangeInterruptedForm(device, form),
    });

    expect(await screen.findByRole("button", { name: "Mark up photo 1" })).toBeOnTheScreen();
  });

  test("the report reopens although the launch link is delivered again", async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("cordon://z/zone-token");
    const form = {
      draftKey: getReportDraftKey("hazard-1"),
      recoveryKey: "hazard-1",
      hazardId: "hazard-1",
      values: EMPTY_REPORT,
    };

    await renderApp({ arrange: (device) => arrangeInterruptedForm(device, form) });

    expect(await screen.findByRole("button", { name: "Mark up photo 1" })).toBeOnTheScreen();
  });
});
