import * as Sentry from "@sentry/react-native";

import { createCrashReporter } from "./crash-reporter";

jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = "https://key@sentry.example.com/1";

function scrubEvent(event) {
  createCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.calls[0][0].beforeSend(event, {});
}

beforeEach(() => {
  globalThis.__DEV__ = false;
});

test("does not start Sentry in a development build", () => {
  globalThis.__DEV__ = true;

  createCrashReporter(DSN);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("does not start Sentry without a DSN", () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("tags a sync failure with its source", () => {
  const error = new Error("push failed");

  createCrashReporter(DSN).captureError(error, "sync");

  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { source: "sync" } });
});

test("identifies the user by id only", () => {
  const event = scrubEvent({
    user: { id: "user-1", email: "ana@cordon.test", ip_address: "192.0.2.1" },
  });

  expect(event.user).toEqual({ id: "user-1" });
});

test("removes report text from every field that can quote it", () => {
  const text = "Oil is leaking";

  const event = scrubEvent({
    message: text,
    logentry: { message: text },
    exception: { values: [{ type: "Error", value: `Failed query, params: ${text}` }] },
    breadcrumbs: [{ message: text }],
    extra: { __serialized__: { text } },
    request: { url: `/hazards?search=${text}` },
  });

  expect(JSON.stringify(event)).not.toContain(text);
});

test("keeps the error's type and stack trace", () => {
  const exception = { type: "TypeError", stacktrace: { frames: [{ function: "pushChanges" }] } };

  const event = scrubEvent({ exception: { values: [exception] } });

  expect(event.exception.values).toEqual([exception]);
});
