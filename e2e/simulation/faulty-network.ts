import { setTimeout as sleep } from "node:timers/promises";

import type { Random } from "./random";
import type { Counter } from "./counter";

const FAULT_PROBABILITY = 0.12;
const REQUEST_FAULTS = [
  "dropped request",
  "lost response",
  "concurrent duplicate",
  "late duplicate",
  "captive portal",
  "5xx before processing",
  "5xx after processing",
  "expired token",
] as const;

/** Faults that every run must have met, or its result says nothing about them. */
export const FAULTS = [
  ...REQUEST_FAULTS,
  "failed upload",
  "offline period",
  "wrong clock",
  "app kill",
  "server kill",
] as const;

export type Fault = (typeof FAULTS)[number];

function createHtmlResponse(status: number): Response {
  return new Response("<html></html>", { status, headers: { "Content-Type": "text/html" } });
}

/** Sends `request` and ignores the outcome, as when the phone never sees it. */
async function sendUnobserved(request: Request): Promise<void> {
  await fetch(request)
    .then((response) => response.arrayBuffer())
    .catch(() => undefined);
}

/** One device's connection to the server. */
export class FaultyNetwork {
  isOnline = true;
  hasFaults = false;
  private readonly expiredAuthorizations = new Set<string>();
  private readonly duplicates: Promise<void>[] = [];

  constructor(
    private readonly random: Random,
    private readonly faults: Counter<Fault>,
    /** Called as a push leaves, so that a server kill can hit it. */
    private readonly onPush: () => void,
  ) {}

  readonly fetch = async (originalRequest: Request): Promise<Response> => {
    if (!this.isOnline) {
      throw new TypeError("Device is offline");
    }
    const { url, method, signal } = originalRequest;
    const headers = new Headers(originalRequest.headers);
    const body = method === "GET" ? null : await originalRequest.arrayBuffer();
    const authorization = headers.get("Authorization");
    const fault =
      this.hasFaults && this.random.drawBoolean(FAULT_PROBABILITY)
        ? this.random.drawItem(REQUEST_FAULTS)
        : null;
    if (fault !== null) {
      this.faults.add(fault);
    }
    if (authorization !== null && fault === "expired token") {
      this.expiredAuthorizations.add(authorization);
    }
    if (authorization !== null && this.expiredAuthorizations.has(authorization)) {
      // The server answers a broken signature exactly as it answers an expired token.
      headers.set("Authorization", `${authorization}expired`);
    }
    if (url.endsWith("/sync/push")) {
      this.onPush();
    }
    const createRequest = () => new Request(url, { method, headers, body });

    switch (fault) {
      case "dropped request":
        throw new TypeError("Request was dropped");
      case "lost response":
        await sendUnobserved(createRequest());
        throw new TypeError("Response was lost");
      case "captive portal":
        return createHtmlResponse(200);
      case "5xx before processing":
        return createHtmlResponse(503);
      case "5xx after processing":
        await sendUnobserved(createRequest());
        return createHtmlResponse(504);
      case "concurrent duplicate":
        this.duplicates.push(sendUnobserved(createRequest()));
        break;
      case "late duplicate":
        this.duplicates.push(
          sleep(this.random.drawInteger(50, 1000)).then(() => sendUnobserved(createRequest())),
        );
        break;
    }
    return fetch(createRequest(), { signal });
  };

  async waitForDuplicates(): Promise<void> {
    await Promise.all(this.duplicates);
  }
}
