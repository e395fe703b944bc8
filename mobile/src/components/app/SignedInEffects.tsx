import { useEffect, type ReactElement } from "react";

import { AlertsProvider } from "@/components/notifications/AlertsProvider";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useLanguageSync } from "@/hooks/use-language-sync";
import { useServices } from "@/hooks/use-services";

/** Draws nothing. Runs the effects that last as long as the session. */
export function SignedInEffects(): ReactElement {
  const { crashReporter } = useServices();
  const userId = useCurrentUser().id;
  useLanguageSync();

  useEffect(() => {
    crashReporter.setUserId(userId);
    return () => crashReporter.setUserId(null);
  }, [crashReporter, userId]);

  return <AlertsProvider />;
}
