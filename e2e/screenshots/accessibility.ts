import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = 'a[href], button, input, select, textarea, [tabindex="0"]';

/** Lists axe's serious and critical violations. Controls without a name are among them. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include("#root")
    .options({ resultTypes: ["violations"] })
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .analyze();
  return (
    violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))
      // A SelectField's picker is transparent on purpose. The box beneath it shows the value.
      .filter((violation) => !violation.startsWith("color-contrast: <select"))
  );
}

/** Lists the visible controls that have no role or are smaller than MIN_TARGET_SIZE. */
export function listControlViolations(page: Page): Promise<string[]> {
  return page
    .locator("#root")
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => control.checkVisibility())
          .filter((control) => !control.closest('[aria-hidden="true"]'))
          .flatMap((control) => {
            const name = control.getAttribute("aria-label") ?? control.textContent;
            const { width, height } = control.getBoundingClientRect();
            if (control.tagName === "DIV" && !control.hasAttribute("role")) {
              return [`no role: ${name}`];
            }
            const isTooSmall = Math.round(Math.min(width, height)) < minSize;
            return isTooSmall ? [`target of ${width}x${height}: ${name}`] : [];
          }),
      MIN_TARGET_SIZE,
    );
}
