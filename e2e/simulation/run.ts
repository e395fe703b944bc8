/** Usage: npm run test:simulation -- [--seeds 1,2] [--changes 300] */
import { parseArgs } from "node:util";

import { type Fault, FAULTS } from "./faulty-network";
import type { CheckResult } from "./invariants";
import { Server } from "./server";
import { Simulation } from "./simulation";
import { Counter } from "./counter";

const MAX_PRINTED_VIOLATIONS = 5;

/** Returns whether every invariant held. */
function printCheckResult(
  title: string,
  { activityLog }: Simulation,
  checkResult: CheckResult,
): boolean {
  const { appliedCount, keptCount, photoCount, violations } = checkResult;
  console.log(
    `${title}: ${appliedCount} changes on the server with ${photoCount} photos, ` +
      `${keptCount} unresolved on their phones`,
  );
  console.log(`  Submitted: ${activityLog.submissions.formatCounts()}`);
  console.log(`  Resolved: ${activityLog.resolutions.formatCounts() || "none"}`);
  for (const [name, descriptions] of Object.entries(violations)) {
    console.log(`  ${descriptions.length} ${name}`);
    descriptions.slice(0, MAX_PRINTED_VIOLATIONS).forEach((text) => console.log(`    ${text}`));
  }
  return Object.values(violations).every((descriptions) => descriptions.length === 0);
}

async function runSimulations(): Promise<boolean> {
  const { values } = parseArgs({
    options: {
      seeds: { type: "string", default: "1" },
      changes: { type: "string", default: "300" },
    },
  });
  const changeCount = Number(values.changes);
  if (!Number.isInteger(changeCount) || changeCount < 1) {
    throw new RangeError(`--changes must be a positive integer, got ${values.changes}`);
  }

  const server = await Server.start();
  const faults = new Counter<Fault>();
  // First, while the database is small.
  const restoration = new Simulation(server, "restore", changeCount, faults);
  let hasPassed = printCheckResult(
    "Restored backup",
    restoration,
    await restoration.runWithRestore(),
  );
  for (const seed of values.seeds.split(",")) {
    const simulation = new Simulation(server, seed, changeCount, faults);
    const checkResult = await simulation.runWithFaults();
    hasPassed = printCheckResult(`Seed ${seed}`, simulation, checkResult) && hasPassed;
  }
  console.log(`Faults: ${faults.formatCounts()}`);
  const absentFaults = FAULTS.filter((fault) => faults.getCount(fault) === 0);
  if (absentFaults.length > 0) {
    console.log(`The run was too short to meet these faults: ${absentFaults.join(", ")}`);
    hasPassed = false;
  }
  await server.stop({ keepsFiles: !hasPassed });
  console.log(hasPassed ? "Passed" : `Failed. The server's log is ${server.logPath}`);
  return hasPassed;
}

runSimulations().then(
  (hasPassed) => process.exit(hasPassed ? 0 : 1),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
