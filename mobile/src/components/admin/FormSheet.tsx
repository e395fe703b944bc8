import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LabeledButton, ModalSheet } from "@/components/ui";

import { ErrorBanner } from "./ErrorBanner";

interface FormSheetProps {
  title: string;
  subtitle?: string;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  error: unknown;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  isSaving,
  error,
  onSave,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      {...sheetProps}
      footer={
        <>
          <ErrorBanner error={error} />
          <LabeledButton label={t("actions.save")} loading={isSaving} onPress={onSave} />
        </>
      }
    />
  );
}
