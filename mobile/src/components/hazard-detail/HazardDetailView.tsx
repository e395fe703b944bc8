import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { ExportRecordButton } from "@/components/exports/ExportRecordButton";
import { DeliveryCard } from "@/components/sync/DeliveryCard";
import { UnsentChangesCard } from "@/components/sync/UnsentChangesCard";
import { ScreenHeader, ScreenLayout } from "@/components/ui";
import { CommandBar } from "@/components/workflow/CommandBar";
import { OrphanedDraftCard } from "@/components/workflow/OrphanedDraftCard";
import { useSaveChange } from "@/components/workflow/use-save-change";
import { WorkflowSheet, type WorkflowSheetType } from "@/components/workflow/WorkflowSheet";
import { useActionDraft } from "@/hooks/use-action-draft";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useReference } from "@/hooks/use-reference";
import { useSyncNow } from "@/hooks/use-sync-now";
import { getAvailableCommands } from "@/lib/hazards/commands";
import type { LocalHazard } from "@/lib/hazards/types";
import { getPinnedCommands, type PinnedType } from "@/lib/resolving/pinned-commands";

import { ActionList } from "./ActionList";
import { AssignmentCard } from "./AssignmentCard";
import { CommentList } from "./CommentList";
import { EarlierFixesCard } from "./EarlierFixesCard";
import { EvidenceGallery } from "./EvidenceGallery";
import { HazardNotices } from "./HazardNotices";
import { HazardSummary } from "./HazardSummary";
import { Timeline } from "./Timeline";
import { TimersCard } from "./TimersCard";

export function HazardDetailView({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  const navigation = useNavigation();
  const user = useCurrentUser();
  const refreshProps = usePullToRefresh(useSyncNow());
  const { saveChange, isSaving } = useSaveChange(hazard);
  const hasActionDraft = useActionDraft(hazard.id) !== null;
  // Loaded ahead of the Review sheet, which preselects an assignee as it opens.
  useReference();
  const [sheet, setSheet] = useState<{ type: WorkflowSheetType; hazard: LocalHazard } | null>(null);
  // The sections below the first screenful mount after it has been painted.
  const showsLowerSections = useDeferredValue(true, false);

  const commands = getAvailableCommands(hazard, user);
  const pinnedCommands = getPinnedCommands(commands);
  const canAddAction = commands.some(({ type }) => type === "add_action");
  const canReassign = commands.some(
    ({ type, blockedReason }) => type === "assign_hazard" && !blockedReason,
  );

  function openSheet(type: WorkflowSheetType): void {
    setSheet({ type, hazard });
  }

  function runCommand(type: PinnedType): void {
    if (type === "acknowledge_hazard" || type === "submit_for_validation")
      void saveChange({ type, payload: {} });
    else if (type === "add_action") navigation.navigate("ActionForm", { hazardId: hazard.id });
    else openSheet(type);
  }

  return (
    <>
      <ScreenLayout
        testID="hazard-detail"
        header={
          <ScreenHeader
            title={hazard.refNo ?? t("detail.unnumberedTitle")}
            trailing={<ExportRecordButton hazard={hazard} />}
          />
        }
        footer={
          pinnedCommands.length > 0 ? (
            <CommandBar
              commands={pinnedCommands}
              hasActionDraft={hasActionDraft}
              isSaving={isSaving}
              onPress={runCommand}
            />
          ) : null
        }
        {...refreshProps}
      >
        <UnsentChangesCard hazard={hazard} />
        {hasActionDraft && !canAddAction ? (
          <OrphanedDraftCard hazardId={hazard.id} hazard={hazard} />
        ) : null}
        <DeliveryCard hazard={hazard} />
        <EvidenceGallery hazard={hazard} />
        <HazardSummary hazard={hazard} />
        <HazardNotices hazard={hazard} />
        <TimersCard hazard={hazard} />
        {showsLowerSections ? (
          <>
            <ActionList hazard={hazard} />
            <AssignmentCard
              hazard={hazard}
              onReassign={canReassign ? () => openSheet("assign_hazard") : undefined}
            />
            <EarlierFixesCard hazard={hazard} />
            <CommentList hazard={hazard} onAddComment={() => openSheet("add_comment")} />
            <Timeline events={hazard.events} />
          </>
        ) : null}
      </ScreenLayout>
      {sheet ? <WorkflowSheet {...sheet} onClose={() => setSheet(null)} /> : null}
    </>
  );
}
