import { screen, waitFor } from "@testing-library/react-native";

import { writeDraft } from "@/lib/database/drafts";
import {
  type ActionValues,
  getActionDraftKey,
  getEmptyActionValues,
} from "@/lib/resolving/action-form";
import { HazardDetailScreen } from "@/screens/HazardDetailScreen";
import { buildAssignedHazard, buildAssignee } from "@/testing/factories";
import { getSession } from "@/testing/get-session";
import { pressButton } from "@/testing/interactions";
import { waitForPushedChange } from "@/testing/render-hazard";
import { renderScreen } from "@/testing/render-screen";

const HAZARD_ID = "hazard-with-draft";
const DRAFT_TEXT = "Moved the pallets";
const OWN_HAZARD = buildAssignedHazard({ id: HAZARD_ID, status: "Acknowledged" });
const REASSIGNED_HAZARD = buildAssignedHazard({ id: HAZARD_ID, assigneeId: "user-other" });

function renderWithDraft(hazards = [REASSIGNED_HAZARD], overrides: Partial<ActionValues> = {}) {
  const values = { ...getEmptyActionValues("2026-01-10"), description: DRAFT_TEXT, ...overrides };
  const draft = { hazardId: HAZARD_ID, values, isOpen: false };
  return renderScreen(HazardDetailScreen, {
    user: buildAssignee(),
    hazards,
    params: { hazardId: HAZARD_ID },
    arrange: ({ services }) =>
      getSession(services).database.write((executor) =>
        writeDraft(executor, getActionDraftKey(HAZARD_ID), draft),
      ),
  });
}

test("the former assignee sees their draft", async () => {
  await renderWithDraft();

  expect(await screen.findByText(DRAFT_TEXT)).toBeOnTheScreen();
});

test("the draft is shown when its hazard can no longer be opened", async () => {
  await renderWithDraft([]);

  expect(await screen.findByText(DRAFT_TEXT)).toBeOnTheScreen();
});

test("the current assignee's draft stays in the Action Form", async () => {
  await renderWithDraft([OWN_HAZARD]);

  await screen.findByRole("button", { name: "Continue Action" });

  expect(screen.queryByText(DRAFT_TEXT)).toBeNull();
});

test("the comment holds the description and the root cause", async () => {
  const { api } = await renderWithDraft(undefined, { rootCause: "No floor marking" });

  await pressButton("Post as comment");
  await pressButton("Post Comment");

  expect(await waitForPushedChange(api)).toMatchObject({
    type: "add_comment",
    payload: { text: `${DRAFT_TEXT}\n\nNo floor marking` },
  });
});

test("posting the comment removes the draft", async () => {
  await renderWithDraft();

  await pressButton("Post as comment");
  await pressButton("Post Comment");

  await waitFor(() =>
    expect(screen.queryAllByText("Discard draft", { includeHiddenElements: true }).length).toBe(0),
  );
});

test("the comment sheet warns that the photos will be deleted", async () => {
  await renderWithDraft(undefined, { afterPhotoIds: ["after-photo"] });

  await pressButton("Post as comment");

  expect(await screen.findByText(/A comment cannot hold photos/)).toBeOnTheScreen();
});

test("the draft is discarded after confirming", async () => {
  await renderWithDraft();

  await pressButton("Discard draft");
  await pressButton("Discard");

  await waitFor(() => expect(screen.queryByText(DRAFT_TEXT)).not.toBeOnTheScreen());
});
