import { createStore, type StoreApi } from "zustand/vanilla";

import type { CurrentUser, Reference } from "@/lib/api/types";

/** The signed-in user and their reference lists, which are null until first fetched. */
export interface Viewer {
  user: CurrentUser;
  reference: Reference | null;
}

export type ViewerStore = StoreApi<Viewer>;

export function createViewerStore(viewer: Viewer): ViewerStore {
  return createStore<Viewer>(() => viewer);
}
