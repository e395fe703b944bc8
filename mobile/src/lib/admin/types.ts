import type { operations } from "@/lib/api/generated/schema";
import type { Schemas } from "@/lib/api/types";

export type AdminPlant = Schemas["AdminPlant"];
export type AdminArea = Schemas["AdminArea"];
export type AdminZone = Schemas["AdminZone"];
export type AdminUser = Schemas["AdminUser"];
export type AdminUserSummary = Schemas["AdminUserSummary"];
export type AdminUserPatch = Schemas["PatchedAdminUserInputRequest"];
export type AdminSlaSetting = Schemas["AdminSlaSetting"];
export type AssignedHazard = Schemas["AssignedHazard"];
export type AuditEntry = Schemas["AuditEntry"];
export type FieldChange = Schemas["AdminFieldChange"];
export type RecordChange = Schemas["RecordChange"];
export type ImportIssue = Schemas["ImportIssue"];
export type ImportResult = Schemas["ImportResult"];
export type SetupFinding = Schemas["SetupFinding"];
export type FindingType = SetupFinding["type"];

export type ImportKind = operations["previewImport"]["parameters"]["path"]["kind"];
export type UserFilter = NonNullable<operations["listUsers"]["parameters"]["query"]>;
export type AuditFilter = NonNullable<operations["listAuditEntries"]["parameters"]["query"]>;
