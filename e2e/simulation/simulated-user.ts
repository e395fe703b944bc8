import { randomUUID } from "node:crypto";

import type { HazardStatus } from "@/lib/api/types";
import { type Change, type ChangeType, getChangeText } from "@/lib/hazards/changes";
import { getAvailableCommands } from "@/lib/hazards/commands";
import { readHazards } from "@/lib/hazards/hazard-store";
import { listHazards } from "@/lib/hazards/list-queries";
import type { HazardListFilter, HazardListName, LocalHazard } from "@/lib/hazards/types";
import { CATEGORIES, isVersioned, RISKS } from "@/lib/hazards/workflow";
import { attachPhoto } from "@/lib/photos/photo-files";
import { getResolutions } from "@/lib/sync/resolutions";
import { listOutboxGroups, resolveChange } from "@/lib/sync/resolve-change";
import { submitChange } from "@/lib/sync/submit-change";

import type { Site } from "../support/site";
import { getChangeKey } from "./change-keys";
import type { Device } from "./device";
import type { Random } from "./random";
import type { Counter } from "./counter";

/** Everyone works at the top of their list, so that devices meet on the same hazards. */
const CANDIDATE_COUNT = 12;
const STATUS_CHOICES: Record<WorkList, HazardStatus[][]> = {
  mine: [[]],
  tasks: [[], ["Assigned", "Returned"], ["Acknowledged", "Returned"], ["Acknowledged"]],
  review: [[], ["Reported"], ["PendingValidation"]],
};
const IMAGE_PICKER = { encodeJpeg: async (uri: string) => ({ uri, width: 256, height: 256 }) };

export type WorkList = Exclude<HazardListName, "escalations">;

/** What the users did, recorded outside the app. */
export interface ActivityLog {
  /** The changes that were saved and not discarded, by change key. */
  expectedChanges: Counter;
  submissions: Counter<ChangeType>;
  resolutions: Counter;
}

/** Makes the changes that the screens offer, through the functions that the screens call. */
export class SimulatedUser {
  constructor(
    private readonly device: Device,
    private readonly list: WorkList,
    private readonly site: Site,
    private readonly random: Random,
    private readonly activityLog: ActivityLog,
  ) {}

  async makeChange(): Promise<void> {
    const isReporting = this.random.drawBoolean(this.list === "mine" ? 0.5 : 0.02);
    let hazard: LocalHazard | undefined;
    for (let attempt = 0; !isReporting && !hazard && attempt < 4; attempt++) {
      hazard = await this.pickHazard();
    }
    await (hazard ? this.submit(this.pickChangeType(hazard), hazard.id) : this.reportHazard());
  }

  reportHazard(): Promise<void> {
    return this.submit("create_hazard", randomUUID());
  }

  private async submit(type: ChangeType, hazardId: string): Promise<void> {
    const submission = { hazardId, ...(await this.buildChange(type)) };
    await submitChange(this.device.session, submission);
    this.activityLog.expectedChanges.add(getChangeKey(submission, this.device.user.id));
    this.activityLog.submissions.add(submission.type);
  }

  /** Resolves one conflict or refusal, if there is one. */
  async resolveFailure(): Promise<void> {
    const { session, user } = this.device;
    const currentUser = session.viewerStore.getState().user;
    const choices = (await listOutboxGroups(session)).flatMap(({ hazard, entries }) =>
      entries.flatMap((entry) =>
        getResolutions(entry, hazard, currentUser).map((resolution) => ({
          entry,
          entries,
          resolution,
        })),
      ),
    );
    if (choices.length === 0) {
      return;
    }
    const { entry, entries, resolution } = this.random.drawItem(choices);
    await resolveChange(session, entry.id, resolution);

    const { expectedChanges, resolutions } = this.activityLog;
    resolutions.add(resolution);
    if (resolution === "discard" || resolution === "post_as_comment") {
      const removedEntries = entry.type === "create_hazard" ? entries : [entry];
      removedEntries.forEach((removed) => expectedChanges.add(getChangeKey(removed, user.id), -1));
    }
    if (resolution === "post_as_comment") {
      const comment = { type: "add_comment", payload: { text: getChangeText(entry) } } as const;
      expectedChanges.add(getChangeKey({ ...comment, hazardId: entry.hazardId }, user.id));
    }
  }

  private pickHazard(): Promise<LocalHazard | undefined> {
    const { database, viewerStore } = this.device.session;
    const viewer = viewerStore.getState();
    return database.read(async (executor) => {
      const status = this.random.drawItem(STATUS_CHOICES[this.list]);
      // A reviewer also reassigns work, which is in none of their lists.
      const isReassigning = this.list === "review" && this.random.drawBoolean(0.1);
      const filter: HazardListFilter = isReassigning
        ? { status: ["Assigned", "Acknowledged"] }
        : { list: this.list, status };
      const items = await listHazards(executor, viewer.user, filter);
      const hazardIds = items
        .filter((item) => item.syncState === "synced" || item.syncState === "pending")
        .slice(0, CANDIDATE_COUNT)
        .map((item) => item.id);
      const pickedIds = hazardIds.length > 0 ? [this.random.drawItem(hazardIds)] : [];
      return (await readHazards(executor, viewer, pickedIds))[0];
    });
  }

  private pickChangeType(hazard: LocalHazard): ChangeType {
    const types = getAvailableCommands(hazard, this.device.session.viewerStore.getState().user)
      .filter((command) => command.blockedReason === null)
      .map((command) => command.type);
    // Mostly the steps that move a hazard towards Closed.
    const weightedTypes = types.flatMap((type) =>
      isVersioned(type) && type !== "reject_hazard" ? Array<ChangeType>(6).fill(type) : [type],
    );
    return this.random.drawItem(weightedTypes);
  }

  private async attachPhotos(count: number): Promise<string[]> {
    const photoIds: string[] = [];
    while (photoIds.length < count) {
      photoIds.push(await attachPhoto(this.device.session, IMAGE_PICKER, "file:///camera.jpg"));
    }
    return photoIds;
  }

  private async buildChange(type: ChangeType): Promise<Change> {
    const { random, site } = this;
    const text = `Señal खतरा 🚧 ${randomUUID()}`;
    const category = random.drawItem(CATEGORIES);
    const risk = random.drawItem(RISKS);
    const assigneeId = random.drawItem([site.users.assignee, site.users.secondAssignee]).id;
    switch (type) {
      case "create_hazard": {
        const zoneId = random.drawItem(site.zones).id;
        const photoIds = await this.attachPhotos(random.drawInteger(1, 2));
        return { type, payload: { zoneId, category, risk, description: text, photoIds } };
      }
      case "review_hazard":
        return { type, payload: { category, risk, riskNote: text, assigneeId } };
      case "assign_hazard":
        return { type, payload: { assigneeId, note: text } };
      case "add_action":
        return {
          type,
          payload: {
            actionId: randomUUID(),
            description: text,
            beforePhotoIds: await this.attachPhotos(random.drawInteger(0, 1)),
            afterPhotoIds: await this.attachPhotos(1),
            completedOn: new Date().toISOString().slice(0, 10),
          },
        };
      case "add_comment":
        return { type, payload: { text } };
      case "acknowledge_hazard":
      case "submit_for_validation":
      case "confirm_hazard":
        return { type, payload: {} };
      default:
        return { type, payload: { note: text } };
    }
  }
}
