import type { ReactElement } from "react";

import { InlineBanner } from "@/components/ui";
import { useAdminErrorMessage } from "@/hooks/use-admin-error-message";

/** `error` is an error or an error code. Renders nothing without one. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useAdminErrorMessage();
  return error ? <InlineBanner variant="danger" message={getErrorMessage(error)} /> : null;
}
