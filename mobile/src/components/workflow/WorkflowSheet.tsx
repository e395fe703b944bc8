import { useState } from "react";

import { CloseSheet } from "./CloseSheet";
import { CommentSheet } from "./CommentSheet";
import { FirstResponseSheet } from "./FirstResponseSheet";
import { ReassignSheet } from "./ReassignSheet";
import { RejectSheet } from "./RejectSheet";
import { ReturnSheet } from "./ReturnSheet";
import { ReviewSheet } from "./ReviewSheet";
import type { WorkflowSheetProps } from "./sheet-props";

function ReviewOrRejectSheet(props: WorkflowSheetProps) {
  const [rejectionNote, setRejectionNote] = useState<string | null>(null);
  return rejectionNote === null ? (
    <ReviewSheet {...props} onReject={setRejectionNote} />
  ) : (
    <RejectSheet {...props} initialNote={rejectionNote} />
  );
}

const SHEETS = {
  review_hazard: ReviewOrRejectSheet,
  assign_hazard: ReassignSheet,
  return_hazard: ReturnSheet,
  close_hazard: CloseSheet,
  record_first_response: FirstResponseSheet,
  add_comment: CommentSheet,
};

export type WorkflowSheetType = keyof typeof SHEETS;

export function WorkflowSheet({
  type,
  ...props
}: WorkflowSheetProps & { type: WorkflowSheetType }) {
  const Sheet = SHEETS[type];
  return <Sheet {...props} />;
}
