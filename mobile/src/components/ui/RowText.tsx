import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TextColor } from "@/theme";

import { ThemedText } from "./ThemedText";

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
}

/** A title and subtitle that fill the remaining width of a row. */
export function RowText({ title, subtitle, titleColor }: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      <ThemedText variant="rowTitle" color={titleColor}>
        {title}
      </ThemedText>
      {subtitle ? (
        <ThemedText variant="supporting" color="textSecondary">
          {subtitle}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
