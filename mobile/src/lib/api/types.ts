import type { components, paths } from "./generated/schema";

export type Schemas = components["schemas"];

export type SignInResponse =
  paths["/auth/verify-code"]["post"]["responses"][200]["content"]["application/json"];
export type CurrentUser = Schemas["CurrentUser"];
export type Role = CurrentUser["roles"][number];

export type Reference = Schemas["Reference"];
export type Plant = Reference["plants"][number];
export type Area = Reference["areas"][number];
export type Zone = Reference["zones"][number];
export type ReferenceUser = Reference["users"][number];

export type PullResponse = Schemas["PullResponse"];
export type PushResponse = Schemas["PushResponse"];
export type PushResult = Schemas["ChangeResult"];
export type OpenSummary = Schemas["OpenSummary"];

export type Hazard = Schemas["Hazard"];
export type HazardAction = Hazard["actions"][number];
export type HazardEvent = Hazard["events"][number];
export type HazardStatus = Hazard["status"];
export type Risk = Hazard["risk"];
export type Category = Hazard["category"];
export type ControlType = NonNullable<HazardAction["controlType"]>;
export type PhotoKind = Hazard["photos"][number]["kind"];
export type RemoteHazardFilter = NonNullable<paths["/hazards"]["get"]["parameters"]["query"]>;
