import { useEffect } from "react";

import { useAuth } from "./use-auth";
import { useServices } from "./use-services";

/** Keeps a previous user's alerts off the phone, also when the server never heard of the sign-out. */
export function useSignedOutPushCleanup(): void {
  const { push } = useServices();
  const { status } = useAuth();

  useEffect(() => {
    // After a failure, the next launch tries again, and the next sign-in takes the token over.
    if (status === "signedOut") push.unregisterDevice().catch(() => undefined);
  }, [push, status]);
}
