// Generated from backend/openapi.yaml by `npm run generate:api`.

export interface paths {
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAppleAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAndroidAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/areas": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createArea"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/areas/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteArea"];
        options?: never;
        head?: never;
        patch: operations["updateArea"];
        trace?: never;
    };
    "/admin/audit-log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/imports/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["applyImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/imports/{kind}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/imports/{kind}/template.{extension}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getImportTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/plants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPlants"];
        put?: never;
        post: operations["createPlant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/plants/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPlant"];
        put?: never;
        post?: never;
        delete: operations["deletePlant"];
        options?: never;
        head?: never;
        patch: operations["updatePlant"];
        trace?: never;
    };
    "/admin/plants/{id}/labels.pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPlantLabels"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/setup-check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSetupCheck"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/sla-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSlaSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/sla-settings/{risk}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["updateSlaSetting"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/time-zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTimeZones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listUsers"];
        put?: never;
        post: operations["createUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete: operations["deleteUser"];
        options?: never;
        head?: never;
        patch: operations["updateUser"];
        trace?: never;
    };
    "/admin/users/{id}/open-hazards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listUserOpenHazards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/users/{id}/reassign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["reassignUserHazards"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createZone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/zones/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getZone"];
        put?: never;
        post?: never;
        delete: operations["deleteZone"];
        options?: never;
        head?: never;
        patch: operations["updateZone"];
        trace?: never;
    };
    "/admin/zones/{id}/label.pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getZoneLabel"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/zones/{id}/qr-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["replaceZoneQrToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPasskeys"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deletePasskey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys/assert": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Limits requests per IP address, generously, because a whole shift shares one NAT. */
        post: operations["assertPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys/assert-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Limits requests per IP address, generously, because a whole shift shares one NAT. */
        post: operations["startPasskeyAssertion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["registerPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys/register-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["startPasskeyRegistration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Limits requests per IP address, generously, because a whole shift shares one NAT. */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Limits requests per IP address, generously, because a whole shift shares one NAT. */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["registerDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/unregister": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["unregisterDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/hazards.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportHazardsCsv"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/hazards.xlsx": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportHazardsXlsx"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/hazards/{id}.pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportHazardPdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hazards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listHazards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hazards/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHazard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hazards/count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The total of a list. It reads every match, so a page does not wait for it. */
        get: operations["countHazards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description 200 whenever the process can query the database. A stalled SLA job does not fail it, because a load balancer would then stop sending reports to the server. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updatePreferences"];
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reference": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getReference"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/open-summaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOpenSummaries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["pullChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The HTTP status is 200 if every change succeeded, else that of the first failure. A fault of the request as a whole has the error envelope and applies nothing. */
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AcknowledgeHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "acknowledge_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload?: {
                [key: string]: unknown;
            };
        };
        AddActionChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "add_action";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["AddActionPayloadRequest"];
        };
        AddActionPayloadRequest: {
            /** Format: uuid */
            actionId: string;
            description: string;
            beforePhotoIds?: string[];
            afterPhotoIds: string[];
            /** Format: date */
            completedOn: string;
            /** @enum {string|null} */
            controlType?: "elimination" | "substitution" | "engineering" | "administrative" | "ppe" | null;
            rootCause?: string | null;
        };
        AddCommentChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "add_comment";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["AddCommentPayloadRequest"];
        };
        AddCommentPayloadRequest: {
            text: string;
        };
        AdminArea: {
            /** Format: uuid */
            readonly id: string;
            name: string;
            active: boolean;
            readonly zones: components["schemas"]["AdminZone"][];
        };
        AdminFieldChange: {
            /** @enum {string} */
            field: "name" | "email" | "phone" | "roles" | "plants" | "zones" | "hod" | "active" | "type" | "timeZone" | "emergencyPhone" | "inCharges" | "ackHours" | "closeHours" | "warnPercent" | "assignee" | "hazards" | "createdCount" | "updatedCount";
            oldValue: string;
            newValue: string;
        };
        AdminInCharge: {
            /** Format: uuid */
            id: string;
            name: string;
            active: boolean;
        };
        AdminLocation: {
            /** Format: uuid */
            readonly id: string;
            name: string;
            active: boolean;
        };
        AdminNewAreaRequest: {
            name: string;
            active: boolean;
            /** Format: uuid */
            plantId: string;
        };
        AdminNewZoneRequest: {
            name: string;
            active: boolean;
            inChargeUserIds?: string[];
            /** Format: uuid */
            areaId: string;
        };
        AdminPlant: {
            /** Format: uuid */
            readonly id: string;
            name: string;
            active: boolean;
            /** @enum {string} */
            type: "plant" | "farm" | "processing" | "office";
            timeZone: string;
            emergencyPhone: string;
            /** @description Active zones. */
            readonly zoneCount: number;
        };
        AdminPlantDetail: {
            /** Format: uuid */
            readonly id: string;
            name: string;
            active: boolean;
            /** @enum {string} */
            type: "plant" | "farm" | "processing" | "office";
            timeZone: string;
            emergencyPhone: string;
            /** @description Active zones. */
            readonly zoneCount: number;
            readonly areas: components["schemas"]["AdminArea"][];
        };
        AdminPlantRequest: {
            name: string;
            active: boolean;
            /** @enum {string} */
            type: "plant" | "farm" | "processing" | "office";
            timeZone: string;
            emergencyPhone: string;
        };
        AdminSlaSetting: {
            /** @enum {string} */
            readonly risk: "High" | "Medium" | "Low";
            ackHours: number;
            closeHours: number;
            warnPercent: number;
        };
        AdminSlaSettingRequest: {
            ackHours: number;
            closeHours: number;
            warnPercent: number;
        };
        AdminUser: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string;
            roles: ("reporter" | "assignee" | "ehs" | "hod" | "management" | "admin")[];
            active: boolean;
            phone: string;
            readonly plantIds: string[];
            zones: components["schemas"]["AdminUserZone"][];
            hod: components["schemas"]["AdminUserSummary"] | null;
            readonly openHazardCount: number;
        };
        AdminUserInputRequest: {
            name: string;
            email: string;
            phone?: string;
            roles: ("reporter" | "assignee" | "ehs" | "hod" | "management" | "admin")[];
            plantIds?: string[];
            zoneIds?: string[];
            /** Format: uuid */
            hodUserId?: string | null;
            active?: boolean;
        };
        AdminUserPage: {
            totalCount: number;
            nextOffset: number | null;
            items: components["schemas"]["AdminUserSummary"][];
        };
        AdminUserSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string;
            roles: ("reporter" | "assignee" | "ehs" | "hod" | "management" | "admin")[];
            active: boolean;
        };
        AdminUserZone: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            plantId: string;
            name: string;
        };
        AdminZone: {
            /** Format: uuid */
            readonly id: string;
            name: string;
            active: boolean;
            /** Format: uuid */
            plantId: string;
            plantName: string;
            /** Format: uuid */
            areaId: string;
            areaName: string;
            readonly qrUrl: string;
            inCharges: components["schemas"]["AdminInCharge"][];
        };
        AssignHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "assign_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["AssignHazardPayloadRequest"];
        };
        AssignHazardPayloadRequest: {
            /** Format: uuid */
            assigneeId: string;
            note?: string | null;
        };
        /** @description It has no report text, because the hazard's plant may be outside the admin's scope. */
        AssignedHazard: {
            /** Format: uuid */
            id: string;
            refNo: string;
            /** @enum {string} */
            status: "Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid";
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            /** Format: uuid */
            plantId: string;
            plantName: string;
            zoneName: string;
        };
        AuditEntry: {
            /** @enum {string} */
            action: "created" | "updated" | "deleted" | "qr_replaced" | "reassigned" | "imported";
            /** @enum {string} */
            targetType: "plant" | "area" | "zone" | "user" | "sla_setting" | "file";
            targetName: string;
            changes: components["schemas"]["AdminFieldChange"][];
            id: number;
            /** Format: date-time */
            at: string;
            actorName: string | null;
        };
        AuditPage: {
            totalCount: number;
            nextOffset: number | null;
            items: components["schemas"]["AuditEntry"][];
        };
        CategoryBar: {
            count: number;
            filter: components["schemas"]["HazardFilter"];
            /** @enum {string} */
            category: "Safety" | "Health" | "Environment" | "NearMiss";
        };
        ChangeRequest: components["schemas"]["CreateHazardChangeRequest"] | components["schemas"]["ReviewHazardChangeRequest"] | components["schemas"]["RejectHazardChangeRequest"] | components["schemas"]["AssignHazardChangeRequest"] | components["schemas"]["AcknowledgeHazardChangeRequest"] | components["schemas"]["AddActionChangeRequest"] | components["schemas"]["SubmitForValidationChangeRequest"] | components["schemas"]["ReturnHazardChangeRequest"] | components["schemas"]["CloseHazardChangeRequest"] | components["schemas"]["AddCommentChangeRequest"] | components["schemas"]["ConfirmHazardChangeRequest"] | components["schemas"]["RecordFirstResponseChangeRequest"];
        ChangeResult: {
            /** Format: uuid */
            id: string;
            status: number;
            /** @description Its state after the whole batch. */
            hazard?: components["schemas"]["Hazard"];
            error?: components["schemas"]["Error"];
        };
        CloseHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "close_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["CloseHazardPayloadRequest"];
        };
        CloseHazardPayloadRequest: {
            note?: string | null;
        };
        Compliance: {
            /** Format: double */
            compliancePercent: number | null;
            dueCount: number;
            dueFilter: components["schemas"]["HazardFilter"];
            onTimeCount: number;
            onTimeFilter: components["schemas"]["HazardFilter"];
            lateCount: number;
            lateFilter: components["schemas"]["HazardFilter"];
        };
        ConfirmHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "confirm_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload?: {
                [key: string]: unknown;
            };
        };
        ControlTypeBar: {
            count: number;
            filter: components["schemas"]["HazardFilter"];
            /** @enum {string} */
            controlType: "elimination" | "substitution" | "engineering" | "administrative" | "ppe";
        };
        CreateHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "create_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["CreateHazardPayloadRequest"];
        };
        CreateHazardPayloadRequest: {
            /** Format: uuid */
            zoneId: string;
            /** @enum {string} */
            category: "Safety" | "Health" | "Environment" | "NearMiss";
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            description: string;
            photoIds: string[];
            confidential?: boolean;
        };
        CurrentUser: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string;
            phone: string;
            roles: ("reporter" | "assignee" | "ehs" | "hod" | "management" | "admin")[];
            readonly plantIds: string[];
            readonly zoneIds: string[];
            /** Format: uuid */
            hodUserId: string | null;
            active: boolean;
            pushEnabled: boolean;
            /** @enum {string} */
            language: "en" | "es" | "hi";
        };
        Dashboard: {
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            identifiedCount: number;
            identifiedFilter: components["schemas"]["HazardFilter"];
            openCount: number;
            openFilter: components["schemas"]["HazardFilter"];
            /** @description Reported in the range and closed now. */
            closedCount: number;
            closedFilter: components["schemas"]["HazardFilter"];
            olderOpenCount: number;
            olderOpenFilter: components["schemas"]["HazardFilter"];
            overdueCount: number;
            overdueFilter: components["schemas"]["HazardFilter"];
            /** @description Closed in the range, whenever reported. */
            closureCount: number;
            closureFilter: components["schemas"]["HazardFilter"];
            medianCloseMinutes: number | null;
            slaCompliance: components["schemas"]["Compliance"];
            ackCompliance: components["schemas"]["Compliance"];
            previous: components["schemas"]["PreviousPeriod"];
            weeks: components["schemas"]["DashboardWeek"][];
            openByRisk: components["schemas"]["RiskBar"][];
            byPlant: components["schemas"]["PlantBar"][];
            byZone: components["schemas"]["ZoneBar"][];
            byCategory: components["schemas"]["CategoryBar"][];
            byControlType: components["schemas"]["ControlTypeBar"][];
            recurringZones: components["schemas"]["RecurringZoneBar"][];
        };
        DashboardWeek: {
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            identifiedCount: number;
            identifiedFilter: components["schemas"]["HazardFilter"];
            highRiskCount: number;
            highRiskFilter: components["schemas"]["HazardFilter"];
            closedCount: number;
            closedFilter: components["schemas"]["HazardFilter"];
        };
        DeviceRequest: {
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
        };
        DeviceTokenRequest: {
            token: string;
        };
        EarlierFix: {
            refNo: string;
            /** Format: date-time */
            closedAt: string;
            description: string;
            /** @enum {string|null} */
            controlType: "elimination" | "substitution" | "engineering" | "administrative" | "ppe" | null;
        };
        EmailAddressRequest: {
            /** Format: email */
            email: string;
        };
        Error: {
            code: string;
            message: string;
            fields?: {
                [key: string]: string[];
            };
        };
        ErrorResponse: {
            error: components["schemas"]["Error"];
        };
        FieldChange: {
            field: string;
            oldValue: string | null;
            newValue: string | null;
        };
        Hazard: {
            /** Format: uuid */
            id: string;
            refNo: string;
            version: number;
            /** @description Rises with every change, versioned or not. */
            revision: number;
            /** @enum {string} */
            status: "Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid";
            /** @enum {string} */
            category: "Safety" | "Health" | "Environment" | "NearMiss";
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            /** @enum {string} */
            reportedRisk: "High" | "Medium" | "Low";
            description: string;
            photoIds: string[];
            /** Format: uuid */
            plantId: string;
            /** Format: uuid */
            areaId: string;
            /** Format: uuid */
            zoneId: string;
            plantName: string;
            areaName: string;
            zoneName: string;
            /** Format: uuid */
            reporterId: string | null;
            reporterName: string | null;
            confidential: boolean;
            /** Format: uuid */
            assigneeId: string | null;
            assigneeName: string | null;
            recurring: boolean;
            riskNote: string | null;
            likelihood: number | null;
            severity: number | null;
            /** Format: date-time */
            reportedAt: string;
            /** Format: date-time */
            receivedAt: string;
            /** Format: date-time */
            acknowledgedAt: string | null;
            /** Format: date-time */
            ackDueAt: string;
            /** Format: date-time */
            closeDueAt: string;
            warnPercent: number;
            /** Format: date-time */
            closedAt: string | null;
            escalationLevel: number;
            returnCount: number;
            confirmationCount: number;
            duplicateOfRefNo: string | null;
            adminMayValidate: boolean;
            actions: components["schemas"]["HazardAction"][];
            events: components["schemas"]["HazardEvent"][];
            comments: components["schemas"]["HazardComment"][];
            photos: components["schemas"]["HazardPhoto"][];
            earlierFixes: components["schemas"]["EarlierFix"][];
        };
        HazardAction: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            byUserId: string;
            byUserName: string;
            description: string;
            beforePhotoIds: string[];
            afterPhotoIds: string[];
            /** Format: date */
            completedOn: string;
            /** Format: date-time */
            createdAt: string;
            /** @description The hazard's when the action was added. */
            returnCount: number;
            /** @enum {string|null} */
            controlType: "elimination" | "substitution" | "engineering" | "administrative" | "ppe" | null;
            rootCause: string | null;
        };
        HazardComment: {
            /**
             * Format: uuid
             * @description The id of the add_comment change.
             */
            id: string;
            /** Format: uuid */
            authorId: string | null;
            authorName: string | null;
            text: string;
            /** Format: date-time */
            at: string;
        };
        HazardCount: {
            totalCount: number;
        };
        HazardEvent: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "reported" | "reviewed" | "rejected" | "assigned" | "acknowledged" | "first_response" | "action" | "submitted" | "returned" | "closed" | "sla_warning" | "escalated";
            /** Format: uuid */
            actorId: string | null;
            actorName: string | null;
            note: string | null;
            /** Format: date-time */
            at: string;
            /** Format: date-time */
            receivedAt: string;
            changes: components["schemas"]["FieldChange"][];
        };
        /** @description Dates are inclusive, in the time zone of each hazard's plant. */
        HazardFilter: {
            search?: string;
            /** @enum {string} */
            list?: "mine" | "tasks" | "review" | "escalations";
            /** Format: uuid */
            plant?: string;
            ownPlants?: boolean;
            /** Format: uuid */
            zone?: string;
            /** @enum {string} */
            category?: "Safety" | "Health" | "Environment" | "NearMiss";
            /** @enum {string} */
            risk?: "High" | "Medium" | "Low";
            status?: ("Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid")[];
            /** @enum {string} */
            state?: "open" | "closed" | "valid";
            /** @enum {string} */
            controlType?: "elimination" | "substitution" | "engineering" | "administrative" | "ppe";
            /** Format: date */
            from?: string;
            /** Format: date */
            to?: string;
            /** Format: date */
            reportedBefore?: string;
            /** Format: date */
            closedFrom?: string;
            /** Format: date */
            closedTo?: string;
            /** Format: date */
            closeDueFrom?: string;
            /** Format: date */
            closeDueTo?: string;
            /** Format: date */
            ackDueFrom?: string;
            /** Format: date */
            ackDueTo?: string;
            onTime?: boolean;
            ackOnTime?: boolean;
            overdue?: boolean;
            recurring?: boolean;
            escalated?: boolean;
        };
        HazardPage: {
            hazards: components["schemas"]["Hazard"][];
            nextCursor: string | null;
        };
        HazardPhoto: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "hazard" | "before" | "after";
            uploaded: boolean;
        };
        Health: {
            /** @enum {string} */
            status: "ok";
            /** Format: date-time */
            lastSlaRunAt: string | null;
            slaJobStalled: boolean;
        };
        ImportIssue: {
            /** @enum {string} */
            code: "file_too_large" | "too_many_rows" | "not_utf8" | "unreadable_workbook" | "unbalanced_quotes" | "missing_header" | "duplicate_column" | "ambiguous_sheet" | "no_rows" | "extra_cells" | "cell_error" | "required" | "too_long" | "invalid_email" | "invalid_phone" | "rounded_phone" | "invalid_boolean" | "unknown_role" | "unknown_plant_type" | "unknown_time_zone" | "unknown_plant" | "unknown_zone" | "ambiguous_zone" | "unknown_hod" | "conflicting_row" | "admin_requires_ehs" | "last_admin" | "hod_is_self" | "hod_not_eligible" | "zones_require_assignee" | "zone_outside_plants" | "in_charge_not_eligible" | "assignee_not_eligible" | "unknown_id" | "name_taken" | "email_taken" | "in_use" | "no_active_zones" | "ack_after_close" | "import_has_errors";
            message: string;
            value: string;
            row: number | null;
            column: string | null;
        };
        /** @description `issues` and `changes` hold the first 200 of each. */
        ImportResult: {
            rowCount: number;
            createdCount: number;
            updatedCount: number;
            unchangedCount: number;
            readonly issueCount: number;
            readonly issues: components["schemas"]["ImportIssue"][];
            readonly changes: components["schemas"]["RecordChange"][];
            ignoredColumns: string[];
        };
        ImportUploadRequest: {
            /** Format: binary */
            file: string;
            /** @description For the log. Default: the upload's name. */
            fileName?: string;
        };
        MarkReadRequest: {
            ids?: string[];
            /** @description Also marks this notification and every older one. */
            upToId?: string;
        };
        Notification: {
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            hazardId: string;
            canOpenHazard: boolean;
            /** @enum {string} */
            type: "reported" | "high_risk" | "assigned" | "reviewed" | "acknowledged" | "action_added" | "submitted" | "returned" | "closed" | "rejected" | "duplicate" | "comment" | "first_response" | "confirmed_closed" | "validation_needed" | "sla_warning" | "escalated_level_1" | "escalated_level_2";
            title: string;
            text: string;
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            read: boolean;
            /** Format: date-time */
            at: string;
        };
        NotificationPage: {
            notifications: components["schemas"]["Notification"][];
            nextCursor: string | null;
            unreadCount: number;
        };
        OpenSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            zoneId: string;
            /** @enum {string} */
            category: "Safety" | "Health" | "Environment" | "NearMiss";
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            /** @enum {string} */
            status: "Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid";
            excerpt: string;
            confirmedByMe: boolean;
        };
        OpenSummaryList: {
            summaries: components["schemas"]["OpenSummary"][];
        };
        Passkey: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string | null;
        };
        PasskeyAssertionRequest: {
            /** Format: uuid */
            challengeId: string;
            credential: {
                [key: string]: unknown;
            };
        };
        PasskeyCeremony: {
            /** Format: uuid */
            challengeId: string;
            options: {
                [key: string]: unknown;
            };
        };
        PasskeyRegistrationRequest: {
            /** Format: uuid */
            challengeId: string;
            credential: {
                [key: string]: unknown;
            };
            name: string;
        };
        PatchedAdminLocationRequest: {
            name?: string;
            active?: boolean;
        };
        PatchedAdminPlantRequest: {
            name?: string;
            active?: boolean;
            /** @enum {string} */
            type?: "plant" | "farm" | "processing" | "office";
            timeZone?: string;
            emergencyPhone?: string;
        };
        PatchedAdminUserInputRequest: {
            name?: string;
            email?: string;
            phone?: string;
            roles?: ("reporter" | "assignee" | "ehs" | "hod" | "management" | "admin")[];
            plantIds?: string[];
            zoneIds?: string[];
            /** Format: uuid */
            hodUserId?: string | null;
            active?: boolean;
        };
        PatchedAdminZoneInputRequest: {
            name?: string;
            active?: boolean;
            inChargeUserIds?: string[];
        };
        PatchedPreferencesRequest: {
            pushEnabled?: boolean;
            /** @enum {string} */
            language?: "en" | "es" | "hi";
        };
        PhotoUploadRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            hazardId: string;
            /** @enum {string} */
            kind: "hazard" | "before" | "after";
            /** Format: binary */
            file: string;
        };
        PlantAssignmentRequest: {
            /** Format: uuid */
            plantId: string;
            /** Format: uuid */
            assigneeId: string;
        };
        PlantBar: {
            count: number;
            filter: components["schemas"]["HazardFilter"];
            /** Format: uuid */
            plantId: string;
            name: string;
        };
        PreviousPeriod: {
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            identifiedCount: number;
            closureCount: number;
            medianCloseMinutes: number | null;
            /** Format: double */
            slaCompliancePercent: number | null;
            /** Format: double */
            ackCompliancePercent: number | null;
        };
        PullResponse: {
            hazards: components["schemas"]["Hazard"][];
            removedHazardIds: string[];
            cursor: string;
            hasMore: boolean;
            remainingCount: number;
            /** @description The cursor is void, and this is the first page of a full pull. */
            resetRequired: boolean;
            /** Format: date-time */
            serverTime: string;
        };
        PushFailure: components["schemas"]["PushResponse"] | components["schemas"]["ErrorResponse"];
        PushRequest: {
            changes: components["schemas"]["ChangeRequest"][];
        };
        PushResponse: {
            results: components["schemas"]["ChangeResult"][];
            /** Format: date-time */
            serverTime: string;
        };
        ReassignmentRequest: {
            assignments: components["schemas"]["PlantAssignmentRequest"][];
            /** @description Also deactivate the user, atomically. */
            deactivate: boolean;
        };
        RecordChange: {
            /** @enum {string} */
            action: "created" | "updated" | "deleted" | "qr_replaced" | "reassigned" | "imported";
            /** @enum {string} */
            targetType: "plant" | "area" | "zone" | "user" | "sla_setting" | "file";
            targetName: string;
            changes: components["schemas"]["AdminFieldChange"][];
        };
        RecordFirstResponseChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "record_first_response";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["RecordFirstResponsePayloadRequest"];
        };
        RecordFirstResponsePayloadRequest: {
            note: string;
        };
        RecurringZoneBar: {
            count: number;
            filter: components["schemas"]["HazardFilter"];
            /** Format: uuid */
            zoneId: string;
            name: string;
            areaName: string;
            plantName: string;
            /** @enum {string} */
            category: "Safety" | "Health" | "Environment" | "NearMiss";
        };
        Reference: {
            plants: components["schemas"]["ReferencePlant"][];
            areas: components["schemas"]["ReferenceArea"][];
            zones: components["schemas"]["ReferenceZone"][];
            users: components["schemas"]["ReferenceUser"][];
            slaSettings: components["schemas"]["ReferenceSlaSetting"][];
        };
        ReferenceArea: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            plantId: string;
            name: string;
            active: boolean;
        };
        ReferencePlant: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            type: "plant" | "farm" | "processing" | "office";
            timeZone: string;
            /** @description The current offset of timeZone. */
            utcOffsetMinutes: number;
            emergencyPhone: string;
            active: boolean;
        };
        ReferenceSlaSetting: {
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            ackHours: number;
            closeHours: number;
            warnPercent: number;
        };
        ReferenceUser: {
            /** Format: uuid */
            id: string;
            name: string;
            roles: ("reporter" | "assignee" | "ehs" | "hod" | "management" | "admin")[];
            plantIds: string[];
            active: boolean;
            phone: string | null;
            email: string | null;
        };
        ReferenceZone: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            areaId: string;
            /** Format: uuid */
            plantId: string;
            name: string;
            qrToken: string;
            inChargeUserIds: string[];
            active: boolean;
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        RejectHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "reject_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["RejectHazardPayloadRequest"];
        };
        RejectHazardPayloadRequest: {
            note?: string | null;
            /** Format: uuid */
            duplicateOfId?: string | null;
        };
        ReturnHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "return_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["ReturnHazardPayloadRequest"];
        };
        ReturnHazardPayloadRequest: {
            note: string;
        };
        ReviewHazardChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "review_hazard";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload: components["schemas"]["ReviewHazardPayloadRequest"];
        };
        ReviewHazardPayloadRequest: {
            /** @enum {string} */
            category: "Safety" | "Health" | "Environment" | "NearMiss";
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
            riskNote?: string | null;
            /** Format: uuid */
            assigneeId: string;
            /** @description Only when changed by hand. */
            recurring?: boolean;
            /** Format: uuid */
            zoneId?: string;
            likelihood?: number | null;
            severity?: number | null;
        };
        RiskBar: {
            count: number;
            filter: components["schemas"]["HazardFilter"];
            /** @enum {string} */
            risk: "High" | "Medium" | "Low";
        };
        SetupCheck: {
            findings: components["schemas"]["SetupFinding"][];
            /** Format: date-time */
            lastSlaRunAt: string | null;
        };
        SetupFinding: {
            /** @enum {string} */
            type: "sla_job_stopped" | "no_plants" | "plant_without_zones" | "inactive_user_with_hazards" | "plant_with_too_few_ehs" | "plant_without_management" | "zone_without_in_charge" | "assignee_without_hod" | "user_without_plant";
            count: number;
            /** @description The first 100. */
            targets: components["schemas"]["SetupTarget"][];
        };
        SetupTarget: {
            /** Format: uuid */
            id: string;
            name: string;
            detail: string;
        };
        SignIn: {
            accessToken: string;
            refreshToken: string;
            user: components["schemas"]["CurrentUser"];
        };
        SignInCodeRequest: {
            /** Format: email */
            email: string;
            code: string;
        };
        SubmitForValidationChangeRequest: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "submit_for_validation";
            /** Format: uuid */
            hazardId: string;
            /** @description The hazard version that the change was based on. */
            version?: number | null;
            /** Format: date-time */
            occurredAt: string;
            payload?: {
                [key: string]: unknown;
            };
        };
        TimeZone: {
            name: string;
            utcOffsetMinutes: number;
        };
        TokenPair: {
            accessToken: string;
            refreshToken: string;
        };
        UploadedPhoto: {
            /** Format: uuid */
            remoteId: string;
        };
        ZoneBar: {
            count: number;
            filter: components["schemas"]["HazardFilter"];
            /** Format: uuid */
            zoneId: string;
            name: string;
            areaName: string;
            plantName: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getAppleAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAndroidAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>[];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createArea: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AdminNewAreaRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminLocation"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteArea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateArea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAdminLocationRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminLocation"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listAuditEntries: {
        parameters: {
            query?: {
                importId?: number;
                offset?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    applyImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "locations" | "users";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUploadRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "locations" | "users";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUploadRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getImportTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                extension: "csv" | "xlsx";
                kind: "locations" | "users";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPlants: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminPlant"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPlant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AdminPlantRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminPlantDetail"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminPlantDetail"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePlant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePlant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAdminPlantRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminPlantDetail"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlantLabels: {
        parameters: {
            query?: {
                paper?: "a4" | "letter";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSetupCheck: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SetupCheck"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSlaSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminSlaSetting"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateSlaSetting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                risk: "High" | "Low" | "Medium";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AdminSlaSettingRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminSlaSetting"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTimeZones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeZone"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listUsers: {
        parameters: {
            query?: {
                active?: boolean;
                offset?: number;
                plantId?: string;
                role?: "reporter" | "assignee" | "ehs" | "hod" | "management" | "admin";
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminUserPage"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AdminUserInputRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminUser"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminUser"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAdminUserInputRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminUser"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listUserOpenHazards: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssignedHazard"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reassignUserHazards: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReassignmentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminUser"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createZone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AdminNewZoneRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminZone"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getZone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminZone"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteZone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateZone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAdminZoneInputRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminZone"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getZoneLabel: {
        parameters: {
            query?: {
                paper?: "a4" | "letter";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replaceZoneQrToken: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AdminZone"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPasskeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Passkey"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePasskey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    assertPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyAssertionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    startPasskeyAssertion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyCeremony"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyRegistrationRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Passkey"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    startPasskeyRegistration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyCeremony"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailAddressRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDashboard: {
        parameters: {
            query?: {
                category?: "Safety" | "Health" | "Environment" | "NearMiss";
                /** @description The length of the range when `from` is absent. */
                days?: number;
                from?: string;
                plant?: string;
                /** @description Default: today in plant time. */
                to?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unregisterDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceTokenRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportHazardsCsv: {
        parameters: {
            query?: {
                ackDueFrom?: string;
                ackDueTo?: string;
                ackOnTime?: boolean;
                category?: "Safety" | "Health" | "Environment" | "NearMiss";
                closeDueFrom?: string;
                closeDueTo?: string;
                closedFrom?: string;
                closedTo?: string;
                controlType?: "elimination" | "substitution" | "engineering" | "administrative" | "ppe";
                escalated?: boolean;
                from?: string;
                list?: "mine" | "tasks" | "review" | "escalations";
                onTime?: boolean;
                overdue?: boolean;
                ownPlants?: boolean;
                plant?: string;
                recurring?: boolean;
                reportedBefore?: string;
                risk?: "High" | "Medium" | "Low";
                search?: string;
                state?: "open" | "closed" | "valid";
                status?: ("Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid")[];
                to?: string;
                zone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportHazardsXlsx: {
        parameters: {
            query?: {
                ackDueFrom?: string;
                ackDueTo?: string;
                ackOnTime?: boolean;
                category?: "Safety" | "Health" | "Environment" | "NearMiss";
                closeDueFrom?: string;
                closeDueTo?: string;
                closedFrom?: string;
                closedTo?: string;
                controlType?: "elimination" | "substitution" | "engineering" | "administrative" | "ppe";
                escalated?: boolean;
                from?: string;
                list?: "mine" | "tasks" | "review" | "escalations";
                onTime?: boolean;
                overdue?: boolean;
                ownPlants?: boolean;
                plant?: string;
                recurring?: boolean;
                reportedBefore?: string;
                risk?: "High" | "Medium" | "Low";
                search?: string;
                state?: "open" | "closed" | "valid";
                status?: ("Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid")[];
                to?: string;
                zone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportHazardPdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listHazards: {
        parameters: {
            query?: {
                ackDueFrom?: string;
                ackDueTo?: string;
                ackOnTime?: boolean;
                category?: "Safety" | "Health" | "Environment" | "NearMiss";
                closeDueFrom?: string;
                closeDueTo?: string;
                closedFrom?: string;
                closedTo?: string;
                controlType?: "elimination" | "substitution" | "engineering" | "administrative" | "ppe";
                /** @description nextCursor of the previous page. */
                cursor?: string;
                escalated?: boolean;
                from?: string;
                limit?: number;
                list?: "mine" | "tasks" | "review" | "escalations";
                onTime?: boolean;
                overdue?: boolean;
                ownPlants?: boolean;
                plant?: string;
                recurring?: boolean;
                reportedBefore?: string;
                risk?: "High" | "Medium" | "Low";
                search?: string;
                state?: "open" | "closed" | "valid";
                status?: ("Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid")[];
                to?: string;
                zone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HazardPage"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHazard: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Hazard"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    countHazards: {
        parameters: {
            query?: {
                ackDueFrom?: string;
                ackDueTo?: string;
                ackOnTime?: boolean;
                category?: "Safety" | "Health" | "Environment" | "NearMiss";
                closeDueFrom?: string;
                closeDueTo?: string;
                closedFrom?: string;
                closedTo?: string;
                controlType?: "elimination" | "substitution" | "engineering" | "administrative" | "ppe";
                escalated?: boolean;
                from?: string;
                list?: "mine" | "tasks" | "review" | "escalations";
                onTime?: boolean;
                overdue?: boolean;
                ownPlants?: boolean;
                plant?: string;
                recurring?: boolean;
                reportedBefore?: string;
                risk?: "High" | "Medium" | "Low";
                search?: string;
                state?: "open" | "closed" | "valid";
                status?: ("Reported" | "Assigned" | "Acknowledged" | "PendingValidation" | "Returned" | "Closed" | "Invalid")[];
                to?: string;
                zone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HazardCount"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedPreferencesRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string;
                /** @description Defaults to the user's language. */
                language?: "en" | "es" | "hi";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MarkReadRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUploadRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhoto"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                size?: "full" | "thumbnail";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getReference: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reference"];
                };
            };
            /** @description The ETag in If-None-Match is current. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOpenSummaries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenSummaryList"];
                };
            };
            /** @description The ETag in If-None-Match is current. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushFailure"];
                };
            };
        };
    };
}
