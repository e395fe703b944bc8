import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SearchField } from "@/components/ui";
import { useAdminUsers } from "@/hooks/use-admin-queries";
import { useSearchText } from "@/hooks/use-search-text";
import type { UserFilter } from "@/lib/admin/types";

import { OptionList, optionSearchStyles, type Option, type SelectionProps } from "./OptionList";
import { QueryContent } from "./QueryContent";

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
  const { search, fieldProps } = useSearchText();
  const query = useAdminUsers({ ...filter, active: true, search });

  const users = query.data?.pages.flatMap((page) => page.items) ?? [];
  const candidates = [
    ...(search ? [] : pinnedOptions),
    ...users.map(({ id, name, email }) => ({ id, title: name, subtitle: email })),
  ].filter(({ id }) => id !== excludedId);
  const options = [...new Map(candidates.map((option) => [option.id, option])).values()];

  return (
    <View style={optionSearchStyles.container}>
      <SearchField {...fieldProps} placeholder={t("users.search")} />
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
