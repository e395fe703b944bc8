import { isDeepStrictEqual } from "node:util";

import type { Hazard } from "@/lib/api/types";
import { hazards } from "@/lib/database/schema";
import { applyPendingChanges } from "@/lib/hazards/apply-changes";
import { toHazardListItem } from "@/lib/hazards/list-item";
import { listHazards } from "@/lib/hazards/list-queries";
import type { OutboxEntry } from "@/lib/hazards/types";
import { groupByHazard, readOutbox } from "@/lib/sync/outbox";

import { getChangeKey, listAppliedChangeKeys } from "./change-keys";
import type { Device } from "./device";
import type { Server } from "./server";
import { Counter } from "./counter";

export interface CheckResult {
  appliedCount: number;
  keptCount: number;
  photoCount: number;
  /** Each list is empty when its invariant holds. */
  violations: Record<string, string[]>;
}

async function fetchVisibleHazards(device: Device, server: Server): Promise<Hazard[]> {
  const accessToken = await device.session.api.getVerifiedAccessToken();
  const visibleHazards: Hazard[] = [];
  let cursor: string | null = "";
  while (cursor !== null) {
    const query = new URLSearchParams({ limit: "200", ...(cursor ? { cursor } : {}) });
    const page: { hazards: Hazard[]; nextCursor: string | null } = await server.request(
      `/hazards?${query}`,
      accessToken,
    );
    visibleHazards.push(...page.hazards);
    cursor = page.nextCursor;
  }
  return visibleHazards;
}

function readEntries(device: Device): Promise<OutboxEntry[]> {
  return device.session.database.read((executor) => readOutbox(executor));
}

function listDifferingIds(expected: { id: string }[], actual: { id: string }[]): string[] {
  const expectedById = new Map(expected.map((value) => [value.id, value]));
  const actualById = new Map(actual.map((value) => [value.id, value]));
  return [...new Set([...expectedById.keys(), ...actualById.keys()])].filter(
    (id) => !isDeepStrictEqual(expectedById.get(id), actualById.get(id)),
  );
}

/** Compares the stored hazards with GET /hazards, and the list rows with the stored hazards. */
async function listMismatches(device: Device, server: Server): Promise<string[]> {
  const { database, viewerStore } = device.session;
  const viewer = viewerStore.getState();
  const rows = await database.read((executor) => executor.select().from(hazards));
  const items = await database.read((executor) =>
    listHazards(executor, viewer.user, { limit: rows.length + 1 }),
  );
  const entriesByHazard = groupByHazard(await readEntries(device));
  // earlierFixes describes other hazards, so it changes without a new revision.
  const omitEarlierFixes = (hazard: { id: string }) => ({ ...hazard, earlierFixes: null });
  const differingIds = [
    ...listDifferingIds(
      (await fetchVisibleHazards(device, server)).map(omitEarlierFixes),
      rows.filter((row) => row.revision !== null).map((row) => omitEarlierFixes(row.data)),
    ),
    ...listDifferingIds(
      rows.map(({ id, data }) =>
        toHazardListItem(applyPendingChanges(data, entriesByHazard.get(id) ?? [], viewer)),
      ),
      items,
    ),
  ];
  return differingIds.map((id) => `device ${device.name}, hazard ${id}`);
}

async function listMissingPhotoIds(reviewer: Device, photoIds: string[]): Promise<string[]> {
  const missingIds: string[] = [];
  for (const id of photoIds) {
    const { data } = await reviewer.session.api.client.GET("/photos/{id}", {
      params: { path: { id } },
      parseAs: "arrayBuffer",
    });
    if (!data?.byteLength) {
      missingIds.push(id);
    }
  }
  return missingIds;
}

/** `reviewer` must be able to see every hazard. */
export async function checkInvariants(
  server: Server,
  devices: Device[],
  reviewer: Device,
  expectedChanges: Counter,
): Promise<CheckResult> {
  const serverHazards = await fetchVisibleHazards(reviewer, server);
  const appliedKeys = serverHazards.flatMap(listAppliedChangeKeys);
  const keptKeys: string[] = [];
  const pendingKeys: string[] = [];
  const mismatches: string[] = [];
  for (const device of devices) {
    for (const entry of await readEntries(device)) {
      const key = getChangeKey(entry, device.user.id);
      keptKeys.push(key);
      if (entry.state === "pending") {
        pendingKeys.push(key);
      }
    }
    mismatches.push(...(await listMismatches(device, server)));
  }

  // A saved change is on the server or on its phone: never both, and never neither.
  const foundChanges = new Counter();
  [...appliedKeys, ...keptKeys].forEach((key) => foundChanges.add(key));
  const photoIds = serverHazards.flatMap(({ photoIds: hazardPhotoIds, actions }) => [
    ...hazardPhotoIds,
    ...actions.flatMap((action) => [...action.beforePhotoIds, ...action.afterPhotoIds]),
  ]);
  return {
    appliedCount: appliedKeys.length,
    keptCount: keptKeys.length,
    photoCount: photoIds.length,
    violations: {
      lost: expectedChanges.listSurplusKeys(foundChanges),
      duplicated: foundChanges.listSurplusKeys(expectedChanges),
      "never sent": pendingKeys,
      "photos missing": await listMissingPhotoIds(reviewer, photoIds),
      "hazards in disagreement": mismatches,
    },
  };
}
