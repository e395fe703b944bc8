import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/use-error-message";
import type { OutboxEntry } from "@/lib/hazards/types";
import sync from "@/locales/en/sync.json";

function isTranslatedField(name: string): name is keyof typeof sync.invalidFields {
  return Object.hasOwn(sync.invalidFields, name);
}

/** Says why the server refused `entry`, naming the invalid fields when it listed any. */
export function useRefusalMessage(entry: OutboxEntry | undefined): string {
  const { t } = useTranslation("sync");
  const getErrorMessage = useErrorMessage();
  // A field's path is dotted, as in "photoIds.0".
  const names = Object.keys(entry?.error?.fields ?? {}).flatMap((path) => path.split("."));
  const messages = [...new Set(names)]
    .filter(isTranslatedField)
    .map((name) => t(`invalidFields.${name}`));
  return messages.length > 0 ? messages.join(" ") : getErrorMessage(entry?.error?.code);
}
