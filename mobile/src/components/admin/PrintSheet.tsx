import { useLocales } from "expo-localization";
import Printer from "lucide-react-native/icons/printer";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ButtonRow, LabeledButton, ModalSheet, OptionRow, ThemedText } from "@/components/ui";
import { useOutputLabels, type LabelTarget, type Paper } from "@/hooks/use-admin-files";

import { ErrorBanner } from "./ErrorBanner";

const PAPERS: Paper[] = ["a4", "letter"];
const LETTER_REGION_CODES = ["US", "CA", "MX", "CL", "CO", "PH"];

interface PrintSheetProps {
  target: LabelTarget;
  name: string;
  onClose: () => void;
}

export function PrintSheet({ target, name, onClose }: PrintSheetProps): ReactElement {
  const { t } = useTranslation("admin");
  const isLetterRegion = LETTER_REGION_CODES.includes(useLocales()[0].regionCode ?? "");
  const [paper, setPaper] = useState<Paper>(isLetterRegion ? "letter" : "a4");
  const labels = useOutputLabels(target);

  function getButtonProps(output: "print" | "share") {
    return {
      label: t(`print.${output}`),
      disabled: labels.isPending,
      loading: labels.isPending && labels.variables.output === output,
      onPress: () => labels.mutate({ paper, output }, { onSuccess: onClose }),
    };
  }

  return (
    <ModalSheet
      title={t(`print.${target.kind}Title`)}
      subtitle={name}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={labels.error} />
          <ButtonRow>
            <LabeledButton variant="secondary" {...getButtonProps("share")} />
            <LabeledButton icon={Printer} {...getButtonProps("print")} />
          </ButtonRow>
        </>
      }
    >
      <ThemedText color="textSecondary">{t(`print.${target.kind}Hint`)}</ThemedText>
      {PAPERS.map((option) => (
        <OptionRow
          key={option}
          title={t(`print.${option}`)}
          subtitle={t(`print.${option}Size`)}
          selected={option === paper}
          onPress={() => setPaper(option)}
        />
      ))}
    </ModalSheet>
  );
}
