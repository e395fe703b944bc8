import { useMutation } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { downloadExport, type ExportRequest } from "@/lib/exports/download-export";

/** Downloads an export and opens the share sheet with it. */
export function useShareExport() {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (request: ExportRequest) =>
      sharing.shareFile(await downloadExport(api, request)),
  });
}
