import { useCallback } from "react";

import { findActiveZoneId } from "@/lib/report/zones";

import { useReference, useRefreshReference } from "./use-reference";

/** Returns a function that finds a token's zone id. A miss refreshes the reference lists once. */
export function useResolveQrToken(): (qrToken: string) => Promise<string | null> {
  const { data: reference } = useReference();
  const refreshReference = useRefreshReference();

  return useCallback(
    async (qrToken) =>
      findActiveZoneId(reference, qrToken) ?? findActiveZoneId(await refreshReference(), qrToken),
    [reference, refreshReference],
  );
}
