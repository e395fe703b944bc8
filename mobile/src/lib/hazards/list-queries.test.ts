import {
  buildAssignedHazard,
  buildAssignee,
  buildHazard,
  buildReviewer,
} from "@/testing/factories";
import { createSignedInPhone } from "@/testing/test-phone";

import { countHazards } from "./list-queries";
import { loadHazard } from "./load-hazard";

async function listIds(options, filter) {
  const phone = await createSignedInPhone(options);
  return (await phone.listHazards(filter)).map(({ id }) => id);
}

describe("search and filters", () => {
  const hazards = [
    buildHazard({ id: "other", refNo: "H-001234", description: "Loose cable" }),
    buildHazard({
      id: "match",
      refNo: "H-000123",
      description: "Válvula leaks 50% more, गीला फर्श",
      zoneId: "zone-2",
      zoneName: "Cold store",
      risk: "High",
      category: "Health",
      status: "Closed",
      closedAt: new Date().toISOString(),
    }),
  ];

  test.each(["H-000123", "h123", "123", " H 123 ", "LEAK valvula", "cold", "%", "फर्श"])(
    "search for %p",
    async (search) => {
      expect(await listIds({ hazards }, { search })).toEqual(["match"]);
    },
  );

  test("a search needs every word", async () => {
    expect(await listIds({ hazards }, { search: "leaks cable" })).toEqual([]);
  });

  test.each([
    { zone: "zone-2" },
    { risk: "High" },
    { category: "Health" },
    { status: ["Closed", "Invalid"] },
    { state: "closed" },
  ])("filter %j", async (filter) => {
    expect(await listIds({ hazards }, filter)).toEqual(["match"]);
  });
});

test("Mine holds the user's reports, newest first", async () => {
  const hazards = [
    buildHazard({ id: "older", reportedAt: "2026-01-01T00:00:00Z" }),
    buildHazard({ id: "newer", reportedAt: "2026-01-02T00:00:00Z" }),
    buildHazard({ reporterId: "someone-else" }),
  ];

  expect(await listIds({ hazards }, { list: "mine" })).toEqual(["newer", "older"]);
});

test("My Tasks holds assigned work and new High reports in the user's zones", async () => {
  const hazards = [
    buildAssignedHazard({ id: "assigned" }),
    buildHazard({ id: "high", risk: "High", ackDueAt: "2026-01-01T00:00:00Z" }),
    buildHazard({ risk: "High", zoneId: "zone-2" }),
    buildHazard({ risk: "Medium" }),
  ];

  const hazardIds = await listIds({ hazards, user: buildAssignee() }, { list: "tasks" });

  expect(hazardIds).toEqual(["high", "assigned"]);
});

test("Escalations lists the worst first", async () => {
  const hazards = [0, 1, 2].map((level) => buildHazard({ id: `${level}`, escalationLevel: level }));

  expect(await listIds({ hazards }, { list: "escalations" })).toEqual(["2", "1"]);
});

test("the counts split the review queue", async () => {
  const hazards = [
    buildHazard(),
    buildHazard(),
    buildHazard({ plantId: "plant-2" }),
    buildAssignedHazard({ status: "PendingValidation" }),
  ];
  const user = buildReviewer();
  const phone = await createSignedInPhone({ hazards, user });

  const counts = await phone.session.database.read((executor) => countHazards(executor, user));

  expect(counts).toMatchObject({ toReview: 2, toValidate: 1, mine: 0 });
});

test("a hazard that is not on the phone is fetched and then readable offline", async () => {
  const hazard = buildHazard();
  const phone = await createSignedInPhone();
  phone.api.on(`GET /hazards/${hazard.id}`, () => hazard);
  await loadHazard(phone.session, hazard.id);
  phone.api.setOffline(true);

  expect(await loadHazard(phone.session, hazard.id)).toMatchObject({ refNo: hazard.refNo });
});
