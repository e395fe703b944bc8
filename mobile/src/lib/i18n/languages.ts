export const LANGUAGES = ["en", "es", "hi"] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = Language | "system";

export const DEFAULT_LANGUAGE: Language = "en";

/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  hi: "हिन्दी",
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== "system") {
    return preference;
  }
  return deviceLanguageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
