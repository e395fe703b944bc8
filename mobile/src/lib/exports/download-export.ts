import { lightFormat } from "date-fns/lightFormat";

import { unwrapResponse, type ApiClient } from "@/lib/api/client";
import type { RemoteHazardFilter } from "@/lib/api/types";
import type { SharedFile } from "@/platform/sharing";

export type ListFormat = "csv" | "xlsx";

export type ExportRequest =
  | { format: ListFormat; filter: RemoteHazardFilter }
  | { format: "pdf"; hazardId: string; refNo: string };

export const MIME_TYPES = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  pdf: "application/pdf",
} as const;

function requestExport(api: ApiClient, request: ExportRequest) {
  if (request.format === "pdf") {
    return api.GET("/exports/hazards/{id}.pdf", {
      params: { path: { id: request.hazardId } },
      parseAs: "arrayBuffer",
    });
  }
  return api.GET(`/exports/hazards.${request.format}`, {
    params: { query: request.filter },
    parseAs: "arrayBuffer",
  });
}

export async function downloadExport(api: ApiClient, request: ExportRequest): Promise<SharedFile> {
  const content = await unwrapResponse(requestExport(api, request));
  const baseName =
    request.format === "pdf" ? request.refNo : `hazards-${lightFormat(Date.now(), "yyyy-MM-dd")}`;
  return {
    fileName: `${baseName}.${request.format}`,
    mimeType: MIME_TYPES[request.format],
    bytes: new Uint8Array(content),
  };
}
