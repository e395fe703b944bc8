import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { HazardRowSkeleton } from "./HazardRowSkeleton";

export function HazardListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation("hazards");
  return (
    <View role="progressbar" accessible aria-label={t("list.loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <HazardRowSkeleton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
