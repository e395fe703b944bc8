// Arranges hazards through the API, as other people's phones would.
import { randomUUID } from "node:crypto";

import type { components } from "../../mobile/src/lib/api/generated/schema";
import { requestApi, type SiteUser } from "./api";
import { createPhoto } from "./images";
import type { Site } from "./site";

export type Hazard = components["schemas"]["Hazard"];

interface ReportOptions extends Partial<
  Pick<Hazard, "zoneId" | "category" | "risk" | "description" | "confidential">
> {
  reporter?: SiteUser;
  reportedAt?: Date;
}

export function getHazard(user: SiteUser, hazardId: string): Promise<Hazard> {
  return requestApi<Hazard>(`/hazards/${hazardId}`, { user });
}

export async function listHazards(user: SiteUser): Promise<Hazard[]> {
  return (await requestApi<{ hazards: Hazard[] }>("/hazards", { user })).hazards;
}

export async function pushChange(
  user: SiteUser,
  hazard: Pick<Hazard, "id" | "version">,
  type: string,
  payload: object = {},
  occurredAt = new Date(),
): Promise<Hazard> {
  const { id: hazardId, version } = hazard;
  const change = { id: randomUUID(), type, hazardId, version, occurredAt, payload };
  const { results } = await requestApi<{ results: [{ hazard: Hazard }] }>("/sync/push", {
    user,
    body: { changes: [change] },
  });
  return results[0].hazard;
}

async function uploadPhoto(user: SiteUser, hazardId: string, id: string, kind: string) {
  const body = new FormData();
  body.set("id", id);
  body.set("hazardId", hazardId);
  body.set("kind", kind);
  body.set("file", new Blob([new Uint8Array(await createPhoto(id))]), "photo.png");
  await requestApi("/photos", { user, body });
}

export async function reportHazard(site: Site, options: ReportOptions = {}): Promise<Hazard> {
  const { reporter = site.users.reporter, reportedAt, ...fields } = options;
  const photoId = randomUUID();
  const payload = {
    zoneId: site.zones[0].id,
    category: "Safety",
    risk: "Medium",
    description: "Pallets are blocking the fire exit",
    photoIds: [photoId],
    ...fields,
  };
  const newHazard = { id: randomUUID(), version: 0 };
  const hazard = await pushChange(reporter, newHazard, "create_hazard", payload, reportedAt);
  await uploadPhoto(reporter, hazard.id, photoId, "hazard");
  return hazard;
}

export async function createAssignedHazard(site: Site, options?: ReportOptions): Promise<Hazard> {
  const hazard = await reportHazard(site, options);
  return pushChange(site.users.ehs, hazard, "review_hazard", {
    category: hazard.category,
    risk: hazard.risk,
    assigneeId: site.users.assignee.id,
  });
}

export async function createAcknowledgedHazard(site: Site, options?: ReportOptions) {
  const hazard = await createAssignedHazard(site, options);
  return pushChange(site.users.assignee, hazard, "acknowledge_hazard");
}

interface FixOptions extends ReportOptions {
  controlType?: string;
  uploadsAfterPhoto?: boolean;
}

export async function createSubmittedHazard(site: Site, options: FixOptions = {}): Promise<Hazard> {
  const { controlType, uploadsAfterPhoto = true, ...reportOptions } = options;
  const { assignee } = site.users;
  const acknowledgedHazard = await createAcknowledgedHazard(site, reportOptions);
  const photoId = randomUUID();
  const hazard = await pushChange(assignee, acknowledgedHazard, "add_action", {
    actionId: randomUUID(),
    description: "Moved the pallets and painted a keep-clear box",
    beforePhotoIds: [],
    afterPhotoIds: [photoId],
    completedOn: new Date().toISOString().slice(0, 10),
    controlType,
  });
  if (uploadsAfterPhoto) await uploadPhoto(assignee, hazard.id, photoId, "after");
  return pushChange(assignee, hazard, "submit_for_validation");
}

export async function createClosedHazard(site: Site, options?: FixOptions): Promise<Hazard> {
  return pushChange(site.users.ehs, await createSubmittedHazard(site, options), "close_hazard");
}
