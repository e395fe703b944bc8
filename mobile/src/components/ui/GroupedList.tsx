import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Divider } from "./Divider";
import { SectionLabel } from "./SectionLabel";
import { SurfaceCard } from "./SurfaceCard";
import { ThemedText } from "./ThemedText";

interface GroupedListProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function GroupedList({ title, footer, children }: GroupedListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <View style={styles.title}>
          <SectionLabel label={title} />
        </View>
      ) : null}
      <SurfaceCard padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </SurfaceCard>
      {footer ? (
        <ThemedText variant="supporting" color="textMuted">
          {footer}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
});
