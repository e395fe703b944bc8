import type { PushPermission, PushService } from "@/platform/push";

/** Set this localStorage key to "denied" to see the app without the permission. */
const PERMISSION_KEY = "dev:push-permission";
const TOKEN_KEY = "dev:push-token";

/** Dispatch a CustomEvent of this type on `window`, with a push's data as `detail`, to tap it. */
const TAP_EVENT = "dev:push-tap";

async function getPermission(): Promise<PushPermission> {
  return localStorage.getItem(PERMISSION_KEY) === "denied" ? "denied" : "granted";
}

/** Registers a token with the server. The dev server lists the pushes at /dev/pushes. */
export const push: PushService = {
  configureChannels: async () => {},
  getPermission,
  requestPermission: getPermission,

  async getDeviceToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return { token, platform: "android" };
  },

  subscribeToTokenChanges: () => () => {},

  subscribeToTaps(listener) {
    const handleEvent = (event: Event): void => listener((event as CustomEvent).detail);
    window.addEventListener(TAP_EVENT, handleEvent);
    return () => window.removeEventListener(TAP_EVENT, handleEvent);
  },

  setBadgeCount: async () => {},
  unregisterDevice: async () => {},
};
