import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import {
  buildAssignedHazard,
  buildAssignee,
  buildHazard,
  buildReviewer,
} from "@/testing/factories";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { MyItemsScreen } from "./MyItemsScreen";

async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByPlaceholderText("Search hazards"), text);
}

test("a user without hazards is told how to start", async () => {
  await renderScreen(MyItemsScreen);

  expect(await screen.findByText("No hazards yet — tap Report")).toBeOnTheScreen();
});

test("an assignee starts on their tasks, with the overdue ones set apart", async () => {
  const hazards = [buildAssignedHazard({ reportedAt: addHours(Date.now(), -26).toISOString() })];

  await renderScreen(MyItemsScreen, { user: buildAssignee(), hazards });

  expect(await screen.findByText("Overdue · 1")).toBeOnTheScreen();
});

test("the review queue separates reports from finished work", async () => {
  const hazards = [
    buildHazard(),
    buildHazard(),
    buildAssignedHazard({ status: "PendingValidation" }),
  ];

  await renderScreen(MyItemsScreen, { user: buildReviewer(), hazards });

  expect(await screen.findByText("To review · 2")).toBeOnTheScreen();
  expect(screen.getByText("To validate · 1")).toBeOnTheScreen();
});

test("pressing a row opens its hazard", async () => {
  const hazard = buildHazard();
  await renderScreen(MyItemsScreen, { hazards: [hazard] });

  fireEvent.press(await screen.findByText(hazard.description));

  expect(getCurrentRoute()).toEqual({ name: "HazardDetail", params: { hazardId: hazard.id } });
});

test("a search covers hazards outside the open tab", async () => {
  await renderScreen(MyItemsScreen, {
    user: buildReviewer(),
    hazards: [buildAssignedHazard({ description: "Forklift horn is broken" })],
  });

  await searchFor("forklift");

  expect(await screen.findByText("Forklift horn is broken")).toBeOnTheScreen();
});

test("a search adds the server's older matches to the phone's, each once", async () => {
  const recentHazard = buildHazard({ description: "Forklift horn is broken" });
  const oldHazard = buildHazard({ description: "Forklift tyre is worn", status: "Closed" });
  const { api } = await renderScreen(MyItemsScreen, { hazards: [recentHazard] });
  api.on("GET /hazards", () => ({
    hazards: [recentHazard, oldHazard],
    nextCursor: null,
  }));

  await searchFor("forklift");

  await screen.findByText("Forklift tyre is worn");
  expect(screen.getAllByTestId("hazard-row")).toHaveLength(2);
});

test("a search without a connection says that it covers only this phone", async () => {
  const { api } = await renderScreen(MyItemsScreen, { hazards: [buildHazard()] });
  api.setOffline(true);

  await searchFor("pallets");

  expect(await screen.findByText(/Showing what is on this phone/)).toBeOnTheScreen();
});

test("a risk filter hides the other hazards", async () => {
  const hazards = [
    buildHazard({ risk: "High", description: "Live wires" }),
    buildHazard({ description: "Wet floor" }),
  ];
  await renderScreen(MyItemsScreen, { hazards });
  await screen.findByText("Wet floor");

  fireEvent.press(screen.getByRole("button", { name: "Filters" }));
  fireEvent.press(await screen.findByRole("radio", { name: "High" }));
  fireEvent.press(screen.getByRole("button", { name: "Show hazards" }));

  await waitFor(() => expect(screen.queryByText("Wet floor")).not.toBeOnTheScreen());
  expect(screen.getByText("Live wires")).toBeOnTheScreen();
});
