import { render, waitFor } from "@testing-library/react-native";

import { App } from "@/App";
import { navigationRef } from "@/navigation/navigation-ref";

import { prepareDevice, type DeviceOptions, type TestDevice } from "./prepare-device";

/** Renders the whole app. `renderScreen` loads far fewer modules. */
export async function renderApp(options: DeviceOptions = {}): Promise<TestDevice> {
  const device = await prepareDevice(options);
  render(<App services={device.services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return device;
}
