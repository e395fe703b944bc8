import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { ExpandableText } from "@/components/hazards/ExpandableText";
import { LabeledButton, SurfaceCard } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { LocalHazard } from "@/lib/hazards/types";

import { DetailSection } from "./DetailSection";
import { PersonHeader } from "./PersonHeader";

export function CommentList({
  hazard,
  onAddComment,
}: {
  hazard: LocalHazard;
  onAddComment: () => void;
}) {
  const { t } = useTranslation("hazards");
  const { formatDateTime } = useFormat();
  // A comment's id is the id of the change that adds it.
  const unsentIds = hazard.outboxEntries.map(({ id }) => id);

  return (
    <DetailSection title={t("comments.title")}>
      {hazard.comments.map((comment) => (
        <SurfaceCard key={comment.id}>
          <PersonHeader
            name={comment.authorName ?? t("comments.anonymous")}
            subtitle={
              unsentIds.includes(comment.id) ? t("row.pending") : formatDateTime(comment.at)
            }
          />
          <ExpandableText text={comment.text} />
        </SurfaceCard>
      ))}
      <LabeledButton
        label={t("comments.add")}
        icon={MessageCircle}
        variant="secondary"
        size="medium"
        onPress={onAddComment}
      />
    </DetailSection>
  );
}
