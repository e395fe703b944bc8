import { millisecondsInDay } from "date-fns/constants";

import { listPhotoUploads, PHOTO_BACKOFF, retryPhotoUpload } from "@/lib/photos/upload-queue";

import type { Site } from "../support/site";
import { Device } from "./device";
import { type Fault, FAULTS, FaultyNetwork } from "./faulty-network";
import { checkInvariants, type CheckResult } from "./invariants";
import { Random } from "./random";
import type { Server } from "./server";
import { type ActivityLog, SimulatedUser, type WorkList } from "./simulated-user";
import { Counter } from "./counter";

const CHANGES_PER_SERVER_KILL = 1000;
const CHANGES_PER_EXTENSION = 100;
const MAX_EXTENSION_COUNT = 5;
const CLOCK_OFFSET_DAYS = [-400, -1, 3, 10];
const FINAL_SYNC_ROUND_COUNT = 3;
/** The reviewer is first. One assignee has two phones. */
const DEVICE_PLANS: { userKey: keyof Site["users"]; list: WorkList }[] = [
  { userKey: "ehs", list: "review" },
  { userKey: "admin", list: "review" },
  { userKey: "assignee", list: "tasks" },
  { userKey: "assignee", list: "tasks" },
  { userKey: "secondAssignee", list: "tasks" },
  { userKey: "reporter", list: "mine" },
  { userKey: "secondReporter", list: "mine" },
];

interface Actor {
  device: Device;
  user: SimulatedUser;
  random: Random;
}

/**
 * One seeded run on a plant of its own. The seed fixes each device's random sequence. The devices
 * run concurrently, so their interleaving differs between runs.
 */
export class Simulation {
  readonly activityLog: ActivityLog = {
    expectedChanges: new Counter(),
    submissions: new Counter(),
    resolutions: new Counter(),
  };
  private startedChangeCount = 0;
  private nextServerKillAt: number;

  constructor(
    private readonly server: Server,
    private readonly seed: string,
    private changeCount: number,
    private readonly faults: Counter<Fault>,
  ) {
    this.nextServerKillAt = Math.min(changeCount, CHANGES_PER_SERVER_KILL) / 2;
  }

  async runWithFaults(): Promise<CheckResult> {
    const actors = await this.createActors();
    const runDevices = () => Promise.all(actors.map((actor) => this.runDevice(actor)));
    await runDevices();
    // By chance, a short run can end before it has met every fault.
    for (let index = 0; index < MAX_EXTENSION_COUNT && !this.hasMetEveryFault(); index++) {
      this.changeCount += CHANGES_PER_EXTENSION;
      await runDevices();
    }
    return this.finishRun(actors);
  }

  /** Every phone has a cursor and a report that are newer than the backup, and an unsent report. */
  async runWithRestore(): Promise<CheckResult> {
    const actors = await this.createActors();
    const reportOnEveryDevice = () => Promise.all(actors.map(({ user }) => user.reportHazard()));
    const syncEveryDevice = () => Promise.all(actors.map(({ device }) => this.syncDevice(device)));

    await reportOnEveryDevice();
    await syncEveryDevice();
    this.server.createBackup();
    await reportOnEveryDevice();
    await syncEveryDevice();
    await reportOnEveryDevice();
    await this.server.restoreBackup();
    await syncEveryDevice();
    return this.finishRun(actors);
  }

  private hasMetEveryFault(): boolean {
    return FAULTS.every((fault) => this.faults.getCount(fault) > 0);
  }

  private async createActors(): Promise<Actor[]> {
    const site = await this.server.request<Site>("/dev/sites", undefined, {});
    const actors: Actor[] = [];
    for (const [index, { userKey, list }] of DEVICE_PLANS.entries()) {
      const name = `${index}-${userKey}`;
      const random = new Random(`${this.seed}:${name}`);
      const networkRandom = new Random(`${this.seed}:${name}:network`);
      const network = new FaultyNetwork(networkRandom, this.faults, () =>
        this.killServerIfDue(networkRandom),
      );
      const device = new Device(name, site.users[userKey], network, this.server);
      await device.signIn();
      actors.push({
        device,
        random,
        user: new SimulatedUser(device, list, site, random, this.activityLog),
      });
    }
    return actors;
  }

