import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { test as base, type BrowserContext, type BrowserContextOptions } from "@playwright/test";

import { findChromium } from "../../dev/scripts/prerequisites";
import { APP_URL } from "./addresses";
import { Device } from "./device";
import { writeQrVideo } from "./images";
import { createSite, type Site } from "./site";

export { expect } from "@playwright/test";

export const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "UTC",
  // A page that Device.restart serves from a route needs the second one to reach localhost.
  permissions: ["camera", "local-network-access"],
};

// The first two load two hidden pages per context, which costs more than starting the app. The
// flag replaces Playwright's own, so the others repeat the part of its list that matters here.
const DISABLED_CHROMIUM_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

interface TestFixtures {
  site: Site;
  /** Launches a fresh install, and signs the user in when one is given. */
  openDevice: (user?: { email: string }, options?: BrowserContextOptions) => Promise<Device>;
  /** Sets the QR code that the camera sees the next time it opens. */
  showQrCode: (text: string) => void;
}

export const test = base.extend<TestFixtures, { cameraVideoPath: string }>({
  cameraVideoPath: [
    async ({}, provide) => {
      const directory = fs.mkdtempSync(path.join(os.tmpdir(), "cordon-camera-"));
      const videoPath = path.join(directory, "camera.y4m");
      writeQrVideo(videoPath, "not a zone code");
      await provide(videoPath);
      fs.rmSync(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: async ({ cameraVideoPath }, provide) => {
    await provide({
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(",")}`,
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-video-capture=${cameraVideoPath}`,
      ],
    });
  },

  showQrCode: async ({ cameraVideoPath }, provide) => {
    await provide((text) => writeQrVideo(cameraVideoPath, text));
  },

  site: async ({}, provide) => {
    await provide(await createSite());
  },

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
      contexts.push(context);
      // Metro's sockets would reload the page whenever a source file is saved.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});
      const device = new Device(await context.newPage());
      device.page.on("pageerror", (error) => console.error(error));
      await device.page.goto(APP_URL);
      if (user) await device.signIn(user);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
