import { create } from "zustand";

import type { AppLink } from "@/lib/app-links";

/** Holds an opened link until the user is signed in. */
export const useLinkStore = create<{ pendingLink: AppLink | null }>(() => ({ pendingLink: null }));
