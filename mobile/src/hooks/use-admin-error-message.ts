import { useTranslation } from "react-i18next";

import { ApiError, NetworkError } from "@/lib/api/errors";
import admin from "@/locales/en/admin.json";

import { useErrorMessage } from "./use-error-message";

function isAdminErrorCode(code: unknown): code is keyof typeof admin.errors {
  return typeof code === "string" && Object.hasOwn(admin.errors, code);
}

export function getErrorCode(error: unknown): string {
  if (error instanceof NetworkError) {
    return "network";
  }
  return error instanceof ApiError ? error.code : "unknown";
}

/** Returns a function that translates an error or a code. `value` is the text that it quotes. */
export function useAdminErrorMessage(): (error: unknown, value?: string) => string {
  const { t } = useTranslation("admin");
  const getCommonErrorMessage = useErrorMessage();
  return (error, value = "") => {
    const code = typeof error === "string" ? error : getErrorCode(error);
    return isAdminErrorCode(code) ? t(`errors.${code}`, { value }) : getCommonErrorMessage(code);
  };
}
