import { buildReference } from "@/testing/factories";

import { findActiveZoneId, parseQrToken } from "./zones";

test.each([
  "https://cordon.example.com/z/aB-3_token",
  "https://cordon.example.com/z/aB-3_token/?source=label",
  "cordon://z/aB-3_token",
  " aB-3_token\n",
])("parseQrToken extracts the token from %j", (qrContent) => {
  expect(parseQrToken(qrContent)).toBe("aB-3_token");
});

test("findActiveZoneId finds the zone of a token", () => {
  expect(findActiveZoneId(buildReference(), "loading-dock-token")).toBe("zone-1");
});

test("findActiveZoneId ignores a zone whose area is inactive", () => {
  const areas = buildReference().areas.map((area) => ({ ...area, active: false }));

  expect(findActiveZoneId(buildReference({ areas }), "loading-dock-token")).toBeNull();
});
