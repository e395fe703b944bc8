import { screen, waitFor } from "@testing-library/react-native";

import type { CurrentUser, Hazard } from "@/lib/api/types";
import { HazardDetailScreen } from "@/screens/HazardDetailScreen";

import type { FakeApi } from "./fake-api";
import type { DeviceOptions, TestDevice } from "./prepare-device";
import { renderScreen } from "./render-screen";

/** Renders Hazard Detail as `user`, and waits until `hazard` is shown. */
export async function renderHazard(
  hazard: Hazard,
  user: CurrentUser,
  options: DeviceOptions = {},
): Promise<TestDevice> {
  const params = { hazardId: hazard.id };
  const device = await renderScreen(HazardDetailScreen, {
    user,
    hazards: [hazard],
    params,
    ...options,
  });
  await screen.findByText(hazard.description);
  return device;
}

export async function waitForPushedChange(api: FakeApi): Promise<FakeApi["pushedChanges"][number]> {
  await waitFor(() => expect(api.pushedChanges).toHaveLength(1));
  return api.pushedChanges[0]!;
}
