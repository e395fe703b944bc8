import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";

import { navigationRef } from "@/navigation/navigation-ref";
import { buildReference } from "@/testing/factories";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";
import { selectOption } from "@/testing/select-option";

import { ScanScreen } from "./ScanScreen";

jest.mock("expo-camera", () => ({
  CameraView: jest.requireActual("react-native").View,
  useCameraPermissions: jest.fn(),
}));

const LOADING_DOCK_LINK = "https://cordon.test/z/loading-dock-token";

function setCameraPermission(granted: boolean) {
  jest
    .mocked(useCameraPermissions as jest.Mock)
    .mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

async function scanCode(data: string, frameCount = 1) {
  const { onBarcodeScanned } = (await screen.findByTestId("camera-view")).props;
  await act(async () => {
    for (let frame = 0; frame < frameCount; frame++) onBarcodeScanned({ data });
  });
}

async function expectReportForZone(zoneId: string) {
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: "NewReport", params: { zoneId } }));
}

beforeEach(() => setCameraPermission(true));

test("five callbacks for one code open one report", async () => {
  await renderScreen(ScanScreen);
  const onAction = jest.fn();
  navigationRef.addListener("__unsafe_action__", onAction);

  await scanCode(LOADING_DOCK_LINK, 5);

  await expectReportForZone("zone-1");
  expect(onAction).toHaveBeenCalledTimes(1);
});

test("the camera is unmounted while another screen has the focus", async () => {
  await renderScreen(ScanScreen);
  await screen.findByTestId("camera-view");

  act(() => navigationRef.navigate("Sync"));

  expect(screen.queryByTestId("camera-view", { includeHiddenElements: true })).toBeNull();
});

test("the scanner works after going back to it", async () => {
  await renderScreen(ScanScreen);
  act(() => navigationRef.navigate("Sync"));
  act(() => navigationRef.goBack());

  await scanCode(LOADING_DOCK_LINK);

  await expectReportForZone("zone-1");
});

test("a code that no zone has shows Unknown location code", async () => {
  await renderScreen(ScanScreen);

  await scanCode("https://example.com/menu");

  expect(await screen.findByText("Unknown location code")).toBeVisible();
});

test("a code that is newer than the cached lists is found by refreshing them", async () => {
  const { api } = await renderScreen(ScanScreen);
  api.reference = buildReference({
    zones: api.reference.zones.map((zone) => ({ ...zone, qrToken: `new-${zone.id}` })),
  });

  await scanCode("cordon://z/new-zone-2");

  await expectReportForZone("zone-2");
});

test("the torch button turns the torch on", async () => {
  await renderScreen(ScanScreen);

  fireEvent.press(await screen.findByRole("button", { name: "Turn torch on" }));

  expect(screen.getByTestId("camera-view")).toHaveProp("enableTorch", true);
});

test("a denied camera offers Settings", async () => {
  setCameraPermission(false);

  await renderScreen(ScanScreen);

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeVisible();
});

test("with a denied camera, the manual picker opens the report", async () => {
  setCameraPermission(false);
  await renderScreen(ScanScreen);
  await screen.findByText("Zone");

  selectOption("Zone", "Cold store");

  await expectReportForZone("zone-2");
});
