import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { LocalHazard } from "@/lib/hazards/types";
import { buildEvent, buildLocalHazard } from "@/testing/factories";
import { renderScreen } from "@/testing/render-screen";

import { DeliveryCard } from "./DeliveryCard";

function renderCard(overrides: Partial<LocalHazard>) {
  const hazard = buildLocalHazard(overrides);
  return renderScreen(() => <DeliveryCard hazard={hazard} />);
}

test.each([
  ["Call Luis Ortega", "tel:+15550101"],
  ["Call Site emergency line", "tel:+15550100"],
])("an unsent High report offers %s in one tap", async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderCard({ risk: "High", receivedAt: null });

  fireEvent.press(await screen.findByRole("button", { name }));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("a High report that the server has received shows no warning", async () => {
  await renderCard({ risk: "High" });

  await screen.findByText("Sent");

  expect(screen.queryByText("Nobody has been alerted yet")).toBeNull();
});

test("an automatic escalation does not count as Seen", async () => {
  await renderCard({ events: [buildEvent({ type: "escalated" })] });

  expect(await screen.findByLabelText("Seen: Not yet")).toBeVisible();
});

test("a first response counts as Seen", async () => {
  await renderCard({ events: [buildEvent({ type: "first_response", actorId: "user-assignee" })] });

  expect(await screen.findByLabelText(/^Seen: \d/)).toBeVisible();
});
