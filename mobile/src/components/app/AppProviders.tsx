import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmDialog } from "@/components/ui";
import { ServicesContext } from "@/hooks/use-services";
import { i18n } from "@/lib/i18n";
import type { PlatformServices } from "@/platform/services";

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

/** The contexts that do not depend on the session. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              {children}
              <ConfirmDialog />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
