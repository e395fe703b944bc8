// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { hi } from "@/locales/hi";

import { DEFAULT_LANGUAGE } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, es, hi },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
