import CloudOff from "lucide-react-native/icons/cloud-off";
import Siren from "lucide-react-native/icons/siren";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CallButton } from "@/components/hazards/CallButton";
import { Avatar, Divider, IconContainer, SurfaceCard, ThemedText } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useReference } from "@/hooks/use-reference";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { findLocation } from "@/lib/report/zones";
import { colors, spacing } from "@/theme";

/** Shown for a High report that has not left the phone. A voice call may work where data does not. */
export function UnalertedCard({ zoneId, isRefused }: { zoneId: string; isRefused: boolean }) {
  const { t } = useTranslation("sync");
  const currentUser = useCurrentUser();
  const { data: reference } = useReference();
  const { isOnline, lastError } = useSyncStatus();
  const unsentMessageKey = isOnline && lastError === null ? "sendingMessage" : "message";
  const location = reference ? findLocation(reference, zoneId) : null;
  const inCharges = (reference?.users ?? []).filter(
    ({ id, active }) =>
      active && id !== currentUser.id && location?.zone.inChargeUserIds.includes(id),
  );
  const emergencyPhone = location?.plant.emergencyPhone;

  return (
    <SurfaceCard style={styles.card}>
      <View role="alert" style={styles.header}>
        <IconContainer icon={CloudOff} variant="danger" />
        <View style={styles.text}>
          <ThemedText variant="sectionTitle" color="danger">
            {t("unalerted.title")}
          </ThemedText>
          <ThemedText variant="supporting" color="textSecondary">
            {t(`unalerted.${isRefused ? "refusedMessage" : unsentMessageKey}`)}
          </ThemedText>
        </View>
      </View>
      {inCharges.length > 0 || emergencyPhone ? <Divider /> : null}
      {inCharges.map(({ id, name, phone }) => (
        <ContactRow
          key={id}
          leading={<Avatar name={name} />}
          name={name}
          detail={t("unalerted.inCharge")}
          phone={phone}
        />
      ))}
      {emergencyPhone ? (
        <ContactRow
          leading={<IconContainer round icon={Siren} />}
          name={t("unalerted.emergencyLine")}
          detail={location.plant.name}
          phone={emergencyPhone}
        />
      ) : null}
    </SurfaceCard>
  );
}

interface ContactRowProps {
  leading: ReactNode;
  name: string;
  detail: string;
  phone: string | null | undefined;
}

function ContactRow({ leading, name, detail, phone }: ContactRowProps) {
  return (
    <View style={styles.contact}>
      {leading}
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{name}</ThemedText>
        <ThemedText variant="supporting" color="textSecondary">
          {detail}
        </ThemedText>
      </View>
      {phone ? <CallButton name={name} phone={phone} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerSurface },
  header: { flexDirection: "row", gap: spacing.md },
  contact: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
