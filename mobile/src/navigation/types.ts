import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PhotoKind, RemoteHazardFilter } from "@/lib/api/types";

export type TabParamList = {
  Report: undefined;
  MyItems: undefined;
  Dashboard: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: undefined;
  NewReport: { zoneId?: string; qrToken?: string; hazardId?: string } | undefined;
  HazardDetail: { hazardId: string };
  ActionForm: { hazardId: string };
  PhotoViewer: { photoIds: string[]; index: number; photoKinds?: PhotoKind[] };
  HazardList: { title: string; filter: RemoteHazardFilter };
  Sync: undefined;
  Passkeys: undefined;
  Admin: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
