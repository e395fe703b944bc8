import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { KeptContent } from "@/components/sync/KeptContent";
import { InlineBanner, LabeledButton, showToast, SurfaceCard } from "@/components/ui";
import { useActionDraft } from "@/hooks/use-action-draft";
import { useDeleteDraft } from "@/hooks/use-draft";
import { getActionText } from "@/lib/hazards/changes";
import type { LocalHazard } from "@/lib/hazards/types";
import { getActionDraftKey } from "@/lib/resolving/action-form";

import { CommentSheet } from "./CommentSheet";
import { useConfirmDraftDiscard } from "./use-confirm-draft-discard";

interface OrphanedDraftCardProps {
  hazardId: string;
  /** Null when the user may no longer open the hazard, and so cannot comment on it. */
  hazard: LocalHazard | null;
}

/** Shows the Action Form draft, if any, of a user who can no longer add an action to the hazard. */
export function OrphanedDraftCard({ hazardId, hazard }: OrphanedDraftCardProps) {
  const { t } = useTranslation(["hazards", "sync"]);
  const values = useActionDraft(hazardId);
  const confirmDraftDiscard = useConfirmDraftDiscard();
  const deleteDraft = useDeleteDraft();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (values === null) return null;

  const draftKey = getActionDraftKey(hazardId);
  const text = getActionText(values);
  const photoIds = [...values.beforePhotoIds, ...values.afterPhotoIds];

  async function discardDraft(): Promise<void> {
    if (!(await confirmDraftDiscard())) return;
    deleteDraft.mutate(draftKey, { onError: () => showToast(t("saveFailed"), "error") });
  }

  return (
    <SurfaceCard>
      <InlineBanner
        variant="warning"
        icon={FilePenLine}
        title={t("orphanedDraft.title")}
        message={t("orphanedDraft.message")}
      />
      <KeptContent text={text} photoIds={photoIds} />
      {hazard && text ? (
        <LabeledButton
          size="medium"
          label={t("sync:resolutions.post_as_comment")}
          onPress={() => setSheetOpen(true)}
        />
      ) : null}
      <LabeledButton
        size="medium"
        variant="dangerText"
        label={t("orphanedDraft.discard")}
        onPress={() => void discardDraft()}
      />
      {hazard && isSheetOpen ? (
        <CommentSheet
          hazard={hazard}
          draft={{ key: draftKey, text }}
          onClose={() => setSheetOpen(false)}
        >
          {photoIds.length > 0 ? (
            <InlineBanner variant="warning" message={t("sync:dropPhotos.message")} />
          ) : null}
        </CommentSheet>
      ) : null}
    </SurfaceCard>
  );
}
