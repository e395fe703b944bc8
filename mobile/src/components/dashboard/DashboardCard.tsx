import type { ReactNode } from "react";
import { View } from "react-native";

import { SurfaceCard, ThemedText } from "@/components/ui";

interface DashboardCardProps {
  title: string;
  subtitle?: string;
  /** Shown instead of the children when it is set. */
  emptyMessage?: string;
  children: ReactNode;
  testID?: string;
}

export function DashboardCard({
  title,
  subtitle,
  emptyMessage,
  children,
  testID,
}: DashboardCardProps) {
  return (
    <SurfaceCard testID={testID}>
      <View>
        <ThemedText variant="sectionTitle" role="heading">
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="supporting" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {emptyMessage ? <ThemedText color="textSecondary">{emptyMessage}</ThemedText> : children}
    </SurfaceCard>
  );
}
