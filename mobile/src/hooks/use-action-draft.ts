import type { FormDraft } from "@/lib/form-draft";
import {
  type ActionValues,
  getActionDraftKey,
  hasActionContent,
} from "@/lib/resolving/action-form";

import { useDrafts } from "./use-draft";

/** The current values of the hazard's Action Form draft, or null when it has no content. */
export function useActionDraft(hazardId: string): ActionValues | null {
  const { data: drafts } = useDrafts<FormDraft<ActionValues>>(getActionDraftKey(hazardId));
  const values = drafts?.[0]?.value.values;
  return values && hasActionContent(values) ? values : null;
}
