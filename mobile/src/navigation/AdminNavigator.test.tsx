import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ImportResult } from "@/lib/admin/types";
import {
  buildAdminUser,
  buildAdminZone,
  buildImportResult,
  buildPage,
  listAdminWrites,
  renderAdmin,
} from "@/testing/admin";
import { createErrorResponse } from "@/testing/fake-api";
import { fillField, pressControl } from "@/testing/interactions";

const ZONE = buildAdminZone();

describe("home", () => {
  test("a finding leads to the zone that needs an in-charge", async () => {
    const targets = [{ id: ZONE.id, name: ZONE.name, detail: "Riverside" }];
    await renderAdmin("AdminHome", undefined, {
      "GET /admin/setup-check": () => ({
        findings: [{ type: "zone_without_in_charge", count: 1, targets }],
      }),
      "GET /admin/zones/zone-1": () => ZONE,
    });

    await pressControl("button", /Zones with no active in-charge/);
    await pressControl("button", /Loading dock/);

    expect(await screen.findByRole("button", { name: "Choose in-charges" })).toBeOnTheScreen();
  });

  test("a network failure says that admin needs a connection", async () => {
    await renderAdmin("AdminHome", undefined, {
      "GET /admin/setup-check": () => Promise.reject(new TypeError("Network request failed")),
    });

    expect(await screen.findByText("Admin needs a connection")).toBeOnTheScreen();
  });

  test("a refusal says that only admins have access", async () => {
    await renderAdmin("AdminHome", undefined, {
      "GET /admin/setup-check": () => createErrorResponse(403, "forbidden"),
    });

    expect(await screen.findByText("Only admins can open this.")).toBeOnTheScreen();
  });
});

