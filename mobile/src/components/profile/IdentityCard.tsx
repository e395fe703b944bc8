import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, StatusLabel, SurfaceCard, ThemedText } from "@/components/ui";
import type { CurrentUser } from "@/lib/api/types";
import { spacing } from "@/theme";

export function IdentityCard({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <View style={styles.person}>
        <Avatar name={user.name} size={56} />
        <View style={styles.text}>
          <ThemedText variant="sectionTitle">{user.name}</ThemedText>
          <ThemedText variant="supporting" color="textSecondary">
            {user.email}
          </ThemedText>
          <View style={styles.roles}>
            {user.roles.map((role) => (
              <StatusLabel key={role} label={t(`role.${role}`)} variant="accent" />
            ))}
          </View>
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
  roles: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: spacing.sm },
});
