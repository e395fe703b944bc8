import { act, fireEvent, screen } from "@testing-library/react-native";

import { HazardPhoto } from "@/components/hazards/HazardPhoto";
import { useSyncNow } from "@/hooks/use-sync-now";
import { buildAssignedHazard, buildHazard, buildReviewer } from "@/testing/factories";
import { renderScreen } from "@/testing/render-screen";

import { MyItemsScreen } from "./MyItemsScreen";
import { ReportScreen } from "./ReportScreen";

// HazardPhoto is not memoised, so its call count is the number of row renders.
jest.mock("@/components/hazards/HazardPhoto", () => ({ HazardPhoto: jest.fn(() => null) }));

test("switching lists reuses the mounted row", async () => {
  const reportedHazard = buildHazard({ description: "Ladder rung is cracked" });
  const escalatedHazard = buildAssignedHazard({ description: "Guard is off", escalationLevel: 1 });
  await renderScreen(MyItemsScreen, {
    user: buildReviewer(),
    hazards: [reportedHazard, escalatedHazard],
  });
  const firstRowText = await screen.findByText(reportedHazard.description);

  fireEvent.press(screen.getByRole("tab", { name: /^Escalations/ }));

  const secondRowText = await screen.findByText(escalatedHazard.description);
  // Printing two unequal test instances would exhaust Jest's memory.
  expect(Object.is(secondRowText, firstRowText)).toBe(true);
});

test.each([
  ["Report", ReportScreen],
  ["My Items", MyItemsScreen],
])("a sync that brings nothing re-renders no row on %s", async (_name, Screen) => {
  let syncNow;
  function SyncingScreen(props) {
    syncNow = useSyncNow();
    return <Screen {...props} />;
  }
  const hazard = buildHazard();
  await renderScreen(SyncingScreen, { hazards: [hazard] });
  await screen.findByText(hazard.description);
  await act(() => syncNow());
  jest.mocked(HazardPhoto).mockClear();

  await act(() => syncNow());

  expect(HazardPhoto).not.toHaveBeenCalled();
});
