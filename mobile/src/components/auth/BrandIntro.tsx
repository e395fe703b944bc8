import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ThemedText } from "@/components/ui";
import { spacing } from "@/theme";

const COMPACT_WINDOW_HEIGHT = 640;

export function BrandIntro(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const headlineVariant = isCompact ? "pageTitle" : "display";

  return (
    <View style={styles.intro}>
      <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
        <Image
          source={require("../../../assets/splash-icon.png")}
          alt=""
          aria-hidden
          style={styles.logo}
        />
        <ThemedText variant="heading" color="textInverse">
          {t("common:appName")}
        </ThemedText>
      </View>
      <View accessible role="heading">
        <ThemedText variant={headlineVariant} color="textInverse" maxFontSizeMultiplier={1.3}>
          {t("signIn.headline")}
        </ThemedText>
        <ThemedText variant={headlineVariant} color="primary300" maxFontSizeMultiplier={1.3}>
          {t("signIn.headlineAccent")}
        </ThemedText>
      </View>
      <ThemedText color="textInverseSecondary">{t("signIn.intro")}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  spaciousBrand: { marginTop: spacing.md, marginBottom: spacing.xxl },
  logo: { width: 48, height: 48 },
});
