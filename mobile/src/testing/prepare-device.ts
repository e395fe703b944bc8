import type { PlatformServices } from "@/platform/services";

import { createTestServices } from "./create-test-services";
import { createFakeApi, type FakeApi } from "./fake-api";
import { seedSession } from "./seed-session";

export interface TestDevice {
  api: FakeApi;
  services: PlatformServices;
}

export type DeviceOptions = NonNullable<Parameters<typeof createFakeApi>[0]> & {
  /** Replaces the API that would be built from `user`, `reference`, `hazards` and `summaries`. */
  api?: FakeApi;
  /** Defaults to true. A signed-in device has synced once. */
  signedIn?: boolean;
  /** Runs after that sync and before the first render. */
  arrange?: (device: TestDevice) => unknown;
};

export async function prepareDevice({
  signedIn = true,
  arrange,
  ...options
}: DeviceOptions): Promise<TestDevice> {
  const api = options.api ?? createFakeApi(options);
  const services = createTestServices(api);
  if (signedIn) {
    await seedSession(services, api);
  }
  await arrange?.({ api, services });
  return { api, services };
}
