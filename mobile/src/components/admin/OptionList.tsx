import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Avatar,
  EmptyListMessage,
  OptionRow,
  ThemedText,
  type ButtonAction,
} from "@/components/ui";
import { spacing } from "@/theme";

const MAX_VISIBLE_OPTION_COUNT = 50;

export interface Option {
  id: string;
  title: string;
  subtitle?: string;
}

export interface SelectionProps {
  role: "radio" | "checkbox";
  selectedIds: readonly string[];
  onPress: (option: Option) => void;
  /** Shown when there is nothing to choose from. */
  emptyMessage: string;
  emptyAction?: ButtonAction;
}

interface OptionListProps extends SelectionProps {
  options: Option[];
  search: string;
  hasMore?: boolean;
  hasAvatars?: boolean;
}

export function OptionList({
  options,
  search,
  hasMore,
  hasAvatars,
  ...selection
}: OptionListProps): ReactElement {
  const { t } = useTranslation("admin");
  if (options.length === 0) {
    return search ? (
      <EmptyListMessage icon={SearchX} message={t("noMatches")} />
    ) : (
      <EmptyListMessage
        icon={SearchX}
        message={selection.emptyMessage}
        action={selection.emptyAction}
      />
    );
  }
  return (
    <>
      {options.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
        <OptionRow
          key={option.id}
          role={selection.role}
          title={option.title}
          subtitle={option.subtitle}
          leading={hasAvatars ? <Avatar name={option.title} /> : null}
          selected={selection.selectedIds.includes(option.id)}
          onPress={() => selection.onPress(option)}
        />
      ))}
      {hasMore || options.length > MAX_VISIBLE_OPTION_COUNT ? (
        <ThemedText variant="supporting" color="textMuted" align="center">
          {t("searchForMore")}
        </ThemedText>
      ) : null}
    </>
  );
}

export const optionSearchStyles = StyleSheet.create({
  // The minimum keeps a sheet from collapsing as a search narrows.
  container: { gap: spacing.sm, minHeight: 360 },
});
