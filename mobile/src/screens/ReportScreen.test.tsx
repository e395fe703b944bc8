import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { writeDraft } from "@/lib/database/drafts";
import { EMPTY_REPORT, getReportDraftKey } from "@/lib/report/report-draft";
import { buildHazard } from "@/testing/factories";
import { createErrorResponse, createFakeApi } from "@/testing/fake-api";
import { getSession } from "@/testing/get-session";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { ReportScreen } from "./ReportScreen";

const DRAFT_ROUTE = { name: "NewReport", params: { hazardId: "draft-hazard" } };

function renderWithDraft({ isOpen }: { isOpen: boolean }) {
  const draft = {
    hazardId: "draft-hazard",
    isOpen,
    values: { ...EMPTY_REPORT, description: "Oil by door 3" },
  };
  return renderScreen(ReportScreen, {
    arrange: ({ services }) =>
      getSession(services).database.write((executor) =>
        writeDraft(executor, getReportDraftKey(draft.hazardId), draft),
      ),
  });
}

test("a user with no reports sees the empty state", async () => {
  await renderScreen(ReportScreen);

  expect(await screen.findByText("No hazards yet — tap Report")).toBeVisible();
});

test("the header counts the user's fixed reports", async () => {
  const closedHazard = buildHazard({ status: "Closed", closedAt: new Date().toISOString() });

  await renderScreen(ReportScreen, { hazards: [closedHazard, buildHazard()] });

  expect(await screen.findByText("1 of yours fixed")).toBeVisible();
});

test("a recent zone starts a report there", async () => {
  await renderScreen(ReportScreen, { hazards: [buildHazard()] });

  fireEvent.press(await screen.findByRole("button", { name: "Loading dock" }));

  expect(getCurrentRoute()).toEqual({ name: "NewReport", params: { zoneId: "zone-1" } });
});

test("with no reference lists it asks the user to connect once", async () => {
  const api = createFakeApi();
  api.on("GET /reference", () => createErrorResponse(503, "server_error"));

  await renderScreen(ReportScreen, { api });

  expect(await screen.findByText("Connect once to load locations")).toBeVisible();
});

test("a draft that was open when the app ended is reopened at launch", async () => {
  await renderWithDraft({ isOpen: true });

  await waitFor(() => expect(getCurrentRoute()).toEqual(DRAFT_ROUTE));
});

test("a draft that the user closed can be resumed", async () => {
  await renderWithDraft({ isOpen: false });

  fireEvent.press(await screen.findByRole("button", { name: /Finish your report/ }));

  expect(getCurrentRoute()).toEqual(DRAFT_ROUTE);
});

test("a draft is discarded after confirming", async () => {
  await renderWithDraft({ isOpen: false });

  fireEvent.press(await screen.findByRole("button", { name: "Discard draft" }));
  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));

  await waitFor(() => expect(screen.queryByText("Oil by door 3")).toBeNull());
});
