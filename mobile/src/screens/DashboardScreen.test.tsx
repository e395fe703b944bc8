import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { buildCompliance, buildDashboard, buildWeeks } from "@/testing/dashboard-factory";
import { createErrorResponse } from "@/testing/fake-api";
import { pressControl } from "@/testing/interactions";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { DashboardScreen } from "./DashboardScreen";

function renderWithHandler(handler) {
  return renderScreen(DashboardScreen, { arrange: ({ api }) => api.on("GET /dashboard", handler) });
}

async function renderDashboard(overrides = {}) {
  const device = await renderWithHandler(() => buildDashboard({ closureCount: 1, ...overrides }));
  await screen.findByText("SLA compliance");
  return device;
}

async function chooseDate(label, date) {
  await pressControl("button", new RegExp(`^${label},`));
  fireEvent(screen.getByTestId("date-picker"), "select", date);
}

async function expectLastQuery(api, expectedQuery) {
  await waitFor(() =>
    expect(api.requests.findLast(({ path }) => path === "/dashboard").query.toString()).toBe(
      expectedQuery,
    ),
  );
}

const getCard = (testID) => within(screen.getByTestId(testID));

const buildZoneBar = (index) => ({
  zoneId: `zone-${index}`,
  name: `Bay ${index}`,
  areaName: "Yard",
  plantName: "Riverside Plant",
  count: 10 - index,
  filter: { zone: `zone-${index}` },
});

describe("figures", () => {
  test("shows SLA compliance with its fraction", async () => {
    await renderDashboard({ slaCompliance: buildCompliance(6, 9) });

    expect(
      screen.getByRole("button", { name: "SLA compliance: 66.7%, 6 of 9 on time" }),
    ).toBeOnTheScreen();
  });

  test("says that no hazards are due instead of showing 0%", async () => {
    await renderDashboard();

    expect(
      screen.getByRole("button", { name: "SLA compliance: No hazards due" }),
    ).toBeOnTheScreen();
  });

  test("shows one sentence in place of the charts of an empty period", async () => {
    await renderDashboard({ closureCount: 0 });

    expect(screen.getAllByText(/^No hazards in this period/)).toHaveLength(1);
  });

  test("states the change from the previous period", async () => {
    const previous = { ...buildDashboard().previous, medianCloseMinutes: 300 };

    await renderDashboard({ medianCloseMinutes: 180, previous });

    const name = "Median time to close: 3 h, down 2 h from the previous period";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("shows zones beyond the first five on request", async () => {
    await renderDashboard({ byZone: [1, 2, 3, 4, 5, 6, 7].map(buildZoneBar) });

    await pressControl("button", "Show 2 more");

    expect(screen.getByRole("button", { name: "Bay 7, Yard: 3" })).toBeOnTheScreen();
  });
});

describe("weekly chart", () => {
  test("has a text alternative", async () => {
    await renderDashboard({ weeks: buildWeeks([2, 5, 1]) });

    const name = /^Line chart of 3 weeks. Identified: 8 in all, at most 5 in a week./;
    expect(getCard("weekly-trend").getByRole("img", { name })).toBeOnTheScreen();
  });

  test("is replaced by a sentence when it has no data", async () => {
    await renderDashboard();

    expect(getCard("weekly-trend").getByText(/^No hazards in this period/)).toBeOnTheScreen();
  });

  test("is drawn as bars for a single week", async () => {
    await renderDashboard({ weeks: buildWeeks([4]) });

    expect(getCard("weekly-trend").queryByRole("img")).toBeNull();
    expect(
      getCard("weekly-trend").getByRole("button", { name: /^Identified, .*: 4$/ }),
    ).toBeOnTheScreen();
  });

  test("starts at the latest week that has a count", async () => {
    await renderDashboard({ weeks: buildWeeks([2, 5, 0]) });

    expect(
      getCard("weekly-trend").getByRole("button", { name: /^Identified, .*: 5$/ }),
    ).toBeOnTheScreen();
  });

  test("opens the list of the selected week", async () => {
    await renderDashboard({ weeks: buildWeeks([2, 5, 1]) });
    fireEvent.press(getCard("weekly-trend").getByRole("button", { name: "Previous week" }));

    fireEvent.press(getCard("weekly-trend").getByRole("button", { name: /^Identified, .*: 5$/ }));

    expect(getCurrentRoute().params).toMatchObject({
      filter: { from: "2025-01-13", to: "2025-01-19" },
    });
  });
});

test.each([
  ["Open: 29", { state: "open" }],
  ["+3 from earlier", { reportedBefore: "2025-01-06" }],
  ["4 overdue", { overdue: true }],
  ["3 not closed in time", { onTime: false }],
  ["Bay 1, Yard: 9", { zone: "zone-1" }],
])("%s opens its list", async (name, filter) => {
  await renderDashboard({
    openCount: 29,
    olderOpenCount: 3,
    overdueCount: 4,
    slaCompliance: buildCompliance(6, 9),
    byZone: [buildZoneBar(1)],
  });

  await pressControl("button", name);

  expect(getCurrentRoute()).toMatchObject({ name: "HazardList", params: { filter } });
});

describe("filters", () => {
  test.each([
    ["Date range: 90 days", "1 year", "days=365"],
    ["Plant: All plants", "Riverside Plant", "days=90&plant=plant-1"],
    ["Category: All categories", "Near-miss", "days=90&category=NearMiss"],
  ])("%s can be changed to %s", async (filterName, optionName, expectedQuery) => {
    const { api } = await renderDashboard();
    await pressControl("button", filterName);

    await pressControl("radio", optionName);

    await expectLastQuery(api, expectedQuery);
  });

  test("requests custom dates", async () => {
    const { api } = await renderDashboard();
    await pressControl("button", "Date range: 90 days");
    await chooseDate("From", new Date(2025, 0, 1));
    await chooseDate("To", new Date(2025, 2, 31));

    await pressControl("button", "Use these dates");

    await expectLastQuery(api, "from=2025-01-01&to=2025-03-31");
  });

  test("refuses an end date before the start date", async () => {
    await renderDashboard();
    await pressControl("button", "Date range: 90 days");

    await chooseDate("To", new Date(2020, 0, 1));

    expect(screen.getByText("The end date is before the start date")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Use these dates" })).toBeDisabled();
  });
});

describe("states", () => {
  test("shows a skeleton until the figures arrive", async () => {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    await renderWithHandler(() => response);
    const skeleton = screen.getByRole("progressbar", { name: "Loading the figures" });

    resolveResponse(buildDashboard());

    await waitFor(() => expect(skeleton).not.toBeOnTheScreen());
  });

  test("loads the figures on Retry after a server error", async () => {
    const { api } = await renderWithHandler(() => createErrorResponse(500, "server_error"));
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    api.on("GET /dashboard", () => buildDashboard({ openCount: 7 }));

    fireEvent.press(retryButton);

    expect(await screen.findByRole("button", { name: "Open: 7" })).toBeOnTheScreen();
  });

  test("asks for a connection when it has no stored figures", async () => {
    await renderScreen(DashboardScreen, { arrange: ({ api }) => api.setOffline(true) });

    expect(await screen.findByText(/not saved on this phone yet/)).toBeOnTheScreen();
  });

  test("tells a user without a plant whom to ask", async () => {
    await renderWithHandler(() => buildDashboard({ byPlant: [] }));

    expect(await screen.findByText(/Ask your admin/)).toBeOnTheScreen();
  });
});
