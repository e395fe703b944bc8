import { LinearGradient } from "expo-linear-gradient";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ScanQrCode from "lucide-react-native/icons/scan-qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ThemedText, Touchable } from "@/components/ui";
import { colors, gradients, radii, shadows, spacing } from "@/theme";

const MIN_WIDTH_FOR_CHEVRON = 360;

export function ScanCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation("report");
  const { width } = useWindowDimensions();

  return (
    <Touchable aria-label={t("home.scan")} onPress={onPress} style={styles.card}>
      <LinearGradient
        colors={gradients.primary}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.content}
      >
        <View style={styles.icon}>
          <ScanQrCode size={34} color={colors.textInverse} />
        </View>
        <View style={styles.text}>
          <ThemedText variant="heading" color="textInverse">
            {t("home.scan")}
          </ThemedText>
          <ThemedText variant="supporting" color="textInverse">
            {t("home.scanHint")}
          </ThemedText>
        </View>
        {width >= MIN_WIDTH_FOR_CHEVRON ? <ChevronRight color={colors.textInverse} /> : null}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.primaryButton },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
  },
  icon: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.borderInverse,
  },
  text: { flex: 1 },
});
