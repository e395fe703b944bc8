import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Constants from "expo-constants";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PushSettingRow } from "@/components/notifications/PushSettingRow";
import { IdentityCard } from "@/components/profile/IdentityCard";
import { LanguageRow } from "@/components/profile/LanguageRow";
import { PlantList } from "@/components/profile/PlantList";
import { SyncBadge } from "@/components/sync/SyncBadge";
import {
  GroupedList,
  ListRow,
  ScreenLayout,
  showToast,
  TabHeader,
  ThemedText,
} from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { useConfirmSignOut } from "@/hooks/use-confirm-sign-out";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import { useSyncStatus } from "@/hooks/use-sync-status";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { lastSyncedAt } = useSyncStatus();
  const { formatTimestamp } = useFormat();
  const getErrorMessage = useErrorMessage();
  const confirmSignOut = useConfirmSignOut();
  const { signOut } = useAuth();
  const signOutRequest = useMutation({
    mutationFn: () => signOut(),
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });

  async function handleSignOut(): Promise<void> {
    if (await confirmSignOut()) {
      signOutRequest.mutate();
    }
  }

  return (
    <ScreenLayout header={<TabHeader title={t("title")} trailing={<SyncBadge />} />}>
      <IdentityCard user={user} />
      {user.roles.includes("admin") ? (
        <GroupedList>
          <ListRow
            icon={ShieldCheck}
            title={t("admin.title")}
            subtitle={t("admin.subtitle")}
            onPress={() => navigation.navigate("Admin")}
            testID="admin-row"
          />
        </GroupedList>
      ) : null}
      <PlantList user={user} />
      <GroupedList title={t("settings")}>
        <PushSettingRow />
        <LanguageRow />
        <ListRow
          icon={KeyRound}
          title={t("passkeys.title")}
          subtitle={t("passkeys.subtitle")}
          onPress={() => navigation.navigate("Passkeys")}
        />
        <ListRow
          icon={RefreshCw}
          title={t("sync.title")}
          subtitle={
            lastSyncedAt
              ? t("sync.lastSynced", { time: formatTimestamp(lastSyncedAt) })
              : t("sync.never")
          }
          onPress={() => navigation.navigate("Sync")}
        />
      </GroupedList>
      <GroupedList>
        <ListRow
          icon={LogOut}
          title={t("signOut.action")}
          destructive
          disabled={signOutRequest.isPending}
          onPress={handleSignOut}
        />
      </GroupedList>
      <ThemedText variant="metadata" color="textMuted" align="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </ThemedText>
    </ScreenLayout>
  );
}
