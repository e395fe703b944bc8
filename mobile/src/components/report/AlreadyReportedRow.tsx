import ChevronRight from "lucide-react-native/icons/chevron-right";
import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LabeledButton, ModalSheet, ThemedText, Touchable } from "@/components/ui";
import { useOpenSummaries } from "@/hooks/use-open-summaries";
import type { Zone } from "@/lib/api/types";
import { colors, sizes, spacing } from "@/theme";

import { OpenSummaryCard } from "./OpenSummaryCard";

/** The count of the zone's open hazards. Opens a sheet that lists them. */
export function AlreadyReportedRow({ zone }: { zone: Zone }) {
  const { t } = useTranslation("report");
  const { data: summaries = [] } = useOpenSummaries(zone.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  if (summaries.length === 0) return null;

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <Eye size={sizes.iconMedium} color={colors.textSecondary} />
        <ThemedText variant="label" color="textSecondary" style={styles.count}>
          {t("alreadyReported.count", { count: summaries.length })}
        </ThemedText>
        <ChevronRight size={sizes.iconMedium} color={colors.textSecondary} />
      </Touchable>
      {isSheetOpen ? (
        <ModalSheet
          title={t("alreadyReported.title")}
          subtitle={zone.name}
          onClose={closeSheet}
          footer={
            <LabeledButton
              variant="secondary"
              label={t("alreadyReported.continue")}
              onPress={closeSheet}
            />
          }
        >
          <ThemedText variant="supporting" color="textSecondary">
            {t("alreadyReported.explanation")}
          </ThemedText>
          {summaries.map((summary) => (
            <OpenSummaryCard key={summary.id} summary={summary} />
          ))}
        </ModalSheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  count: { flex: 1 },
});
