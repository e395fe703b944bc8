import { unwrapResponse } from "@/lib/api/client";
import type { SyncContext } from "@/lib/sync/context";

import { readHazards, storeServerHazards } from "./hazard-store";
import type { LocalHazard } from "./types";

/** Reads a hazard from the phone, or fetches and stores it, so that it can be changed offline. */
export async function loadHazard(context: SyncContext, hazardId: string): Promise<LocalHazard> {
  const viewer = context.viewerStore.getState();
  const [localHazard] = await context.database.read((executor) =>
    readHazards(executor, viewer, [hazardId]),
  );
  if (localHazard !== undefined) {
    return localHazard;
  }
  const hazard = await unwrapResponse(
    context.api.client.GET("/hazards/{id}", { params: { path: { id: hazardId } } }),
  );
  const [fetchedHazard] = await context.database.write(async (executor) => {
    await storeServerHazards(executor, viewer, [hazard]);
    return readHazards(executor, viewer, [hazard.id]);
  });
  return fetchedHazard!;
}
