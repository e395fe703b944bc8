import { screen } from "@testing-library/react-native";

import {
  buildAction,
  buildAssignedHazard,
  buildAssignee,
  buildEvent,
  buildHazard,
  buildReviewer,
  buildUser,
} from "@/testing/factories";
import { pressButton } from "@/testing/interactions";
import { renderHazard, waitForPushedChange } from "@/testing/render-hazard";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { HazardDetailScreen } from "./HazardDetailScreen";

test("the assignee acknowledges with one press", async () => {
  const { api } = await renderHazard(buildAssignedHazard(), buildAssignee());

  await pressButton("Acknowledge");

  expect(await waitForPushedChange(api)).toMatchObject({ type: "acknowledge_hazard", version: 2 });
});

test("an HOD can call the assignee of an open hazard", async () => {
  await renderHazard(
    buildAssignedHazard(),
    buildUser({ id: "user-hod", roles: ["reporter", "hod"] }),
  );

  expect(await screen.findByRole("button", { name: "Call Luis Ortega" })).toBeOnTheScreen();
});

test("a reporter is not offered the assignee's step", async () => {
  await renderHazard(buildAssignedHazard(), buildUser());

  expect(screen.queryByRole("button", { name: "Acknowledge" })).not.toBeOnTheScreen();
});

test("Submit for Validation says that it needs an action", async () => {
  await renderHazard(buildAssignedHazard({ status: "Acknowledged" }), buildAssignee());

  expect(screen.getByRole("button", { name: "Submit for Validation" })).toBeDisabled();
  expect(screen.getByText("An action with an after photo is needed first")).toBeOnTheScreen();
});

test("a reviewer is told why they cannot close their own report", async () => {
  const hazard = buildAssignedHazard({
    status: "PendingValidation",
    reporterId: "user-ehs",
    actions: [buildAction()],
  });

  await renderHazard(hazard, buildReviewer());

  expect(screen.getByRole("button", { name: "Validate & Close" })).toBeDisabled();
  expect(
    screen.getByText("You reported this, so another reviewer must close it"),
  ).toBeOnTheScreen();
});

test("the timeline shows old and new values in the user's words", async () => {
  const changes = [{ field: "category", oldValue: "NearMiss", newValue: "Safety" }];

  await renderHazard(
    buildHazard({ events: [buildEvent({ type: "reviewed", changes })] }),
    buildUser(),
  );

  expect(screen.getByText("Category: Near-miss → Safety")).toBeOnTheScreen();
});

test("the timeline shows how late a report reached the server", async () => {
  await renderHazard(
    buildHazard({
      events: [buildEvent({ at: "2026-01-10T08:00:00Z", receivedAt: "2026-01-10T11:00:00Z" })],
    }),
    buildUser(),
  );

  expect(screen.getByText("Reached the server 3 h later")).toBeOnTheScreen();
});

test("a confidential report names no reporter", async () => {
  await renderHazard(
    buildHazard({ confidential: true, reporterId: null, reporterName: null }),
    buildAssignee(),
  );

  expect(screen.getByText(/Reported confidentially/)).toBeOnTheScreen();
});

test("EHS sees how many others confirmed the hazard", async () => {
  await renderHazard(buildHazard({ confirmationCount: 2 }), buildReviewer());

  expect(screen.getByText("2 other people have seen this too")).toBeOnTheScreen();
});

test("pressing a photo opens the viewer on it", async () => {
  const hazard = buildAssignedHazard({
    photoIds: ["report-photo"],
    actions: [buildAction({ afterPhotoIds: ["after-photo"] })],
    photos: [{ id: "after-photo", kind: "after", uploaded: true }],
  });
  await renderHazard(hazard, buildUser());

  await pressButton("Open after photo 2");

  expect(getCurrentRoute()).toMatchObject({
    name: "PhotoViewer",
    params: { photoIds: ["report-photo", "after-photo"], index: 1 },
  });
});

test("a photo that another phone has not sent yet says so", async () => {
  await renderHazard(
    buildHazard({
      photoIds: ["photo"],
      photos: [{ id: "photo", kind: "hazard", uploaded: false }],
    }),
    buildReviewer(),
  );

  expect(await screen.findByText("Still uploading")).toBeOnTheScreen();
});

test("a hazard outside the user's scope is explained", async () => {
  await renderScreen(HazardDetailScreen, { params: { hazardId: "unknown" } });

  expect(await screen.findByText("You can't open this hazard")).toBeOnTheScreen();
});

test("a hazard that is not on the phone asks for a connection", async () => {
  await renderScreen(HazardDetailScreen, {
    params: { hazardId: "old" },
    arrange: ({ api }) => api.setOffline(true),
  });

  expect(await screen.findByText("This hazard isn't on this phone")).toBeOnTheScreen();
});
