import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { resolveConfirmation, useConfirmStore } from "@/lib/state/confirm-store";
import { colors, radii, sizes, spacing } from "@/theme";

import { LabeledButton } from "./LabeledButton";
import { ThemedText } from "./ThemedText";

/** Shows the request made through `useConfirm`. The app mounts one. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  if (request === null) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => resolveConfirmation(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <View
          role="alertdialog"
          aria-label={request.title}
          style={styles.dialog}
          testID="confirm-dialog"
        >
          <ThemedText role="heading" variant="heading">
            {request.title}
          </ThemedText>
          {request.message ? (
            <ThemedText color="textSecondary">{request.message}</ThemedText>
          ) : null}
          <View style={styles.buttons}>
            <LabeledButton
              label={request.confirmLabel}
              variant={request.destructive ? "danger" : "primary"}
              onPress={() => resolveConfirmation(true)}
            />
            <LabeledButton
              label={request.cancelLabel ?? t("actions.cancel")}
              variant="secondary"
              onPress={() => resolveConfirmation(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  dialog: {
    width: "100%",
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
