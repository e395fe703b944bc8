import type { PhotoKind, Schemas } from "../api/types";
import { sanitizeText } from "./text";

type ChangeRequest = Schemas["ChangeRequest"];

export type ChangeType = ChangeRequest["type"];

export type ChangePayloads = {
  [Request in ChangeRequest as Request["type"]]: Request extends { payload: infer Payload }
    ? Payload
    : Record<string, never>;
};

export type Change = {
  [Type in ChangeType]: { type: Type; payload: ChangePayloads[Type] };
}[ChangeType];

export interface ChangePhoto {
  id: string;
  kind: PhotoKind;
}

export function getActionText({
  description,
  rootCause,
}: Pick<ChangePayloads["add_action"], "description" | "rootCause">): string {
  return [description, rootCause].filter(Boolean).join("\n\n");
}

/** Returns what the user typed for `change`, or "" when it has no text. */
export function getChangeText(change: Change): string {
  switch (change.type) {
    case "create_hazard":
      return change.payload.description;
    case "add_action":
      return getActionText(change.payload);
    case "review_hazard":
      return change.payload.riskNote ?? "";
    case "add_comment":
      return change.payload.text;
    default:
      return change.payload.note ?? "";
  }
}

export function getChangePhotos(change: Change): ChangePhoto[] {
  const toPhotos = (ids: string[], kind: PhotoKind) => ids.map((id) => ({ id, kind }));
  switch (change.type) {
    case "create_hazard":
      return toPhotos(change.payload.photoIds, "hazard");
    case "add_action":
      return [
        ...toPhotos(change.payload.beforePhotoIds ?? [], "before"),
        ...toPhotos(change.payload.afterPhotoIds, "after"),
      ];
    default:
      return [];
  }
}

export function sanitizeChange({ type, payload }: Change): Change {
  const fields = Object.entries(payload).map(([name, value]) => [
    name,
    typeof value === "string" ? sanitizeText(value) : value,
  ]);
  return { type, payload: Object.fromEntries(fields) };
}
