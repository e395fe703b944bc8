import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  buildAction,
  buildAssignedHazard,
  buildHazard,
  buildReference,
  buildReviewer,
  buildUser,
} from "@/testing/factories";
import { getSession } from "@/testing/get-session";
import { fillField, pressButton } from "@/testing/interactions";
import { renderHazard, waitForPushedChange } from "@/testing/render-hazard";
import { selectOption } from "@/testing/select-option";

function buildSubmittedHazard() {
  return buildAssignedHazard({ status: "PendingValidation", actions: [buildAction()] });
}

describe("Review", () => {
  async function openReview(hazard = buildHazard()) {
    const device = await renderHazard(hazard, buildReviewer());
    await pressButton("Review");
    await screen.findByText("Goes to Luis Ortega");
    return device;
  }

  test("an unchanged review sends neither the recurring flag nor the zone", async () => {
    const { api } = await openReview();

    await pressButton("Assign");

    expect((await waitForPushedChange(api)).payload).toEqual({
      category: "Safety",
      risk: "Medium",
      riskNote: "",
      assigneeId: "user-assignee",
    });
  });

  test("a changed recurring flag is sent", async () => {
    const { api } = await openReview();

    fireEvent.press(screen.getByRole("switch", { name: /Recurring/ }));
    await pressButton("Assign");

    expect((await waitForPushedChange(api)).payload).toMatchObject({ recurring: true });
  });

  test("a corrected zone is sent", async () => {
    const { api } = await openReview();

    selectOption("Zone", "Warehouse · Cold store");
    await pressButton("Assign");

    expect((await waitForPushedChange(api)).payload).toMatchObject({ zoneId: "zone-2" });
  });

  test("lowering the risk asks for a note", async () => {
    await openReview();

    fireEvent.press(screen.getByRole("radio", { name: "Low" }));
    await pressButton("Assign");

    expect(await screen.findByText("Say why the risk is lower than reported")).toBeOnTheScreen();
  });

  test("a risk picked after the matrix overrides its suggestion", async () => {
    const { api } = await openReview();

    fireEvent.press(screen.getByRole("switch", { name: /Use the risk matrix/ }));
    fireEvent.press(screen.getByRole("radio", { name: "Minor × Rare = 1, Low" }));
    fireEvent.press(screen.getByRole("radio", { name: "High" }));
    await pressButton("Assign");

    expect((await waitForPushedChange(api)).payload).toMatchObject({
      risk: "High",
      likelihood: 1,
      severity: 1,
    });
  });

  test("the risk note carries over to a rejection", async () => {
    const { api } = await openReview();

    await fillField("Risk note (optional)", "The exit was clear when I looked");
    await pressButton("Reject");
    await pressButton("Reject Report");

    expect(await waitForPushedChange(api)).toMatchObject({
      type: "reject_hazard",
      payload: { note: "The exit was clear when I looked" },
    });
  });

  test("a duplicate needs its original", async () => {
    await openReview();
    await pressButton("Reject");

    fireEvent.press(await screen.findByRole("switch", { name: /It is a duplicate/ }));
    await pressButton("Reject Report");

    expect(await screen.findByText("Choose the hazard that this one repeats")).toBeOnTheScreen();
  });
});

describe("Return", () => {
  test("closing the sheet with a typed reason asks first", async () => {
    await renderHazard(buildSubmittedHazard(), buildReviewer());
    await pressButton("Return");
    await fillField("Reason", "One pallet is left");

    fireEvent.press(screen.getAllByRole("button", { name: "Close" }).at(-1)!);

    // Testing Library hides the siblings of an aria-modal sheet, and so the dialog's own window.
    expect(
      await screen.findByText("Discard your changes?", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("a change that arrives while the sheet is open makes a conflict that keeps the reason", async () => {
    const hazard = buildSubmittedHazard();
    const { api, services } = await renderHazard(hazard, buildReviewer());
    await pressButton("Return");
    await fillField("Reason", "One pallet is left");
    api.putHazard({ ...hazard, status: "Closed", version: hazard.version + 1 });
    await act(() => getSession(services).engine.sync());

    await pressButton("Return to Assignee");

    await screen.findByRole("button", { name: /Discard/ });
    expect(screen.getByText(/One pallet is left/)).toBeOnTheScreen();
  });
});

test("EHS reassigns a hazard to another assignee", async () => {
  const { users } = buildReference();
  const otherAssignee = { ...users[1]!, id: "user-other", name: "Grace Okafor" };
  const reference = buildReference({ users: [...users, otherAssignee] });
  const { api } = await renderHazard(buildAssignedHazard(), buildReviewer(), { reference });

  await pressButton("Reassign");
  fireEvent.press(await screen.findByRole("radio", { name: /Grace Okafor/ }));
  await pressButton("Assign");

  expect(await waitForPushedChange(api)).toMatchObject({
    type: "assign_hazard",
    payload: { assigneeId: "user-other" },
  });
});

test("a comment written offline appears at once", async () => {
  const { api } = await renderHazard(buildAssignedHazard(), buildUser());
  api.setOffline(true);

  await pressButton("Add a comment");
  await fillField("Comment", "It is worse today");
  await pressButton("Post Comment");

  expect(await screen.findByText("It is worse today")).toBeOnTheScreen();
});
