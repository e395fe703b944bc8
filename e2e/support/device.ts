import { expect, type Locator, type Page } from "@playwright/test";

import { APP_URL } from "./addresses";
import { getSignInCode } from "./api";
import { createPhoto } from "./images";

/** One phone: a browser context with its own storage and network state. */
export class Device {
  constructor(readonly page: Page) {}

  async signIn({ email }: { email: string }): Promise<void> {
    await this.page.getByRole("textbox", { name: "Email" }).fill(email);
    await this.page.getByRole("button", { name: "Email me a code" }).click();
    const codeField = this.page.getByRole("textbox", { name: "Code" });
    await expect(codeField).toBeAttached();
    await codeField.fill(await getSignInCode(email));
    await expect(this.getTab("My Items")).toBeVisible();
  }

  getTab(name: string): Locator {
    return this.page.getByTestId(`tab-${name.toLowerCase().replace(" ", "-")}`);
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Kills and relaunches the app. A phone has its code installed, so this also works offline. */
  async restart(): Promise<void> {
    await this.page.context().route(`${APP_URL}/**`, async (route) => {
      await route.fulfill({ response: await route.fetch() });
    });
    await this.page.goto(APP_URL);
  }

  /** Gives the phone a screen lock that can create and use passkeys. */
  async addAuthenticator(): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("WebAuthn.enable");
    await session.send("WebAuthn.addVirtualAuthenticator", {
      options: {
        protocol: "ctap2",
        transport: "internal",
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }

  /** Presses a Camera or Gallery button and picks photoCount generated pictures. */
  async attachPhotos(button: Locator, photoCount = 1): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    const files = Array.from({ length: photoCount }, async (_, index) => ({
      name: `photo-${index}.png`,
      mimeType: "image/png",
      buffer: await createPhoto(`photo ${index}`),
    }));
    await chooser.setFiles(await Promise.all(files));
  }
}
