import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import TrafficCone from "lucide-react-native/icons/traffic-cone";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyListMessage } from "@/components/ui";
import { colors } from "@/theme";

export function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  // After a crash during launch, the splash screen would still cover this message.
  useEffect(() => hideSplashScreen(), []);

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <EmptyListMessage
        icon={TrafficCone}
        variant="warning"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("crash.action"), onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.background },
});