  private async finishRun(actors: Actor[]): Promise<CheckResult> {
    const devices = actors.map((actor) => actor.device);
    this.nextServerKillAt = Infinity;
    await this.finishSyncing(devices);
    return checkInvariants(this.server, devices, devices[0]!, this.activityLog.expectedChanges);
  }

  private killServerIfDue(random: Random): void {
    if (this.startedChangeCount >= this.nextServerKillAt) {
      this.nextServerKillAt += CHANGES_PER_SERVER_KILL;
      this.faults.add("server kill");
      this.server.scheduleKill(random.drawInteger(5, 60));
    }
  }

  private async runDevice({ device, user, random }: Actor): Promise<void> {
    device.network.hasFaults = true;
    while (this.startedChangeCount < this.changeCount) {
      const isOffline = random.drawBoolean(0.08);
      // Bursts grow with the run: at 10,000 changes an offline period can overflow one push.
      const maxBurstSize = Math.ceil(this.changeCount / (isOffline ? 30 : 200));
      const burstSize = random.drawInteger(1, Math.max(4, maxBurstSize));
      device.network.isOnline = !isOffline;
      if (isOffline) {
        this.faults.add("offline period");
      }
      await this.injectDeviceFaults(device, random);

      // As on a phone, the user works while a sync is in flight.
      let activeSync = device.session.engine.sync();
      for (let step = 0; step < burstSize && this.startedChangeCount < this.changeCount; step++) {
        this.startedChangeCount += 1;
        while (!(await this.runUnlessKilled(device, () => user.makeChange()))) {
          activeSync = device.session.engine.sync();
        }
      }
      await activeSync;
      // Otherwise long bursts outrun the uploads, and no hazard gets the after photo to be closed.
      if (random.drawBoolean(0.5)) {
        await this.runUnlessKilled(device, () => device.session.engine.waitForUploads());
      }
      // The failures of the last fifth stay unresolved, for the check that they are kept.
      if (this.startedChangeCount < this.changeCount * 0.8) {
        await this.runUnlessKilled(device, () => user.resolveFailure());
      }
      await this.server.ready;
    }
  }

  /** Returns false, with the app launched again, when a kill interrupted `action`. */
  private async runUnlessKilled(device: Device, action: () => Promise<void>): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      if (!device.isKilled) {
        throw error;
      }
      this.faults.add("app kill");
      await device.launchApp();
      return false;
    }
  }

  private async injectDeviceFaults(device: Device, random: Random): Promise<void> {
    if (random.drawBoolean(0.08)) {
      this.faults.add("wrong clock");
      device.clockOffsetMs = random.drawItem(CLOCK_OFFSET_DAYS) * millisecondsInDay;
    } else if (random.drawBoolean(0.5)) {
      device.clockOffsetMs = 0;
    }
    if (random.drawBoolean(0.08)) {
      device.statementsUntilKill = random.drawInteger(1, 120);
    }
    if (random.drawBoolean(0.1)) {
      this.faults.add("failed upload");
      // The server may be in the middle of a kill.
      await this.server
        .request("/dev/storage-failures", undefined, { failureCount: 1 })
        .catch(() => undefined);
    }
  }

  /** Ends the faults and syncs every device. Conflicts and refusals stay unresolved. */
  private async finishSyncing(devices: Device[]): Promise<void> {
    await this.server.ready;
    await this.server.request("/dev/storage-failures", undefined, { failureCount: 0 });
    for (const device of devices) {
      Object.assign(device.network, { isOnline: true, hasFaults: false });
      await device.launchApp();
    }
    await Promise.all(devices.map((device) => device.network.waitForDuplicates()));
    for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) {
      // Run now, so that the server's own timer finds nothing to escalate during the checks.
      await this.server.request("/dev/sla-job", undefined, {});
      await Promise.all(devices.map((device) => this.syncDevice(device)));
    }
  }

  private async syncDevice(device: Device): Promise<void> {
    const { session } = device;
    device.clockOffsetMs += PHOTO_BACKOFF.maxDelayMs;
    for (const upload of await session.database.read((executor) => listPhotoUploads(executor))) {
      if (upload.state === "failed") {
        await retryPhotoUpload(session, upload.id);
      }
    }
    await session.engine.sync();
    await session.engine.waitForUploads();
  }
}
