import { execFileSync } from "node:child_process";
import path from "node:path";

import type { Locator } from "@playwright/test";

import { findPython } from "../../dev/scripts/prerequisites";

const SEED_DIRECTORY = path.join(__dirname, "../../dev/backend/cordon_dev/seed");

const RENDER_SCRIPT = `
import sys
from illustrations import render_scene, warehouse
sys.stdout.buffer.write(render_scene(warehouse.draw_fire_exit, is_fixed=sys.argv[1] == "after"))
`;

/** Presses a Gallery button and picks the sample company's picture of a blocked fire exit. */
export async function attachSamplePhoto(
  button: Locator,
  kind: "before" | "after" = "before",
): Promise<void> {
  const buffer = execFileSync(findPython(), ["-c", RENDER_SCRIPT, kind], { cwd: SEED_DIRECTORY });
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}
