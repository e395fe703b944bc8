import { buildReference } from "@/testing/factories";
import { createSignedInPhone } from "@/testing/test-phone";

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ZONE_COUNT = 20_000;

test("reference lists over Android's value limit survive an offline restart", async () => {
  const zone = buildReference().zones[0]!;
  const zones = Array.from({ length: ZONE_COUNT }, (_, index) => ({
    ...zone,
    id: `zone-${index}`,
  }));
  const phone = await createSignedInPhone({ reference: buildReference({ zones }) });
  const { keyValueStore } = phone.services;
  const { getItem } = keyValueStore;
  keyValueStore.getItem = async (key) => {
    const value = await getItem(key);
    if (Buffer.byteLength(value ?? "") > ANDROID_MAX_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  };
  phone.api.setOffline(true);

  await phone.restartApp();

  expect(phone.session.viewerStore.getState().reference?.zones.length).toBe(ZONE_COUNT);
});
