import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChangeCard } from "@/components/admin/ChangeCard";
import { PagedList } from "@/components/admin/PagedList";
import { EmptyListMessage, ScreenHeader, ScreenLayout, SearchField } from "@/components/ui";
import { useAuditEntries } from "@/hooks/use-admin-queries";
import { useSearchText } from "@/hooks/use-search-text";
import { useFormat } from "@/hooks/use-format";
import type { AuditEntry } from "@/lib/admin/types";
import type { AdminScreenProps } from "@/navigation/admin-routes";
import { spacing } from "@/theme";

export function ChangeLogScreen({
  navigation,
  route,
}: AdminScreenProps<"ChangeLog">): ReactElement {
  const { t } = useTranslation("admin");
  const { formatDateTime } = useFormat();
  const { search, fieldProps } = useSearchText();
  const query = useAuditEntries({ search, importId: route.params?.importId });

  function renderEntry(entry: AuditEntry): ReactElement {
    const openImport = () =>
      navigation.push("ChangeLog", { importId: entry.id, fileName: entry.targetName });
    return (
      <ChangeCard
        change={entry}
        heading={`${t(`targetTypes.${entry.targetType}`)} · ${t(`log.actions.${entry.action}`)}`}
        footnote={`${entry.actorName ?? t("log.commandLine")} · ${formatDateTime(entry.at)}`}
        onPress={entry.action === "imported" ? openImport : undefined}
      />
    );
  }

  return (
    <ScreenLayout
      scrollable={false}
      header={<ScreenHeader title={route.params?.fileName ?? t("log.title")} />}
    >
      <SearchField {...fieldProps} placeholder={t("log.search")} style={styles.search} />
      <PagedList
        query={query}
        renderItem={renderEntry}
        emptyMessage={
          <EmptyListMessage icon={ScrollText} message={t(search ? "noMatches" : "log.empty")} />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { marginVertical: spacing.xs, marginHorizontal: spacing.gutter },
});
