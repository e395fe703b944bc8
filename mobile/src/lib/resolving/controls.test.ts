import { buildAction, buildLocalHazard } from "@/testing/factories";

import { getWeakControlReason } from "./controls";

test.each([
  { risk: "High", recurring: false, controlTypes: ["ppe", "administrative"], expected: "high" },
  { risk: "Low", recurring: true, controlTypes: ["administrative", null], expected: "recurring" },
  { risk: "High", recurring: true, controlTypes: ["ppe", "engineering"], expected: null },
  { risk: "High", recurring: true, controlTypes: [null], expected: null },
  { risk: "Medium", recurring: false, controlTypes: ["ppe"], expected: null },
] as const)(
  "$risk risk, recurring $recurring, fixed by $controlTypes gives $expected",
  ({ risk, recurring, controlTypes, expected }) => {
    const actions = controlTypes.map((controlType) => buildAction({ controlType }));

    expect(getWeakControlReason(buildLocalHazard({ risk, recurring, actions }))).toBe(expected);
  },
);

test("an action that was returned does not count as a control", () => {
  const actions = [
    buildAction({ controlType: "engineering" }),
    buildAction({ controlType: "ppe", returnCount: 1 }),
  ];

  expect(getWeakControlReason(buildLocalHazard({ risk: "High", returnCount: 1, actions }))).toBe(
    "high",
  );
});
