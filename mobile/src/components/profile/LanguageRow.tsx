import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow, ModalSheet, OptionRow, showToast } from "@/components/ui";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useLanguage } from "@/hooks/use-language";
import { useLanguagePreference } from "@/hooks/use-language-preference";
import { LANGUAGE_NAMES, LANGUAGES, type LanguagePreference } from "@/lib/i18n/languages";
import { spacing } from "@/theme";

const PREFERENCES: LanguagePreference[] = ["system", ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation("profile");
  const getErrorMessage = useErrorMessage();
  const language = useLanguage();
  const [preference, setPreference] = useLanguagePreference();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPreference(option: LanguagePreference): void {
    setIsSheetOpen(false);
    setPreference(option).catch((error: unknown) => showToast(getErrorMessage(error), "error"));
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t("language.title")}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
        testID="language-row"
      />
      {isSheetOpen ? (
        <ModalSheet
          title={t("language.title")}
          subtitle={t("language.subtitle")}
          onClose={() => setIsSheetOpen(false)}
        >
          <View role="radiogroup" aria-label={t("language.title")} style={styles.options}>
            {PREFERENCES.map((option) => (
              <OptionRow
                key={option}
                title={option === "system" ? t("language.system") : LANGUAGE_NAMES[option]}
                selected={option === preference}
                onPress={() => selectPreference(option)}
              />
            ))}
          </View>
        </ModalSheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
