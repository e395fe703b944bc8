import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

// Only the shape is checked here: the server decides which addresses are valid.
export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .max(MAX_EMAIL_LENGTH)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
});

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
