import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, EmptyListMessage, OptionRow, SearchField, ThemedText } from "@/components/ui";
import { useAdminUsers } from "@/hooks/use-admin-queries";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { UserFilter } from "@/lib/admin/types";
import { spacing } from "@/theme";

import { QueryContent } from "./QueryContent";

export const SEARCH_DELAY_MS = 250;
const MAX_VISIBLE_OPTION_COUNT = 50;

export interface Option {
  id: string;
  title: string;
  subtitle?: string;
}

interface SelectionProps {
  role: "radio" | "checkbox";
  selectedIds: readonly string[];
  onPress: (option: Option) => void;
  /** Shown when there is nothing to choose from. */
  emptyMessage: string;
}

interface OptionListProps extends SelectionProps {
  options: Option[];
  search: string;
  hasMore?: boolean;
  hasAvatars?: boolean;
}

function OptionList({
  options,
  search,
  hasMore,
  hasAvatars,
  ...selection
}: OptionListProps): ReactElement {
  const { t } = useTranslation("admin");
  if (options.length === 0) {
    return (
      <EmptyListMessage icon={SearchX} message={search ? t("noMatches") : selection.emptyMessage} />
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

/** Searches `options` on the phone. Those selected at the start come first. */
export function OptionSearch({
  options,
  placeholder,
  ...selection
}: SelectionProps & { options: Option[]; placeholder: string }): ReactElement {
  const [search, setSearch] = useState("");
  const [initialIds] = useState(() => new Set(selection.selectedIds));
  const words = search.toLowerCase().split(/\s+/);
  const matches = options
    .filter(({ title, subtitle = "" }) =>
      words.every((word) => `${title} ${subtitle}`.toLowerCase().includes(word)),
    )
    .sort((first, second) => Number(initialIds.has(second.id)) - Number(initialIds.has(first.id)));

  return (
    <View style={styles.container}>
      <SearchField value={search} onChangeText={setSearch} placeholder={placeholder} />
      <OptionList options={matches} search={search} {...selection} />
    </View>
  );
}

interface UserSearchProps extends SelectionProps {
  filter: UserFilter;
  excludedId?: string;
  /** Listed first while there is no search, even if `filter` leaves them out. */
  pinnedOptions?: Option[];
}

/** Searches the active users that match `filter` on the server. */
export function UserSearch({
  filter,
  excludedId,
  pinnedOptions = [],
  ...selection
}: UserSearchProps): ReactElement {
  const { t } = useTranslation("admin");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useAdminUsers({ ...filter, active: true, search });

  const users = query.data?.pages.flatMap((page) => page.items) ?? [];
  const candidates = [
    ...(search ? [] : pinnedOptions),
    ...users.map(({ id, name, email }) => ({ id, title: name, subtitle: email })),
  ].filter(({ id }) => id !== excludedId);
  const options = [...new Map(candidates.map((option) => [option.id, option])).values()];

  return (
    <View style={styles.container}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("users.search")}
      />
      <QueryContent query={query}>
        {() => (
          <OptionList
            options={options}
            search={search}
            hasMore={query.hasNextPage}
            hasAvatars
            {...selection}
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps a sheet from collapsing as a search narrows.
  container: { gap: spacing.sm, minHeight: 360 },
});
