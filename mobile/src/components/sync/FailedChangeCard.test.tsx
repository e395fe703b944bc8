import { screen } from "@testing-library/react-native";

import type { OutboxEntry } from "@/lib/hazards/types";
import { renderScreen } from "@/testing/render-screen";

import { FailedChangeCard } from "./FailedChangeCard";

test.each([
  ["zoneId", /Its zone no longer exists/],
  ["photoIds.0", /One of its photos could not be used/],
  ["unknownField", /Some details aren't valid/],
])("a change refused for %s says %s", async (fieldPath, expectedMessage) => {
  const entry: OutboxEntry = {
    id: "change-1",
    hazardId: "hazard-1",
    version: 1,
    occurredAt: new Date().toISOString(),
    type: "acknowledge_hazard",
    payload: {},
    state: "refused",
    error: { code: "invalid_input", message: "Invalid", fields: { [fieldPath]: ["Invalid"] } },
  };

  await renderScreen(() => <FailedChangeCard entry={entry} entries={[entry]} hazard={null} />);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
