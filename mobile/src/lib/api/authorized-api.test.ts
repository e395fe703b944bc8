import { createErrorResponse } from "@/testing/fake-api";
import { createSignedInPhone } from "@/testing/test-phone";

import { unwrapResponse } from "./client";

/** Makes `route` refuse the phone's current access token. */
async function expireAccessToken(phone, route) {
  const { accessToken } = await phone.session.tokenStore.readTokens();
  const handler = phone.api.on(route, (request) =>
    request.headers.get("Authorization") === `Bearer ${accessToken}`
      ? createErrorResponse(401, "invalid_token")
      : handler(request),
  );
}

const listRefreshRequests = (api) => api.requests.filter(({ path }) => path === "/auth/refresh");

test("a request is repeated with its body after a token refresh", async () => {
  const phone = await createSignedInPhone();
  await phone.reportHazard();
  await expireAccessToken(phone, "POST /sync/push");

  await phone.sync();

  expect(phone.api.pushedChanges).toHaveLength(1);
});

test("parallel requests share one refresh", async () => {
  const phone = await createSignedInPhone();
  await expireAccessToken(phone, "GET /me");

  await Promise.all([1, 2, 3].map(() => unwrapResponse(phone.session.api.client.GET("/me"))));

  expect(listRefreshRequests(phone.api)).toHaveLength(1);
});

test("the same refresh token is used again after a lost response", async () => {
  const phone = await createSignedInPhone();
  await expireAccessToken(phone, "GET /sync/pull");
  const refresh = phone.api.on("POST /auth/refresh", () => Promise.reject(new TypeError("Reset")));
  await phone.sync();
  phone.api.on("POST /auth/refresh", refresh);

  await phone.sync();

  const [firstRequest, secondRequest] = listRefreshRequests(phone.api);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test.each([
  ["a server error", () => createErrorResponse(500, "server_error")],
  ["a captive portal's 401", () => new Response("<html></html>", { status: 401 })],
])("a refresh that ends in %s is not a sign-out", async (_name, respond) => {
  const phone = await createSignedInPhone();
  await expireAccessToken(phone, "GET /sync/pull");
  phone.api.on("POST /auth/refresh", respond);

  await phone.sync();

  expect(phone.manager.store.getState().status).toBe("signedIn");
});

test("a refused refresh token ends the session", async () => {
  const phone = await createSignedInPhone();
  await expireAccessToken(phone, "GET /sync/pull");
  phone.api.on("POST /auth/refresh", () => createErrorResponse(401, "invalid_token"));

  await phone.sync();

  expect(phone.manager.store.getState().signOutReason).toMatchObject({ code: "session_expired" });
});

test("a refusal by role is not a sign-out", async () => {
  const phone = await createSignedInPhone();
  phone.api.on("GET /sync/pull", () => createErrorResponse(403, "forbidden"));

  await phone.sync();

  expect(phone.manager.store.getState().status).toBe("signedIn");
});
