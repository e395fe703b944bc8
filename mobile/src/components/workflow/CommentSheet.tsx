import { useTranslation } from "react-i18next";

import { useCurrentUser } from "@/hooks/use-current-user";
import { addCommentSchema } from "@/lib/hazards/schemas";
import { LIMITS } from "@/lib/hazards/workflow";

import { NoteSheet, type NoteSheetProps } from "./NoteSheet";

type CommentSheetProps = Pick<NoteSheetProps, "hazard" | "onClose" | "draft" | "children">;

export function CommentSheet({ hazard, ...sheetProps }: CommentSheetProps) {
  const { t } = useTranslation("hazards");
  const user = useCurrentUser();
  const isAnonymous = hazard.confidential && hazard.reporterId === user.id;
  return (
    <NoteSheet
      {...sheetProps}
      hazard={hazard}
      title={t("comments.add")}
      field={{
        label: t("comments.field"),
        placeholder: t("comments.placeholder"),
        hint: isAnonymous ? t("comments.confidentialHint") : undefined,
        limit: LIMITS.comment,
      }}
      noteSchema={addCommentSchema.shape.text}
      submitLabel={t("comments.post")}
      buildChange={(text) => ({ type: "add_comment", payload: { text } })}
    />
  );
}
