import { act, render, screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";

import { toHazardListItem } from "@/lib/hazards/list-item";
import { i18n } from "@/lib/i18n";
import { toHazardEntry } from "@/lib/resolving/list-sections";
import { buildHazard } from "@/testing/factories";

import { HazardListView } from "./HazardListView";
import { HazardPhoto } from "./HazardPhoto";

// HazardPhoto is not memoised, so its call count is the number of row renders.
jest.mock("./HazardPhoto", () => ({ HazardPhoto: jest.fn(() => null) }));
jest.mock("@/hooks/use-current-user", () => ({ useCurrentUser: () => ({ roles: ["reporter"] }) }));
jest.mock("@react-navigation/native", () => {
  const navigation = { navigate: jest.fn() };
  return { ...jest.requireActual("@react-navigation/native"), useNavigation: () => navigation };
});

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-01-12T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

function renderList(hazardCount: number) {
  const ackDueAt = addMinutes(Date.now(), 30).toISOString();
  const entries = Array.from({ length: hazardCount }, () =>
    toHazardEntry(toHazardListItem(buildHazard({ ackDueAt }))),
  );
  render(
    <I18nextProvider i18n={i18n}>
      <HazardListView
        entries={entries}
        showAssignee={false}
        emptyState={<View />}
        onRefresh={jest.fn()}
        onEndReached={jest.fn()}
      />
    </I18nextProvider>,
  );
  act(() => jest.advanceTimersByTime(1000));
}

test("a clock tick re-renders the countdowns and not their rows", () => {
  renderList(3);
  jest.mocked(HazardPhoto).mockClear();

  act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(screen.getAllByText("Response in 25 min")).toHaveLength(3);
  expect(HazardPhoto).not.toHaveBeenCalled();
});

test("a long list mounts only the rows near the viewport", () => {
  renderList(1000);

  expect(screen.getAllByTestId("hazard-row").length).toBeLessThan(50);
});
