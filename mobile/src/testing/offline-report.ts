import { submitChange } from "@/lib/sync/submit-change";

import { buildReportPayload } from "./factories";
import { getSession } from "./get-session";
import type { TestDevice } from "./prepare-device";

/** Takes the signed-in device offline and leaves one report in its outbox. */
export async function submitOfflineReport({ api, services }: TestDevice): Promise<void> {
  api.setOffline(true);
  const session = getSession(services);
  await submitChange(session, {
    hazardId: "offline-hazard",
    type: "create_hazard",
    payload: buildReportPayload(),
  });
}
