import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";

import { listDrafts } from "@/lib/database/drafts";
import { REPORT_DRAFT_KEY_PREFIX, type ReportDraft } from "@/lib/report/report-draft";
import { submitChange } from "@/lib/sync/submit-change";
import type { PlatformServices } from "@/platform/services";
import { buildReportPayload } from "@/testing/factories";
import { getSession } from "@/testing/get-session";
import { pressControl } from "@/testing/interactions";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { NewReportScreen } from "./NewReportScreen";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const DESCRIPTION = "Oil on the floor by door 3";

async function readDrafts(services: PlatformServices) {
  const drafts = await getSession(services).database.read((executor) =>
    listDrafts(executor, REPORT_DRAFT_KEY_PREFIX),
  );
  return drafts.map(({ value }) => value as ReportDraft);
}

async function renderForm(options: Parameters<typeof renderScreen>[1] = {}) {
  const device = await renderScreen(NewReportScreen, { params: { zoneId: "zone-1" }, ...options });
  await screen.findByRole("button", { name: "Submit" });
  return device;
}

function typeDescription(text: string) {
  fireEvent.changeText(screen.getByLabelText("Description"), text);
}

async function fillForm(description = DESCRIPTION) {
  await pressControl("button", "Camera");
  await screen.findByRole("button", { name: "Mark up photo 1" });
  await pressControl("radio", "Medium");
  typeDescription(description);
}

describe("fields", () => {
  test("High shows the Immediate attention banner", async () => {
    await renderForm();

    await pressControl("radio", "High");

    expect(await screen.findByText("Immediate attention")).toBeVisible();
  });

  test("the near-miss switch selects the Near-miss category", async () => {
    await renderForm();

    await pressControl("switch", "Near-miss");

    expect(screen.getByRole("radio", { name: "Near-miss" })).toBeChecked();
  });

  test("turning near-miss off restores the earlier category", async () => {
    await renderForm();
    await pressControl("radio", "Health");
    await pressControl("switch", "Near-miss");

    await pressControl("switch", "Near-miss");

    expect(screen.getByRole("radio", { name: "Health" })).toBeChecked();
  });

  test("the counter counts an emoji as one character", async () => {
    await renderForm();

    typeDescription("🔥".repeat(5));

    expect(await screen.findByText("5 / 2000")).toBeVisible();
  });

  test("a zone link fills in its zone", async () => {
    await renderForm({ params: { qrToken: "cold-store-token-2" } });

    expect(await screen.findByText("Riverside Plant · Warehouse")).toBeVisible();
  });

  test("an unknown zone link shows Unknown location code", async () => {
    await renderForm({ params: { qrToken: "replaced-token" } });

    expect(await screen.findByText("Unknown location code")).toBeVisible();
  });
});

describe("photos", () => {
  test("no more than five are attached", async () => {
    const { services } = await renderForm();
    const uris = Array.from({ length: 7 }, (_, index) => `file:///cache/${index}.jpg`);
    jest.mocked(services.imagePicker.pickFromGallery).mockResolvedValue({ status: "picked", uris });

    await pressControl("button", "Gallery");

    await screen.findByRole("button", { name: "Mark up photo 5" });
    await waitFor(() => expect(screen.queryByLabelText("Adding photo")).toBeNull());
    expect(screen.getAllByRole("button", { name: /Mark up photo/ })).toHaveLength(5);
  });

  test("a denied camera points to the gallery", async () => {
    const { services } = await renderForm();
    jest.mocked(services.imagePicker.takePhoto).mockResolvedValue({ status: "denied" });

    await pressControl("button", "Camera");

    expect(await screen.findByText(/You can still add photos from your gallery/)).toBeVisible();
  });

  test("an unreadable image shows an error", async () => {
    const { services } = await renderForm();
    jest.mocked(services.imagePicker.encodeJpeg).mockRejectedValue(new Error("Cannot decode"));

    await pressControl("button", "Gallery");

    expect(await screen.findByText(/That photo could not be added/)).toBeVisible();
  });

  /** Opens the camera for one report, kills the app behind it, and opens the report `hazardId`. */
  async function relaunchBehindCamera(hazardId: string) {
    const killedDevice = await renderForm({ params: { hazardId: "interrupted-hazard" } });
    const { imagePicker, keyValueStore } = killedDevice.services;
    jest.mocked(imagePicker.takePhoto).mockReturnValue(new Promise(() => {}));
    await pressControl("button", "Camera");
    await waitFor(() => expect(imagePicker.takePhoto).toHaveBeenCalled());
    screen.unmount();
    return renderForm({
      params: { hazardId },
      arrange: async ({ services }) => {
        for (const key of await keyValueStore.getAllKeys()) {
          await services.keyValueStore.setItem(key, (await keyValueStore.getItem(key))!);
        }
        jest.mocked(services.imagePicker.getPendingUris).mockResolvedValueOnce(["file:///a.jpg"]);
      },
    });
  }

  test("a photo taken while Android had killed the app joins its report", async () => {
    await relaunchBehindCamera("interrupted-hazard");

    expect(await screen.findByRole("button", { name: "Mark up photo 1" })).toBeVisible();
  });

  test("a photo taken while Android had killed the app does not join another report", async () => {
    const { services } = await relaunchBehindCamera("other-hazard");

    expect(services.imagePicker.getPendingUris).not.toHaveBeenCalled();
  });

  test("Submit waits for every picked photo to be stored", async () => {
    const { imagePicker } = (await renderForm()).services;
    const uris = ["file:///a.jpg", "file:///b.jpg"];
    jest.mocked(imagePicker.pickFromGallery).mockResolvedValue({ status: "picked", uris });
    jest
      .mocked(imagePicker.encodeJpeg)
      .mockResolvedValueOnce({ uri: "file:///a.jpg", width: 1, height: 1 })
      .mockReturnValueOnce(new Promise(() => {}));

    await pressControl("button", "Gallery");
    await screen.findByRole("button", { name: "Mark up photo 1" });

    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
  });

  test("undoing the only mark keeps the original photo", async () => {
    await renderForm();
    await fillForm();
    await pressControl("button", "Mark up photo 1");
    const layout = { width: 390, height: 500 };
    fireEvent(screen.getByTestId("markup-area"), "layout", { nativeEvent: { layout } });
    const canvas = await screen.findByRole("img", { name: "Photo to draw on" });
    act(() => canvas.props.onResponderGrant({ nativeEvent: { locationX: 10, locationY: 10 } }));
    expect(screen.getByRole("button", { name: "Undo" })).toBeEnabled();

    await pressControl("button", "Undo");
    await pressControl("button", "Done");

    expect(captureRef).not.toHaveBeenCalled();
  });
});

