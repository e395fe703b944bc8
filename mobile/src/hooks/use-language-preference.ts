import { useLocales } from "expo-localization";
import { useEffect } from "react";

import { i18n } from "@/lib/i18n";
import { isLanguage, resolveLanguage, type LanguagePreference } from "@/lib/i18n/languages";
import { useLanguageStore } from "@/lib/state/language-store";

import { useServices } from "./use-services";

const STORAGE_KEY = "languagePreference";

export function useLanguagePreference(): [
  LanguagePreference,
  (preference: LanguagePreference) => Promise<void>,
] {
  const { keyValueStore } = useServices();
  const preference = useLanguageStore((state) => state.preference) ?? "system";

  async function setPreference(newPreference: LanguagePreference): Promise<void> {
    useLanguageStore.setState({ preference: newPreference });
    await keyValueStore.setItem(STORAGE_KEY, newPreference);
  }

  return [preference, setPreference];
}

/** Keeps i18next on the preferred language. Returns false until the stored preference is read. */
export function useAppliedLanguage(): boolean {
  const { keyValueStore } = useServices();
  const preference = useLanguageStore((state) => state.preference);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference ?? "system", deviceLanguageCodes);

  useEffect(() => {
    void keyValueStore
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) =>
        useLanguageStore.setState({ preference: isLanguage(stored) ? stored : "system" }),
      );
  }, [keyValueStore]);

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [language]);

  return preference !== null;
}
