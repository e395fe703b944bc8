import { fireEvent, screen } from "@testing-library/react-native";

import type { CurrentUser } from "@/lib/api/types";
import { buildHazard, buildReviewer, buildUser } from "@/testing/factories";
import { createErrorResponse, type FakeHandler } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { HazardListScreen } from "./HazardListScreen";

const respondWithOneHazard = () => ({
  hazards: [buildHazard()],
  nextCursor: null,
});

function renderList(handler: FakeHandler, user: CurrentUser = buildReviewer()) {
  return renderScreen(HazardListScreen, {
    user,
    params: { title: "Open hazards", filter: { state: "open" } },
    arrange: ({ api }) => {
      api.on("GET /hazards", handler);
      api.on("GET /hazards/count", () => ({ totalCount: 1234 }));
    },
  });
}

test("the total is the server's, not the number of loaded rows", async () => {
  await renderList(respondWithOneHazard);

  expect(await screen.findByText("1,234 hazards")).toBeOnTheScreen();
});

test("a reporter is told that the list is limited to what they may open", async () => {
  await renderList(respondWithOneHazard, buildUser());

  expect(await screen.findByText(/only the hazards that you may open/)).toBeOnTheScreen();
});

test("the next page loads at the end of the list", async () => {
  await renderList(({ query }) =>
    query.get("cursor") === "page-2"
      ? {
          hazards: [buildHazard({ description: "On the second page" })],
          nextCursor: null,
        }
      : { hazards: [buildHazard()], nextCursor: "page-2" },
  );

  expect(await screen.findByText("On the second page")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const { api } = await renderList(() => createErrorResponse(422, "invalid_input"));
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.on("GET /hazards", respondWithOneHazard);

  fireEvent.press(retryButton);

  expect(await screen.findByText("1,234 hazards")).toBeOnTheScreen();
});
