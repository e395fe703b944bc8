// With the u flag, the surrogate range matches only unpaired surrogates. PostgreSQL stores neither.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const REFERENCE_NUMBER_PATTERN = /^#?(?:h[\s-]*)?(\d{1,9})$/i;

export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "").trim();
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(sanitizeText(text)).length;
}

/** Folds case and Latin accents. Devanagari vowel signs are kept: they change the word. */
export function normalizeSearchText(text: string): string {
  return sanitizeText(text).normalize("NFD").replace(LATIN_DIACRITICS, "").toLowerCase();
}

/** Parses "H-000123", "h123" and "123" as 123. */
export function parseReferenceNumber(text: string): number | null {
  const match = REFERENCE_NUMBER_PATTERN.exec(text.trim());
  return match === null ? null : Number(match[1]);
}
