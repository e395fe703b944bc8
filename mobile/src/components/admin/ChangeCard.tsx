import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileUp from "lucide-react-native/icons/file-up";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconContainer, SurfaceCard, ThemedText } from "@/components/ui";
import { PLANT_TYPES, ROLES } from "@/lib/admin/schemas";
import type { FieldChange, RecordChange } from "@/lib/admin/types";
import { RISKS } from "@/lib/hazards/workflow";
import { colors, sizes, spacing, type Variant } from "@/theme";

const APPEARANCES: Record<RecordChange["action"], { icon: LucideIcon; variant: Variant }> = {
  created: { icon: Plus, variant: "success" },
  updated: { icon: Pencil, variant: "info" },
  deleted: { icon: Trash, variant: "danger" },
  qr_replaced: { icon: QrCode, variant: "warning" },
  reassigned: { icon: ArrowRightLeft, variant: "accent" },
  imported: { icon: FileUp, variant: "accent" },
};

function isRedundant({ field, oldValue, newValue }: FieldChange): boolean {
  return oldValue === "" && (field === "name" || (field === "active" && newValue === "true"));
}

function FieldChangeLine({ change }: { change: FieldChange }): ReactElement {
  const { t } = useTranslation(["admin", "common"]);

  function formatValue(value: string): string {
    if (change.field === "active") {
      return t(value === "true" ? "yes" : "no");
    }
    if (change.field === "roles") {
      const roles = ROLES.filter((role) => value.split(",").includes(role));
      return roles.map((role) => t(`common:role.${role}`)).join(", ");
    }
    const plantType = PLANT_TYPES.find((type) => change.field === "type" && type === value);
    return plantType ? t(`common:plantType.${plantType}`) : value || t("none");
  }

  return (
    <ThemedText variant="supporting" color="textSecondary">
      {t(`fields.${change.field}`)}: {change.oldValue ? `${formatValue(change.oldValue)} → ` : ""}
      <ThemedText variant="supporting">{formatValue(change.newValue)}</ThemedText>
    </ThemedText>
  );
}

interface ChangeCardProps {
  change: RecordChange;
  heading: string;
  footnote?: string;
  onPress?: () => void;
}

/** One change to one record, in the change log or in an import's preview. */
export function ChangeCard({ change, heading, footnote, onPress }: ChangeCardProps): ReactElement {
  const { t } = useTranslation("admin");
  const risk = RISKS.find(
    (name) => change.targetType === "sla_setting" && name === change.targetName,
  );
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <IconContainer size={36} {...APPEARANCES[change.action]} />
      <View style={styles.text}>
        <ThemedText variant="metadata" color="textMuted">
          {heading}
        </ThemedText>
        <ThemedText variant="rowTitle">
          {risk ? t(`sla.risk.${risk}`) : change.targetName}
        </ThemedText>
        {change.changes
          .filter((fieldChange) => !isRedundant(fieldChange))
          .map((fieldChange) => (
            <FieldChangeLine key={fieldChange.field} change={fieldChange} />
          ))}
        {footnote ? (
          <ThemedText variant="metadata" color="textMuted" style={styles.footnote}>
            {footnote}
          </ThemedText>
        ) : null}
      </View>
      {onPress ? <ChevronRight size={sizes.iconMedium} color={colors.textMuted} /> : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  footnote: { marginTop: spacing.xs },
});
