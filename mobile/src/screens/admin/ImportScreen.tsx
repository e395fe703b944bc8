import CircleCheck from "lucide-react-native/icons/circle-check";
import FileUp from "lucide-react-native/icons/file-up";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/admin/ErrorBanner";
import { ImportInstructions } from "@/components/admin/ImportInstructions";
import { ImportPreview } from "@/components/admin/ImportPreview";
import {
  ButtonRow,
  EmptyListMessage,
  InlineBanner,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  SegmentedTabs,
  SkeletonList,
} from "@/components/ui";
import { useImport } from "@/hooks/use-admin-files";
import { useIsOnline } from "@/hooks/use-is-online";
import type { ImportKind } from "@/lib/admin/types";
import type { AdminScreenProps } from "@/navigation/admin-routes";

const IMPORT_KINDS: ImportKind[] = ["locations", "users"];

export function ImportScreen({ navigation, route }: AdminScreenProps<"Import">): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation(["admin", "common"]);
  const isOnline = useIsOnline();
  const { preview, apply } = useImport(kind);

  function selectKind(nextKind: ImportKind): void {
    preview.reset();
    apply.reset();
    navigation.setParams({ kind: nextKind });
  }

  function chooseFile(): void {
    apply.reset();
    preview.mutate();
  }

  function renderContent(): ReactNode {
    if (apply.data) {
      const { createdCount, updatedCount } = apply.data;
      return (
        <EmptyListMessage
          icon={CircleCheck}
          variant="success"
          title={t("import.doneTitle")}
          message={t("import.doneMessage", { createdCount, updatedCount })}
          action={
            kind === "locations"
              ? { label: t("import.usersNext"), onPress: () => selectKind("users") }
              : undefined
          }
        />
      );
    }
    if (preview.data) {
      return <ImportPreview fileName={preview.data.document.name} result={preview.data.result} />;
    }
    return preview.isPending ? <SkeletonList /> : <ImportInstructions kind={kind} />;
  }

  function renderButtons(): ReactNode {
    if (apply.data) {
      return <LabeledButton label={t("common:actions.done")} onPress={navigation.goBack} />;
    }
    if (!preview.data?.result.changes.length) {
      return (
        <LabeledButton
          icon={FileUp}
          label={t("import.chooseFile")}
          loading={preview.isPending}
          onPress={chooseFile}
        />
      );
    }
    const { document, result } = preview.data;
    return (
      <ButtonRow>
        <LabeledButton
          variant="secondary"
          label={t("common:actions.cancel")}
          disabled={apply.isPending}
          onPress={() => selectKind(kind)}
        />
        <LabeledButton
          label={t("import.apply", { count: result.createdCount + result.updatedCount })}
          loading={apply.isPending}
          onPress={() => apply.mutate(document)}
        />
      </ButtonRow>
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t("import.title")} />}
      footer={
        <>
          <ErrorBanner error={preview.error ?? apply.error} />
          {renderButtons()}
        </>
      }
    >
      <SegmentedTabs
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={kind}
        onChange={selectKind}
      />
      {isOnline ? null : (
        <InlineBanner
          variant="warning"
          icon={WifiOff}
          title={t("offline.title")}
          message={t("offline.message")}
        />
      )}
      {renderContent()}
    </ScreenLayout>
  );
}
