import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ThemedText, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/theme";

// Text up to this length is shown whole, so that the button never reveals just a few words.
const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 4;

/** A user's paragraph. A long one starts collapsed, so that what follows it stays in reach. */
export function ExpandableText({ text }: { text: string }) {
  const { t } = useTranslation("hazards");
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <ThemedText selectable>{text}</ThemedText>;

  return (
    <View>
      {/* Android does not truncate selectable text. */}
      <ThemedText
        selectable={isExpanded}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </ThemedText>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <ThemedText variant="control" color="primary700">
          {t(isExpanded ? "detail.showLess" : "detail.showMore")}
        </ThemedText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
