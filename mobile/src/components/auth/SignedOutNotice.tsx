import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InlineBanner } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { spacing } from "@/theme";

/** Explains a sign-out that the user did not ask for. */
export function SignedOutNotice(): ReactElement | null {
  const { t } = useTranslation(["auth", "common"]);
  const { signOutReason } = useAuth();
  if (signOutReason === null) {
    return null;
  }

  const { code, unsentCount } = signOutReason;
  return (
    <View style={styles.notices}>
      <InlineBanner
        variant="danger"
        title={code === "not_authorized" ? t("common:errors.not_authorized") : t("signedOut.title")}
        message={t(`signedOut.${code}`)}
      />
      {unsentCount > 0 ? (
        <InlineBanner
          variant="warning"
          icon={CloudOff}
          message={t("signedOut.unsent", { count: unsentCount })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
