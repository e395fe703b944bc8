import { create } from "zustand";

import type { LanguagePreference } from "@/lib/i18n/languages";

/** `preference` is null until it has been read from storage. */
export const useLanguageStore = create<{ preference: LanguagePreference | null }>(() => ({
  preference: null,
}));
