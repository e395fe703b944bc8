import { NavigationContainer, type ParamListBase } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, waitFor } from "@testing-library/react-native";
import type { ComponentType, ReactNode } from "react";

import { AppProviders } from "@/components/app/AppProviders";
import { SessionProvider } from "@/components/session/SessionProvider";
import { SheetProvider } from "@/components/ui";
import { useAuth } from "@/hooks/use-auth";
import { navigationRef } from "@/navigation/navigation-ref";
import { stackScreenOptions } from "@/navigation/screen-options";

import { prepareDevice, type DeviceOptions, type TestDevice } from "./prepare-device";

const Stack = createNativeStackNavigator<ParamListBase>();

const TESTED_ROUTE_NAME = "Tested";
const STUB_ROUTE_NAMES = [
  "Tabs",
  "VerifyCode",
  "Scan",
  "NewReport",
  "HazardDetail",
  "ActionForm",
  "PhotoViewer",
  "HazardList",
  "Sync",
  "Passkeys",
  "Admin",
];

function StubScreen(): null {
  return null;
}

function SessionGate({ children }: { children: ReactNode }): ReactNode {
  return useAuth().status === "loading" ? null : children;
}

/** Returns the route on top of the stack. After going back from the tested screen, it is "Tabs". */
export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

/** Renders one screen with the real providers. Every other route is an empty stub. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, ...options }: DeviceOptions & { params?: object } = {},
): Promise<TestDevice> {
  const device = await prepareDevice(options);
  const initialState = {
    index: 1,
    routes: [{ name: "Tabs" }, { name: TESTED_ROUTE_NAME, params }],
  };

  render(
    <AppProviders services={device.services}>
      <SessionProvider>
        <SessionGate>
          <NavigationContainer ref={navigationRef} initialState={initialState}>
            <SheetProvider>
              <Stack.Navigator screenOptions={stackScreenOptions}>
                <Stack.Screen name={TESTED_ROUTE_NAME} component={Screen as ComponentType} />
                {STUB_ROUTE_NAMES.map((name) => (
                  <Stack.Screen key={name} name={name} component={StubScreen} />
                ))}
              </Stack.Navigator>
            </SheetProvider>
          </NavigationContainer>
        </SessionGate>
      </SessionProvider>
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return device;
}
