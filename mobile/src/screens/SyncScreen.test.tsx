import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { attachPhoto } from "@/lib/photos/photo-files";
import { submitChange, type ChangeSubmission } from "@/lib/sync/submit-change";
import {
  buildAssignedHazard,
  buildEvent,
  buildReportPayload,
  buildReviewer,
} from "@/testing/factories";
import { getSession } from "@/testing/get-session";
import { pressButton } from "@/testing/interactions";
import type { TestDevice } from "@/testing/prepare-device";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { SyncScreen } from "./SyncScreen";

const NOTE = "The floor marking is peeling off";

async function submitAndSync({ services }: TestDevice, change: ChangeSubmission) {
  const session = getSession(services);
  await submitChange(session, change);
  await session.engine.sync();
  await session.engine.waitForUploads();
}

function renderWithReport(arrange: (device: TestDevice) => unknown) {
  return renderScreen(SyncScreen, {
    arrange: async (device) => {
      await arrange(device);
      const photoId = await attachPhoto(
        getSession(device.services),
        device.services.imagePicker,
        "file:///cache/a.jpg",
      );
      const payload = buildReportPayload({ photoIds: [photoId] });
      await submitAndSync(device, { hazardId: "new-hazard", type: "create_hazard", payload });
    },
  });
}

function renderWithRefusedReport(code: string) {
  return renderWithReport(({ api }) => {
    api.findChangeError = jest
      .fn()
      .mockReturnValueOnce({ status: 422, code })
      .mockReturnValue(null);
  });
}

/** The user returns a hazard after a colleague's change has left it in `serverStatus`. */
function renderWithConflict(serverStatus: "Closed" | "PendingValidation") {
  const hazard = buildAssignedHazard({ status: "PendingValidation" });
  const event = buildEvent({ type: "closed", actorId: "user-2", actorName: "Maya Lind" });
  return renderScreen(SyncScreen, {
    user: buildReviewer(),
    hazards: [hazard],
    arrange: (device) => {
      device.api.putHazard({
        ...hazard,
        status: serverStatus,
        version: hazard.version + 1,
        events: [event],
      });
      return submitAndSync(device, {
        hazardId: hazard.id,
        type: "return_hazard",
        payload: { note: NOTE },
      });
    },
  });
}

test("with nothing unsent it shows the time of the last sync", async () => {
  await renderScreen(SyncScreen);

  expect(await screen.findByText(/^Last synced/)).toBeVisible();
});

test("a report made offline is listed as waiting", async () => {
  await renderWithReport(({ api }) => api.setOffline(true));

  expect(await screen.findByText("Waiting")).toBeVisible();
});

test("Sync now sends a waiting report", async () => {
  const { api } = await renderWithReport((device) => device.api.setOffline(true));
  await screen.findByText("Waiting");
  api.setOffline(false);

  await pressButton("Sync now");

  expect(await screen.findByText("Everything is sent")).toBeVisible();
});

test("Retry uploads a photo that failed", async () => {
  await renderWithReport(({ services }) => {
    const body = JSON.stringify({ error: { code: "invalid_image", message: "" } });
    jest.mocked(services.files.upload).mockResolvedValueOnce({ status: 422, body });
  });

  await pressButton("Retry");

  expect(await screen.findByText("Everything is sent")).toBeVisible();
});

describe("a conflict", () => {
  test("shows who changed the hazard and keeps the note", async () => {
    await renderWithConflict("Closed");

    expect(await screen.findByText(/Changed by Maya Lind/)).toBeVisible();
    expect(screen.getByText(NOTE)).toBeVisible();
  });

  test("does not offer a change that the new state forbids", async () => {
    await renderWithConflict("Closed");

    await screen.findByText(NOTE);

    expect(screen.queryByRole("button", { name: "Apply again" })).toBeNull();
  });

  test("can be applied again while the state allows it", async () => {
    const { api } = await renderWithConflict("PendingValidation");

    await pressButton("Apply again");

    await waitFor(() => expect(api.pushedChanges).toMatchObject([{ type: "return_hazard" }]));
  });

  test("can be posted as a comment", async () => {
    const { api } = await renderWithConflict("Closed");

    await pressButton("Post as comment");

    await waitFor(() => expect(api.pushedChanges).toMatchObject([{ payload: { text: NOTE } }]));
  });

  test("is kept when the user cancels discarding it", async () => {
    await renderWithConflict("Closed");

    await pressButton("Discard");
    await pressButton("Cancel");

    expect(await screen.findByText(NOTE)).toBeVisible();
  });

  test("is discarded after confirming", async () => {
    await renderWithConflict("Closed");

    await pressButton("Discard");
    fireEvent.press(
      within(await screen.findByTestId("confirm-dialog")).getByRole("button", { name: "Discard" }),
    );

    expect(await screen.findByText("Everything is sent")).toBeVisible();
  });
});

describe("a refused report", () => {
  test("opens in the form for correction", async () => {
    await renderWithRefusedReport("invalid_input");

    await pressButton("Correct and send");

    expect(getCurrentRoute()).toEqual({ name: "NewReport", params: { hazardId: "new-hazard" } });
  });

  test("from a phone with a wrong date can be sent with the current time", async () => {
    const { api } = await renderWithRefusedReport("time_in_future");

    await pressButton("Send with the current time");

    await waitFor(() => expect(api.pushedChanges).toMatchObject([{ hazardId: "new-hazard" }]));
  });
});
