import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Info from "lucide-react-native/icons/info";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { IconText } from "@/components/hazards/IconText";
import { ButtonRow, LabeledButton } from "@/components/ui";
import type { PinnedCommand, PinnedType } from "@/lib/resolving/pinned-commands";

const COMMAND_ICONS: Partial<Record<PinnedType, LucideIcon>> = {
  record_first_response: ShieldCheck,
  acknowledge_hazard: Check,
  close_hazard: Check,
};

interface CommandBarProps {
  commands: readonly PinnedCommand[];
  hasActionDraft: boolean;
  isSaving: boolean;
  onPress: (type: PinnedType) => void;
}

export function CommandBar({ commands, hasActionDraft, isSaving, onPress }: CommandBarProps) {
  const { t } = useTranslation("hazards");
  const blockedReason = commands.find((command) => command.blockedReason)?.blockedReason;

  return (
    <>
      {blockedReason ? <IconText icon={Info} text={t(`blocked.${blockedReason}`)} /> : null}
      <ButtonRow>
        {commands.map((command, index) => (
          <LabeledButton
            key={command.type}
            label={t(
              command.type === "add_action" && hasActionDraft
                ? "actionForm.resume"
                : `commands.${command.type}`,
            )}
            icon={COMMAND_ICONS[command.type]}
            variant={index === commands.length - 1 ? "primary" : "secondary"}
            disabled={command.blockedReason !== null || isSaving}
            onPress={() => onPress(command.type)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
