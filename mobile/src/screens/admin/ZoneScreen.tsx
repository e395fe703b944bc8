import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { AdminScreen } from "@/components/admin/AdminScreen";
import { ErrorBanner } from "@/components/admin/ErrorBanner";
import { InactiveLabel } from "@/components/admin/InactiveLabel";
import { InChargesSheet } from "@/components/admin/InChargesSheet";
import { LocationSheet } from "@/components/admin/LocationSheet";
import { PrintSheet } from "@/components/admin/PrintSheet";
import {
  Avatar,
  GroupedList,
  IconButton,
  LabeledButton,
  ListRow,
  showToast,
  SurfaceCard,
  ThemedText,
} from "@/components/ui";
import { useReplaceQrToken } from "@/hooks/use-admin-mutations";
import { useAdminZone } from "@/hooks/use-admin-queries";
import { useConfirm } from "@/hooks/use-confirm";
import type { AdminScreenProps } from "@/navigation/admin-routes";
import { colors, spacing } from "@/theme";

const QR_CODE_SIZE = 180;

export function ZoneScreen({ navigation, route }: AdminScreenProps<"Zone">): ReactElement {
  const { zoneId } = route.params;
  const { t } = useTranslation("admin");
  const confirm = useConfirm();
  const query = useAdminZone(zoneId);
  const replacement = useReplaceQrToken(zoneId);
  const [sheet, setSheet] = useState<"edit" | "inCharges" | "print" | null>(null);
  const closeSheet = () => setSheet(null);

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("zone.replaceTitle"),
      message: t("zone.replaceMessage"),
      confirmLabel: t("zone.replaceConfirm"),
      destructive: true,
    });
    if (isConfirmed) {
      replacement.mutate(undefined, {
        onSuccess: () => {
          showToast(t("zone.replaced"));
          setSheet("print");
        },
      });
    }
  }

  return (
    <AdminScreen
      title={t("targetTypes.zone")}
      query={query}
      headerButton={
        <IconButton icon={Pencil} label={t("zone.edit")} onPress={() => setSheet("edit")} />
      }
      footer={
        <>
          <ErrorBanner error={replacement.error} />
          <LabeledButton
            icon={Printer}
            label={t("print.zoneTitle")}
            onPress={() => setSheet("print")}
          />
        </>
      }
    >
      {(zone) => (
        <>
          <SurfaceCard style={styles.card}>
            <View
              accessible
              role="img"
              aria-label={t("zone.qrCode", { name: zone.name })}
              style={styles.code}
            >
              <QRCode
                value={zone.qrUrl}
                size={QR_CODE_SIZE}
                color={colors.textPrimary}
                backgroundColor={colors.background}
              />
            </View>
            <View>
              <ThemedText role="heading" variant="heading" align="center">
                {zone.name}
              </ThemedText>
              <ThemedText variant="supporting" color="textSecondary" align="center">
                {zone.plantName} · {zone.areaName}
              </ThemedText>
            </View>
            <InactiveLabel active={zone.active} />
          </SurfaceCard>
          <GroupedList title={t("fields.inCharges")} footer={t("zone.inChargesHint")}>
            {zone.inCharges.map(({ id, name, active }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} size={36} />}
                title={name}
                trailing={<InactiveLabel active={active} />}
                onPress={() => navigation.push("User", { userId: id })}
              />
            ))}
            <LabeledButton
              variant="text"
              size="medium"
              icon={UserPlus}
              label={t("zone.chooseInCharges")}
              onPress={() => setSheet("inCharges")}
            />
          </GroupedList>
          <GroupedList>
            <ListRow
              destructive
              icon={RefreshCw}
              title={t("zone.replace")}
              subtitle={t("zone.replaceHint")}
              disabled={replacement.isPending}
              onPress={replaceCode}
            />
          </GroupedList>

          {sheet === "edit" ? (
            <LocationSheet
              kind="zone"
              parent={{ id: zone.areaId, name: zone.areaName }}
              location={zone}
              onClose={closeSheet}
              onDeleted={navigation.goBack}
            />
          ) : null}
          {sheet === "inCharges" ? <InChargesSheet zone={zone} onClose={closeSheet} /> : null}
          {sheet === "print" ? (
            <PrintSheet
              target={{ kind: "zone", id: zone.id }}
              name={zone.name}
              onClose={closeSheet}
            />
          ) : null}
        </>
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  code: { padding: spacing.md },
});
