import { z } from "zod";

import type { Role } from "@/lib/api/types";

// Messages are keys of `errors` in the admin namespace. The server applies the same limits.

export const MAX_NAME_LENGTH = 120;
const MAX_SLA_HOURS = 8760;

export const PLANT_TYPES = ["plant", "processing", "farm", "office"] as const;
export const ROLES = [
  "reporter",
  "assignee",
  "ehs",
  "hod",
  "management",
  "admin",
] as const satisfies Role[];

const nameSchema = z.string().trim().min(1, "required");

function createIntegerSchema(maximum: number, message: string) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(1, message).max(maximum, message));
}

export const locationSchema = z.object({ name: nameSchema, active: z.boolean() });

export const plantSchema = locationSchema.extend({
  type: z.enum(PLANT_TYPES),
  timeZone: z.string().min(1, "required"),
  emergencyPhone: z.string().trim(),
});

export const userSchema = z.object({
  name: nameSchema,
  email: z.string().trim().min(1, "required"),
  phone: z.string().trim(),
  roles: z.array(z.enum(ROLES)).min(1, "role_required"),
  plantIds: z.array(z.string()),
});

export const slaSettingSchema = z
  .object({
    ackHours: createIntegerSchema(MAX_SLA_HOURS, "invalid_hours"),
    closeHours: createIntegerSchema(MAX_SLA_HOURS, "invalid_hours"),
    warnPercent: createIntegerSchema(99, "invalid_percent"),
  })
  .refine(({ ackHours, closeHours }) => ackHours <= closeHours, {
    path: ["ackHours"],
    message: "ack_after_close",
  });
