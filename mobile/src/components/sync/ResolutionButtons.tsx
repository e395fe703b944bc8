import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LabeledButton, showToast, useConfirm } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useResolveChange } from "@/hooks/use-outbox";
import { getChangePhotos } from "@/lib/hazards/changes";
import type { LocalHazard, OutboxEntry } from "@/lib/hazards/types";
import { getResolutions, type Resolution } from "@/lib/sync/resolutions";

interface ResolutionButtonsProps {
  entry: OutboxEntry;
  hazard: LocalHazard | null;
}

export function ResolutionButtons({ entry, hazard }: ResolutionButtonsProps) {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const resolveChange = useResolveChange();
  const isReport = entry.type === "create_hazard";
  const resolutions = getResolutions(entry, hazard, user);
  const keepingResolutions = resolutions.filter((resolution) => resolution !== "discard");
  const isCorrectable = isReport && !resolutions.includes("resend_with_current_time");

  async function confirmLoss(resolution: Resolution): Promise<boolean> {
    if (resolution === "discard") {
      return confirm({
        title: t(isReport ? "discard.reportTitle" : "discard.changeTitle"),
        message: t("discard.message"),
        confirmLabel: t("resolutions.discard"),
        destructive: true,
      });
    }
    if (resolution === "post_as_comment" && getChangePhotos(entry).length > 0) {
      return confirm({
        title: t("dropPhotos.title"),
        message: t("dropPhotos.message"),
        confirmLabel: t("resolutions.post_as_comment"),
      });
    }
    return true;
  }

  async function applyResolution(resolution: Resolution) {
    if (!(await confirmLoss(resolution))) return;
    try {
      await resolveChange.mutateAsync({ changeId: entry.id, resolution });
    } catch (error) {
      showToast(getErrorMessage(error), "error");
      return;
    }
    // A discarded report no longer exists, so its detail screen would have nothing to show.
    if (isReport && resolution === "discard") navigation.navigate("Tabs", undefined, { pop: true });
  }

  return (
    <>
      {isCorrectable ? (
        <LabeledButton
          size="medium"
          label={t("resolutions.correct")}
          onPress={() => navigation.navigate("NewReport", { hazardId: entry.hazardId })}
        />
      ) : null}
      {keepingResolutions.map((resolution, index) => (
        <LabeledButton
          key={resolution}
          size="medium"
          variant={index === 0 && !isCorrectable ? "primary" : "secondary"}
          label={t(
            isReport && resolution === "apply_again"
              ? "resolutions.sendAgain"
              : `resolutions.${resolution}`,
          )}
          disabled={resolveChange.isPending}
          onPress={() => void applyResolution(resolution)}
        />
      ))}
      <LabeledButton
        size="medium"
        variant="dangerText"
        label={t("resolutions.discard")}
        disabled={resolveChange.isPending}
        onPress={() => void applyResolution("discard")}
      />
    </>
  );
}
