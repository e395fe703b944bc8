import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { LabeledButton } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import type { FakeApi } from "@/testing/fake-api";
import type { TestDevice } from "@/testing/prepare-device";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { AlertsProvider } from "./AlertsProvider";

function TestScreen() {
  const { status, signOut } = useAuth();
  if (status !== "signedIn") return null;
  return (
    <>
      <AlertsProvider />
      <LabeledButton label="Sign out" onPress={() => void signOut()} />
    </>
  );
}

function renderProvider(arrange?: (device: TestDevice) => void) {
  return renderScreen(TestScreen, {
    arrange: (device) => {
      for (const path of ["/devices", "/devices/unregister", "/notifications/read"]) {
        device.api.on(`POST ${path}`, () => undefined);
      }
      arrange?.(device);
    },
  });
}

function renderAfterLaunchTap(data: Record<string, unknown>) {
  return renderProvider(({ services }) => {
    jest.mocked(services.push.subscribeToTaps).mockImplementationOnce((listener) => {
      listener(data);
      return () => {};
    });
  });
}

async function expectRequest(api: FakeApi, path: string, body: object): Promise<void> {
  await waitFor(() => expect(api.requests).toContainEqual(expect.objectContaining({ path, body })));
}

it("registers the token once the user grants the permission", async () => {
  const { api } = await renderProvider(({ services }) => {
    jest.mocked(services.push.getPermission).mockResolvedValue("undetermined");
  });

  await expectRequest(api, "/devices", { token: "device-token", platform: "android" });
});

it("registers a token that the system replaced", async () => {
  const { api, services } = await renderProvider();
  await expectRequest(api, "/devices", { token: "device-token", platform: "android" });

  jest
    .mocked(services.push.subscribeToTokenChanges)
    .mock.lastCall?.[0]({ token: "new-token", platform: "android" });

  await expectRequest(api, "/devices", { token: "new-token", platform: "android" });
});

it("unregisters the token at sign-out", async () => {
  const { api } = await renderProvider();
  await expectRequest(api, "/devices", { token: "device-token", platform: "android" });

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  await expectRequest(api, "/devices/unregister", { token: "device-token" });
});

it("creates a separate urgent channel for High risk", async () => {
  const { services } = await renderProvider();

  expect(services.push.configureChannels).toHaveBeenCalledWith(
    expect.arrayContaining([{ id: "high-risk", name: "High risk", isUrgent: true }]),
  );
});

it("opens the hazard of the tap that launched the app", async () => {
  await renderAfterLaunchTap({ notificationId: "7", hazardId: "hazard-7" });

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "HazardDetail", params: { hazardId: "hazard-7" } }),
  );
});

it("marks a tapped notification as read", async () => {
  const { api } = await renderAfterLaunchTap({ notificationId: "7", hazardId: "hazard-7" });

  await expectRequest(api, "/notifications/read", { ids: ["7"] });
});

it("opens the Notifications tab for a tap with no hazard", async () => {
  await renderAfterLaunchTap({ notificationId: "7", hazardId: null });

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "Tabs", params: { screen: "Notifications" } }),
  );
});