describe("zone", () => {
  const renderZone = (handlers = {}) =>
    renderAdmin(
      "Zone",
      { zoneId: ZONE.id },
      { "GET /admin/zones/zone-1": () => ZONE, ...handlers },
    );

  async function renameZone(): Promise<void> {
    await pressControl("button", "Edit zone");
    await fillField("Name", "Ramp");
    await pressControl("button", "Save");
  }

  test("a user added while choosing in-charges is an assignee at the zone's plant", async () => {
    const { api } = await renderZone({
      "GET /admin/plants": () => [],
      "GET /admin/users": () => buildPage([]),
      "POST /admin/users": () => buildAdminUser(),
    });
    await pressControl("button", "Choose in-charges");
    await pressControl("button", "Add user");
    await fillField("Name", "Luis Ortega");
    await fillField("Email", "luis@example.test");

    fireEvent.press(screen.getAllByRole("button", { name: "Save" }).at(-1)!);

    await waitFor(() =>
      expect(listAdminWrites(api)).toMatchObject([
        { roles: ["reporter", "assignee"], plantIds: [ZONE.plantId] },
      ]),
    );
  });

  test("a refused name stays in the form with the reason", async () => {
    await renderZone({
      "PATCH /admin/zones/zone-1": () =>
        createErrorResponse(422, "name_taken", { name: ["Taken"] }),
    });

    await renameZone();

    expect(await screen.findByText("That name is already used here.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ramp");
  });

  test("a saved change reloads the reference lists", async () => {
    const { api } = await renderZone();
    const getReference = jest.fn(() => api.reference);
    api.on("PATCH /admin/zones/zone-1", () => {
      api.on("GET /reference", getReference);
      return ZONE;
    });

    await renameZone();

    await waitFor(() => expect(getReference).toHaveBeenCalled());
  });

  test("the label is printed on the chosen paper", async () => {
    const { services } = await renderZone({
      "GET /admin/zones/zone-1/label.pdf": ({ query }: { query: URLSearchParams }) =>
        new Response(query.get("paper"), { headers: { "Content-Type": "application/pdf" } }),
    });

    await pressControl("button", "Print label");
    await pressControl("radio", /A4/);
    await pressControl("button", "Print");

    await waitFor(() => expect(services.printing.printPdf).toHaveBeenCalled());
    const [bytes] = jest.mocked(services.printing.printPdf).mock.calls[0]!;
    expect(String.fromCharCode(...bytes)).toBe("a4");
  });

  test("the QR code is kept when its replacement is cancelled", async () => {
    const { api } = await renderZone();

    await pressControl("button", /Replace QR code/);
    await pressControl("button", "Cancel");

    await screen.findByRole("button", { name: "Print label" });
    expect(listAdminWrites(api)).toEqual([]);
  });
});

describe("user", () => {
  test("deactivation reassigns the open hazards in one request", async () => {
    const hazard = {
      id: "hazard-1",
      refNo: "H-000007",
      status: "Assigned",
      risk: "High",
      plantId: "plant-1",
      plantName: "Riverside",
      zoneName: "Dock",
    };
    const { api } = await renderAdmin(
      "User",
      { userId: "user-1" },
      {
        "GET /admin/users/user-1": () => buildAdminUser({ openHazardCount: 1 }),
        "GET /admin/users/user-1/open-hazards": () => [hazard],
        "GET /admin/users": () => buildPage([buildAdminUser({ id: "user-2", name: "Mei Tan" })]),
        "POST /admin/users/user-1/reassign": () => buildAdminUser({ active: false }),
      },
    );

    await pressControl("switch", "Active");
    await pressControl("button", /Choose a new assignee/);
    await pressControl("radio", /Mei Tan/);
    await pressControl("button", "Reassign and deactivate");

    const assignments = [{ plantId: "plant-1", assigneeId: "user-2" }];
    await waitFor(() => expect(listAdminWrites(api)).toEqual([{ assignments, deactivate: true }]));
  });

  test("deactivating the last admin shows the reason for the refusal", async () => {
    await renderAdmin(
      "User",
      { userId: "user-1" },
      {
        "GET /admin/users/user-1": () => buildAdminUser(),
        "PATCH /admin/users/user-1": () => createErrorResponse(422, "last_admin"),
      },
    );

    await pressControl("switch", "Active");
    await pressControl("button", "Deactivate");

    expect(await screen.findByText(/This is the only active admin/)).toBeOnTheScreen();
  });

  test("a role filter narrows the list", async () => {
    await renderAdmin("Users", undefined, {
      "GET /admin/users": ({ query }) => buildPage(query.has("role") ? [] : [buildAdminUser()]),
    });
    await screen.findByText("Luis Ortega");

    await pressControl("checkbox", "Management");

    expect(await screen.findByText(/Nobody matches/)).toBeOnTheScreen();
  });
});

describe("SLA settings", () => {
  test.each([
    ["Hours to acknowledge", "25", "This can't be more than the hours to close."],
    ["Warn at (%)", "100", "Enter a whole number from 1 to 99."],
  ])("%s of %s is refused beside the field", async (label, text, expectedMessage) => {
    await renderAdmin("SlaSettings", undefined, {
      "GET /admin/sla-settings": () => [
        { risk: "High", ackHours: 2, closeHours: 24, warnPercent: 75 },
      ],
    });

    await pressControl("button", /High risk/);
    await fillField(label, text);
    await pressControl("button", "Save");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("import", () => {
  async function chooseFile(result: ImportResult, sizeBytes = 100) {
    const { services } = await renderAdmin("Import", { kind: "users" }, {});
    const document = {
      uri: "file:///staff.csv",
      name: "staff.csv",
      mimeType: "text/csv",
      sizeBytes,
    };
    jest.mocked(services.documentPicker.pickDocument).mockResolvedValue(document);
    const upload = jest.mocked(services.files.upload);
    upload.mockResolvedValue({ status: 200, body: JSON.stringify(result) });
    await pressControl("button", "Choose file");
    return upload;
  }

  test("an issue is listed by row and column", async () => {
    const issue = {
      code: "invalid_email",
      message: "",
      value: "ana",
      row: 7,
      column: "Email",
    } as const;

    await chooseFile(buildImportResult({ issueCount: 1, issues: [issue] }));

    expect(await screen.findByText("Row 7 · Email")).toBeOnTheScreen();
    expect(screen.getByText("“ana” isn't an email address.")).toBeOnTheScreen();
  });

  test("a file is applied only after its preview is confirmed", async () => {
    const changes: ImportResult["changes"] = [
      { action: "created", targetType: "user", targetName: "Ana", changes: [] },
    ];
    const upload = await chooseFile(buildImportResult({ createdCount: 1, changes }));

    await pressControl("button", "Import 1 change");

    await screen.findByText("Import complete");
    const paths = upload.mock.calls.map(([{ url }]) => new URL(url).pathname);
    expect(paths).toEqual(["/admin/imports/users/preview", "/admin/imports/users"]);
  });

  test("an oversized file is refused without an upload", async () => {
    const upload = await chooseFile(buildImportResult(), 11 * 1024 * 1024);

    expect(await screen.findByText(/The file is over 10 MB/)).toBeOnTheScreen();
    expect(upload).not.toHaveBeenCalled();
  });
});

test("the change log shows role names in place of their codes", async () => {
  const changes = [{ field: "roles", oldValue: "reporter", newValue: "reporter,ehs" }];
  const entry = {
    id: 1,
    at: "2027-01-11T09:00:00Z",
    actorName: null,
    action: "updated",
    targetType: "user",
    targetName: "Ana",
    changes,
  };

  await renderAdmin("ChangeLog", undefined, { "GET /admin/audit-log": () => buildPage([entry]) });

  expect(await screen.findByText("Roles: Reporter → Reporter, EHS reviewer")).toBeOnTheScreen();
});
