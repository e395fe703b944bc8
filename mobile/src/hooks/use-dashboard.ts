import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { queryKeys } from "@/hooks/query-keys";
import { useApi } from "@/hooks/use-api";
import { useCachedQuery } from "@/hooks/use-cached-query";
import { useIsOnline } from "@/hooks/use-is-online";
import { unwrapResponse } from "@/lib/api/client";
import type { DashboardFilter } from "@/lib/dashboard/types";

export function useDashboard({ range, plant, category }: DashboardFilter) {
  const api = useApi();
  const isOnline = useIsOnline();
  const query = { ...range, plant, category };
  const result = useCachedQuery({
    queryKey: queryKeys.dashboard(query),
    queryFn: () => unwrapResponse(api.GET("/dashboard", { params: { query } })),
  });

  // Totals also change with time and with hazards that this user's sync never brings.
  const { refetch } = result;
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void refetch();
    }, [isOnline, refetch]),
  );
  return result;
}
