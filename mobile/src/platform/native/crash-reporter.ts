import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "../crash-reporter";

/** Keeps error types, stack traces, tags and the user id. Removes every field of free text. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    exception: event.exception && {
      values: event.exception.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
    message: undefined,
    logentry: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
  };
}

/** Sentry is not started in a development build or without `dsn`. Its functions then do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn && !__DEV__) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass beforeSend, and breadcrumbs hold URLs with search text.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: scrubEvent,
    });
  }

  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    captureError(error, source) {
      Sentry.captureException(error, { tags: { source } });
    },
  };
}
