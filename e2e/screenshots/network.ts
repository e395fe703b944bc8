// Puts API requests into the states that loading and error screens need.
import type { Route } from "@playwright/test";

import { API_URL } from "../support/addresses";
import type { Device } from "../support/device";

type RestoreRequests = () => Promise<void>;

/** Leaves requests whose path starts with pathPrefix unanswered until the result is called. */
export async function holdRequests({ page }: Device, pathPrefix: string): Promise<RestoreRequests> {
  let release = () => {};
  const isReleased = new Promise<void>((resolve) => (release = resolve));
  await page.route(matchApiPath(pathPrefix), async (route) => {
    await isReleased;
    await route.fallback();
  });
  return async () => release();
}

/** Answers requests whose path starts with pathPrefix with 500 until the result is called. */
export async function failRequests({ page }: Device, pathPrefix: string): Promise<RestoreRequests> {
  const matchesUrl = matchApiPath(pathPrefix);
  const respondWithError = (route: Route) =>
    route.fulfill({ status: 500, json: { error: { code: "server_error", message: "Failed" } } });
  await page.route(matchesUrl, respondWithError);
  return () => page.unroute(matchesUrl, respondWithError);
}

function matchApiPath(pathPrefix: string): (url: URL) => boolean {
  return (url) => url.href.startsWith(API_URL + pathPrefix);
}
