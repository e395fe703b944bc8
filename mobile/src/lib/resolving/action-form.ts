import type { z } from "zod";

import type { addActionSchema } from "@/lib/hazards/schemas";

export type ActionValues = z.infer<typeof addActionSchema>;

export function getActionDraftKey(hazardId: string): string {
  return `action:${hazardId}`;
}

export function getEmptyActionValues(today: string): ActionValues {
  return {
    description: "",
    beforePhotoIds: [],
    afterPhotoIds: [],
    completedOn: today,
    controlType: null,
    rootCause: "",
  };
}

/** Whether `values` hold anything worth keeping as a draft. */
export function hasActionContent(values: ActionValues): boolean {
  const { description, rootCause, controlType, beforePhotoIds, afterPhotoIds } = values;
  return (
    Boolean(description || rootCause || controlType) ||
    beforePhotoIds.length + afterPhotoIds.length > 0
  );
}
