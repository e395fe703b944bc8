import { createFormatters, type Formatters } from "@/lib/format/formatters";
import { i18n } from "@/lib/i18n";
import type { Language } from "@/lib/i18n/languages";

import { useLanguage } from "./use-language";

// Shared by all components: constructing an Intl.NumberFormat for each list row is slow on Hermes.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language)));
}

export function useFormat(): Formatters {
  return getFormatters(useLanguage());
}
