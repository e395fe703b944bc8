import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";

import { queryKeys } from "@/hooks/query-keys";
import { useIsOnline } from "@/hooks/use-is-online";
import { AdminHomeScreen } from "@/screens/admin/AdminHomeScreen";
import { ChangeLogScreen } from "@/screens/admin/ChangeLogScreen";
import { FindingScreen } from "@/screens/admin/FindingScreen";
import { ImportScreen } from "@/screens/admin/ImportScreen";
import { LocationsScreen } from "@/screens/admin/LocationsScreen";
import { PlantScreen } from "@/screens/admin/PlantScreen";
import { ReassignScreen } from "@/screens/admin/ReassignScreen";
import { SlaSettingsScreen } from "@/screens/admin/SlaSettingsScreen";
import { UserScreen } from "@/screens/admin/UserScreen";
import { UsersScreen } from "@/screens/admin/UsersScreen";
import { ZoneScreen } from "@/screens/admin/ZoneScreen";

import type { AdminStackParamList } from "./admin-routes";
import { stackScreenOptions } from "./screen-options";

const Stack = createNativeStackNavigator<AdminStackParamList>();

function useReloadOnReconnect(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.admin() }, { cancelRefetch: false });
    }
  }, [isOnline, queryClient]);
}

export function AdminNavigator(): ReactElement {
  useReloadOnReconnect();
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="AdminHome" component={AdminHomeScreen} />
      <Stack.Screen name="Finding" component={FindingScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="Plant" component={PlantScreen} />
      <Stack.Screen name="Zone" component={ZoneScreen} />
      <Stack.Screen name="Users" component={UsersScreen} />
      <Stack.Screen name="User" component={UserScreen} />
      <Stack.Screen name="Reassign" component={ReassignScreen} />
      <Stack.Screen name="SlaSettings" component={SlaSettingsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ChangeLog" component={ChangeLogScreen} />
    </Stack.Navigator>
  );
}
