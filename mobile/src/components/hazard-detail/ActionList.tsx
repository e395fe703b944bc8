import { parseISO } from "date-fns/parseISO";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExpandableText } from "@/components/hazards/ExpandableText";
import { IconText } from "@/components/hazards/IconText";
import { SurfaceCard, ThemedText } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { HazardAction } from "@/lib/api/types";
import type { LocalHazard } from "@/lib/hazards/types";
import { getActionEvidence, isFeatured } from "@/lib/resolving/evidence";

import { ControlTypeLabel } from "./ControlTypeLabel";
import { DetailSection } from "./DetailSection";
import { EvidenceThumbnails } from "./EvidenceThumbnails";
import { PersonHeader } from "./PersonHeader";

function ActionCard({ hazard, action }: { hazard: LocalHazard; action: HazardAction }) {
  const { t } = useTranslation("hazards");
  const { formatDate } = useFormat();
  const photos = getActionEvidence(action);

  return (
    <SurfaceCard>
      <PersonHeader
        name={action.byUserName}
        subtitle={t("actions.completed", { date: formatDate(parseISO(action.completedOn)) })}
        trailing={action.controlType ? <ControlTypeLabel controlType={action.controlType} /> : null}
      />
      <ExpandableText text={action.description} />
      {action.rootCause ? (
        <View>
          <ThemedText variant="metadata" color="textMuted">
            {t("actions.rootCause")}
          </ThemedText>
          <ExpandableText text={action.rootCause} />
        </View>
      ) : null}
      {photos.every(({ id }) => isFeatured(hazard, id)) ? null : (
        <EvidenceThumbnails hazard={hazard} photos={photos} />
      )}
      {action.returnCount < hazard.returnCount ? (
        <IconText icon={Undo2} text={t("actions.superseded")} />
      ) : null}
    </SurfaceCard>
  );
}

export function ActionList({ hazard }: { hazard: LocalHazard }) {
  const { t } = useTranslation("hazards");
  if (hazard.actions.length === 0) return null;
  return (
    <DetailSection title={t("actions.title")}>
      {[...hazard.actions].reverse().map((action) => (
        <ActionCard key={action.id} hazard={hazard} action={action} />
      ))}
    </DetailSection>
  );
}
