/** The form rules. Each message is a code that the screen translates. */
import { z } from "zod";

import { getPlantDate } from "./plant-date";
import { countCharacters } from "./text";
import { CATEGORIES, CONTROL_TYPES, LIMITS, RISKS } from "./workflow";

export { countCharacters };

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

interface Limit {
  min: number;
  max: number;
}

function buildOptionalTextSchema(limit: Limit) {
  return z.string().refine((text) => countCharacters(text) <= limit.max, "too_long");
}

function buildTextSchema(limit: Limit) {
  return buildOptionalTextSchema(limit).refine(
    (text) => countCharacters(text) >= limit.min,
    limit.min === 1 ? "required" : "too_short",
  );
}

function buildPhotoIdsSchema(limit: Limit) {
  return z.array(z.string()).min(limit.min, "too_few").max(limit.max, "too_many");
}

const idSchema = z.string("required").min(1, "required");
const categorySchema = z.enum(CATEGORIES, "required");
const riskSchema = z.enum(RISKS, "required");
const optionalNoteSchema = buildOptionalTextSchema(LIMITS.note);
const riskScaleSchema = z.int().min(LIMITS.riskScale.min).max(LIMITS.riskScale.max).nullish();

export const createHazardSchema = z.object({
  zoneId: idSchema,
  category: categorySchema,
  risk: riskSchema,
  description: buildTextSchema(LIMITS.description),
  photoIds: buildPhotoIdsSchema(LIMITS.hazardPhotos),
  confidential: z.boolean().optional(),
});

export const reviewHazardSchema = z.object({
  category: categorySchema,
  risk: riskSchema,
  riskNote: optionalNoteSchema,
  assigneeId: idSchema,
  recurring: z.boolean().optional(),
  zoneId: z.string().optional(),
  likelihood: riskScaleSchema,
  severity: riskScaleSchema,
});

export const rejectHazardSchema = z
  .object({ note: optionalNoteSchema, duplicateOfId: z.string().nullish() })
  .refine(({ note, duplicateOfId }) => Boolean(duplicateOfId) || countCharacters(note) > 0, {
    path: ["note"],
    error: "required",
  });

export const assignHazardSchema = z.object({ assigneeId: idSchema, note: optionalNoteSchema });

export const addActionSchema = z.object({
  description: buildTextSchema(LIMITS.actionDescription),
  beforePhotoIds: buildPhotoIdsSchema(LIMITS.beforePhotos),
  afterPhotoIds: buildPhotoIdsSchema(LIMITS.afterPhotos),
  completedOn: z.iso.date("required").refine((date) => date <= getLatestCurrentDate(), "in_future"),
  controlType: z.enum(CONTROL_TYPES).nullish(),
  rootCause: optionalNoteSchema.optional(),
});

export const returnHazardSchema = z.object({ note: buildTextSchema(LIMITS.returnNote) });
export const closeHazardSchema = z.object({ note: optionalNoteSchema });
export const addCommentSchema = z.object({ text: buildTextSchema(LIMITS.comment) });
export const firstResponseSchema = z.object({ note: buildTextSchema(LIMITS.note) });

/** Today in the world's earliest time zone. The date field applies the plant's own limit. */
function getLatestCurrentDate(): string {
  return getPlantDate(Date.now(), MAX_UTC_OFFSET_MINUTES);
}
