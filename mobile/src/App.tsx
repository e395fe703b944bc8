import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";

import { AppProviders } from "@/components/app/AppProviders";
import { ErrorBoundary } from "@/components/app/ErrorBoundary";
import { SessionProvider } from "@/components/session/SessionProvider";
import { RootNavigator } from "@/navigation/RootNavigator";
import { useLinkListener } from "@/navigation/use-app-links";
import type { PlatformServices } from "@/platform/services";

export interface AppProps {
  services: PlatformServices;
  /** Shown below the sign-in form. */
  signInFooter?: ReactNode;
}

export function App({ services, signInFooter }: AppProps): ReactElement {
  useLinkListener();

  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <ErrorBoundary crashReporter={services.crashReporter}>
        <SessionProvider>
          <RootNavigator signInFooter={signInFooter} />
        </SessionProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
