import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FindingType, ImportKind } from "@/lib/admin/types";

export type AdminStackParamList = {
  AdminHome: undefined;
  Finding: { type: FindingType };
  Locations: undefined;
  Plant: { plantId: string };
  Zone: { zoneId: string };
  Users: { plantId?: string } | undefined;
  User: { userId: string };
  Reassign: { userId: string; shouldDeactivate: boolean };
  SlaSettings: undefined;
  Import: { kind: ImportKind };
  ChangeLog: { importId: number; fileName: string } | undefined;
};

export type AdminScreenProps<Name extends keyof AdminStackParamList> = NativeStackScreenProps<
  AdminStackParamList,
  Name
>;
