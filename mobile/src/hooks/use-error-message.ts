import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ApiError, NetworkError } from "@/lib/api/errors";
import common from "@/locales/en/common.json";

function isTranslatedCode(code: unknown): code is keyof typeof common.errors {
  return typeof code === "string" && Object.hasOwn(common.errors, code);
}

/** Returns a function that translates an error, or an API error code, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof NetworkError) {
        return t("errors.network");
      }
      const code = error instanceof ApiError ? error.code : error;
      return t(`errors.${isTranslatedCode(code) ? code : "unknown"}`);
    },
    [t],
  );
}
