import path from "node:path";

import { expect, type Page } from "@playwright/test";

import type { Device } from "../support/device";
import { listAxeViolations, listControlViolations } from "./accessibility";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };
const TALL_PHONE = { width: 430, height: 1800 };

const SETTLE_INTERVAL_MS = 150;
const HIDE_TOASTS = "[data-sonner-toaster] { display: none; }";

/** Waits until no text or image has moved, appeared or disappeared for SETTLE_INTERVAL_MS. */
async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout = "";
  await expect
    .poll(
      async () => {
        const layout = await page.evaluate(async () => {
          await new Promise(requestAnimationFrame);
          await new Promise(requestAnimationFrame);
          const elements = document.querySelectorAll("[dir], img");
          return Array.from(elements, (element) => element.getBoundingClientRect().y).join();
        });
        const isStable = layout === previousLayout;
        previousLayout = layout;
        return isStable;
      },
      { intervals: [SETTLE_INTERVAL_MS] },
    )
    .toBe(true);
}

async function waitForPhotos(page: Page): Promise<void> {
  await expect(page.getByTestId("loading-photo").filter({ visible: true })).toHaveCount(0);
  // Images load lazily, so those on hidden screens or below the fold never complete.
  await page.waitForFunction(() =>
    Array.from(document.images)
      .filter((image) => image.checkVisibility() && image.getBoundingClientRect().y < innerHeight)
      .every((image) => image.complete),
  );
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitForStableLayout(page);
  await waitForPhotos(page);
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), style: HIDE_TOASTS });
}

/** Changes the phone's language, which the app follows unless one is chosen in Profile. */
async function setSystemLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((code) => {
    Object.defineProperty(navigator, "languages", { value: [code], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
  }, language);
  await expect(page.locator("html")).toHaveAttribute("lang", language.slice(0, 2));
}

/** Saves screenshots/<name>.png. A violation fails the test without stopping later captures. */
export async function captureScreen({ page }: Device, name: string): Promise<void> {
  await saveScreenshot(page, name);
  const violations = [...(await listAxeViolations(page)), ...(await listControlViolations(page))];
  expect.soft(violations, `Accessibility of ${name}`).toEqual([]);
}

/** Captures at the widest phone's width and twice its height, to show a long screen whole. */
export async function captureTallScreen(device: Device, name: string): Promise<void> {
  await device.page.setViewportSize(TALL_PHONE);
  await captureScreen(device, `${name}.tall`);
  await device.page.setViewportSize(PHONE);
  await waitForStableLayout(device.page);
}

/** Captures a filled state on a phone, a small phone and a tablet, and in Spanish and Hindi. */
export async function captureScreenVariants(device: Device, name: string): Promise<void> {
  const { page } = device;
  await captureScreen(device, name);
  await page.setViewportSize(TABLET);
  await saveScreenshot(page, `${name}.tablet`);
  await page.setViewportSize(SMALL_PHONE);
  await captureScreen(device, `${name}.320`);
  // Spanish has the longest words, so it gets the narrowest screen.
  await setSystemLanguage(page, "es-ES");
  await saveScreenshot(page, `${name}.es`);
  await page.setViewportSize(PHONE);
  await setSystemLanguage(page, "hi-IN");
  await saveScreenshot(page, `${name}.hi`);
  await setSystemLanguage(page, "en-GB");
  await waitForStableLayout(page);
}
