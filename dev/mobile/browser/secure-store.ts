import type { SecureStore } from "@/platform/secure-store";

const KEY_PREFIX = "secure-store:";

/** Not secure: a browser has no keychain. */
export const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
