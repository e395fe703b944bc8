import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  GroupedList,
  InlineBanner,
  ListRow,
  SectionLabel,
  SurfaceCard,
  ThemedText,
} from "@/components/ui";
import { useAdminErrorMessage } from "@/hooks/use-admin-error-message";
import { useFormat } from "@/hooks/use-format";
import type { ImportIssue, ImportResult } from "@/lib/admin/types";

import { ChangeCard } from "./ChangeCard";

const COUNT_NAMES = ["createdCount", "updatedCount", "unchangedCount"] as const;

function IssueList({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation("admin");
  const getErrorMessage = useAdminErrorMessage();
  const { issues, issueCount } = result;

  function formatPosition({ row, column }: ImportIssue): string {
    if (row === null) {
      return t("import.wholeFile");
    }
    return column ? t("import.cell", { row, column }) : t("import.row", { row });
  }

  return (
    <>
      <InlineBanner
        variant="danger"
        title={t("import.issueCount", { count: issueCount })}
        message={t("import.issueHint")}
      />
      <GroupedList
        footer={
          issueCount > issues.length
            ? t("showingFirst", { shown: issues.length, total: issueCount })
            : undefined
        }
      >
        {issues.map((issue, index) => (
          <ListRow
            key={index}
            title={formatPosition(issue)}
            subtitle={getErrorMessage(issue.code, issue.value)}
          />
        ))}
      </GroupedList>
    </>
  );
}

function ChangeList({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation("admin");
  const { formatNumber } = useFormat();
  const shown = result.changes.length;
  const total = result.createdCount + result.updatedCount;

  return (
    <>
      <SurfaceCard style={styles.counts}>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible style={styles.count}>
            <ThemedText variant="pageTitle" tabular>
              {formatNumber(result[name])}
            </ThemedText>
            <ThemedText variant="supporting" color="textSecondary" align="center">
              {t(`import.${name}`)}
            </ThemedText>
          </View>
        ))}
      </SurfaceCard>
      {total === 0 ? (
        <InlineBanner variant="success" message={t("import.nothingToChange")} />
      ) : (
        <SectionLabel
          label={total > shown ? t("showingFirst", { shown, total }) : t("import.changes")}
        />
      )}
      {result.changes.map((change, index) => (
        <ChangeCard
          key={index}
          change={change}
          heading={`${t(`targetTypes.${change.targetType}`)} · ${t(change.action === "created" ? "import.willAdd" : "import.willChange")}`}
        />
      ))}
    </>
  );
}

export function ImportPreview({
  fileName,
  result,
}: {
  fileName: string;
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation("admin");
  return (
    <>
      <GroupedList>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={
            result.rowCount > 0 ? t("import.rowCount", { count: result.rowCount }) : undefined
          }
        />
      </GroupedList>
      {result.ignoredColumns.length > 0 ? (
        <InlineBanner
          variant="warning"
          message={t("import.ignoredColumns", { columns: result.ignoredColumns.join(", ") })}
        />
      ) : null}
      {result.issueCount > 0 ? <IssueList result={result} /> : <ChangeList result={result} />}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row" },
  count: { flex: 1, alignItems: "center" },
});
