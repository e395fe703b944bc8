import type { z } from "zod";

import type { FormDraft } from "@/lib/form-draft";
import type { createHazardSchema } from "@/lib/hazards/schemas";

export const REPORT_DRAFT_KEY_PREFIX = "report:";

export type ReportPayload = z.infer<typeof createHazardSchema>;

/** An unfinished report. `zoneId` is empty and `risk` is absent until the user chooses them. */
export type ReportValues = Omit<ReportPayload, "risk"> & Partial<Pick<ReportPayload, "risk">>;

export type ReportDraft = FormDraft<ReportValues>;

export const EMPTY_REPORT: ReportValues = {
  zoneId: "",
  category: "Safety",
  description: "",
  photoIds: [],
  confidential: false,
};

export function getReportDraftKey(hazardId: string): string {
  return `${REPORT_DRAFT_KEY_PREFIX}${hazardId}`;
}

/** Whether the form holds work that would take more than a few taps to redo. */
export function hasReportContent(values: ReportValues): boolean {
  return values.photoIds.length > 0 || values.description.trim() !== "";
}
