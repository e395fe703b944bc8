import { getRetainedZoneIds, toggleRole } from "./selection";

const ZONES = [
  { id: "dock", name: "Dock", plantId: "riverside" },
  { id: "barn", name: "Barn", plantId: "hillcrest" },
];

test("adding admin also adds ehs", () => {
  expect(toggleRole(["reporter"], "admin")).toEqual(["reporter", "admin", "ehs"]);
});

test("removing ehs also removes admin", () => {
  expect(toggleRole(["reporter", "ehs", "admin"], "ehs")).toEqual(["reporter"]);
});

test("leaving a plant drops its zones", () => {
  expect(getRetainedZoneIds(ZONES, { roles: ["assignee"], plantIds: ["riverside"] })).toEqual([
    "dock",
  ]);
});

test("losing the assignee role drops every zone", () => {
  expect(getRetainedZoneIds(ZONES, { roles: ["ehs"], plantIds: ["riverside"] })).toEqual([]);
});
