import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";

import { SignedInEffects } from "@/components/app/SignedInEffects";
import { SheetProvider } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { useAppliedLanguage } from "@/hooks/use-language-preference";
import { useSignedOutPushCleanup } from "@/hooks/use-signed-out-push-cleanup";
import { ActionFormScreen } from "@/screens/ActionFormScreen";
import { HazardDetailScreen } from "@/screens/HazardDetailScreen";
import { HazardListScreen } from "@/screens/HazardListScreen";
import { NewReportScreen } from "@/screens/NewReportScreen";
import { PasskeysScreen } from "@/screens/PasskeysScreen";
import { PhotoViewerScreen } from "@/screens/PhotoViewerScreen";
import { ScanScreen } from "@/screens/ScanScreen";
import { SignInScreen } from "@/screens/SignInScreen";
import { SyncScreen } from "@/screens/SyncScreen";
import { VerifyCodeScreen } from "@/screens/VerifyCodeScreen";

import { AdminNavigator } from "./AdminNavigator";
import { navigationRef } from "./navigation-ref";
import { navigationTheme, slideUpScreenOptions, stackScreenOptions } from "./screen-options";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

function SignedInStack(): ReactElement {
  return (
    <SheetProvider>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="HazardDetail" component={HazardDetailScreen} />
        <Stack.Screen name="HazardList" component={HazardListScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        <Stack.Screen name="Admin" component={AdminNavigator} />
        <Stack.Group screenOptions={slideUpScreenOptions}>
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="NewReport" component={NewReportScreen} />
          <Stack.Screen name="ActionForm" component={ActionFormScreen} />
        </Stack.Group>
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: "fade", gestureEnabled: false }}
        />
      </Stack.Navigator>
      <SignedInEffects />
    </SheetProvider>
  );
}

export function RootNavigator({ signInFooter }: { signInFooter?: ReactNode }): ReactElement | null {
  const { status } = useAuth();
  const isLanguageLoaded = useAppliedLanguage();
  useSignedOutPushCleanup();
  if (status === "loading" || !isLanguageLoaded) {
    return null;
  }

  return (
    <NavigationContainer
      key={status}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={hideSplashScreen}
    >
      {status === "signedIn" ? (
        <SignedInStack />
      ) : (
        <Stack.Navigator screenOptions={stackScreenOptions}>
          <Stack.Screen name="SignIn">{() => <SignInScreen footer={signInFooter} />}</Stack.Screen>
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