describe("submitting", () => {
  test("a complete report opens its detail", async () => {
    await renderForm();
    await fillForm();

    await pressControl("button", "Submit");

    await waitFor(() => expect(getCurrentRoute().name).toBe("HazardDetail"));
  });

  test.each([
    ["five emoji", "🔥".repeat(5), /at least 10 characters/],
    ["2,001 characters", "a".repeat(2001), /Shorten the description to 2000 characters/],
  ])("a description of %s is refused", async (_, description, expectedError) => {
    await renderForm();
    await fillForm(description);

    await pressControl("button", "Submit");

    expect(await screen.findByText(expectedError)).toBeVisible();
  });

  test("a report without a zone asks for one", async () => {
    await renderForm({ params: {} });
    await fillForm();

    await pressControl("button", "Submit");

    expect(await screen.findByText("Choose where the hazard is")).toBeVisible();
  });

  test("a corrected report replaces the refused one", async () => {
    const { api } = await renderForm({
      params: { hazardId: "refused-hazard" },
      arrange: async ({ api, services }) => {
        api.findChangeError = () => ({ status: 422, code: "invalid_input" });
        const payload = buildReportPayload({ photoIds: ["photo-1"] });
        await submitChange(getSession(services), {
          hazardId: "refused-hazard",
          type: "create_hazard",
          payload,
        });
        await getSession(services).engine.sync();
        api.findChangeError = () => null;
      },
    });
    typeDescription(DESCRIPTION);

    await pressControl("button", "Submit");

    await waitFor(() =>
      expect(api.pushedChanges).toMatchObject([
        {
          hazardId: "refused-hazard",
          payload: { description: DESCRIPTION, photoIds: ["photo-1"] },
        },
      ]),
    );
  });
});

describe("drafts", () => {
  test("text is stored as it is typed", async () => {
    const { services } = await renderForm();

    typeDescription("Oil");

    await waitFor(async () =>
      expect(await readDrafts(services)).toMatchObject([{ values: { description: "Oil" } }]),
    );
  });

  test("an untouched form is stored before the camera opens", async () => {
    const { services } = await renderForm();
    let draftsAtLaunch: ReportDraft[] | undefined;
    jest.mocked(services.imagePicker.takePhoto).mockImplementation(async () => {
      draftsAtLaunch = await readDrafts(services);
      return { status: "cancelled" };
    });

    await pressControl("button", "Camera");

    await waitFor(() =>
      expect(draftsAtLaunch).toMatchObject([{ isOpen: true, values: { zoneId: "zone-1" } }]),
    );
  });

  test("closing the form keeps its draft", async () => {
    const { services } = await renderForm();
    typeDescription("Oil");

    await pressControl("button", "Close");

    await waitFor(async () =>
      expect(await readDrafts(services)).toMatchObject([{ isOpen: false }]),
    );
  });

  test("submitting leaves no draft", async () => {
    const { services } = await renderForm();
    await fillForm();

    await pressControl("button", "Submit");

    await waitFor(() => expect(getCurrentRoute().name).toBe("HazardDetail"));
    expect(await readDrafts(services)).toEqual([]);
  });
});
