import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import type { NotificationItem } from "@/lib/notifications/types";
import { createErrorResponse } from "@/testing/fake-api";
import { buildNotification, buildNotificationPage } from "@/testing/notification-factories";
import { getCurrentRoute, renderScreen } from "@/testing/render-screen";

import { NotificationsScreen } from "./NotificationsScreen";

function renderFeed(notifications: NotificationItem[]) {
  return renderScreen(NotificationsScreen, {
    arrange: ({ api }) => {
      api.on("GET /notifications", () => buildNotificationPage(notifications));
      api.on("POST /notifications/read", () => undefined);
    },
  });
}

test("says what will appear when the list is empty", async () => {
  await renderFeed([]);

  expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
});

test("groups notifications by day", async () => {
  const yesterday = subDays(new Date(), 1).toISOString();

  await renderFeed([
    buildNotification({ id: "3" }),
    buildNotification({ id: "2" }),
    buildNotification({ id: "1", at: yesterday }),
  ]);

  expect(await screen.findAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test("opens the hazard of a notification", async () => {
  await renderFeed([buildNotification({ hazardId: "hazard-7" })]);

  fireEvent.press(await screen.findByRole("button", { name: /Assigned to you/ }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "HazardDetail", params: { hazardId: "hazard-7" } }),
  );
});

test("shows a summary for a hazard that the user may not open", async () => {
  await renderFeed([
    buildNotification({ type: "confirmed_closed", title: "Fixed", canOpenHazard: false }),
  ]);

  fireEvent.press(await screen.findByRole("button", { name: /Fixed/ }));

  expect(await screen.findByText(/A colleague reported this hazard first/)).toBeOnTheScreen();
});

test("marks all read without a connection", async () => {
  const { api } = await renderFeed([buildNotification()]);
  const button = await screen.findByRole("button", { name: "Mark all read" });
  api.setOffline(true);

  fireEvent.press(button);

  expect(await screen.findByRole("button", { name: /^Assigned to you/ })).toBeOnTheScreen();
});

test("loads older notifications at the end of the list", async () => {
  const firstPage = buildNotificationPage([buildNotification({ id: "2" })], { nextCursor: "2" });
  const lastPage = buildNotificationPage([buildNotification({ id: "1", title: "Hazard closed" })]);

  await renderScreen(NotificationsScreen, {
    arrange: ({ api }) =>
      api.on("GET /notifications", ({ query }) => (query.has("cursor") ? lastPage : firstPage)),
  });

  expect(await screen.findByText("Hazard closed")).toBeOnTheScreen();
});

test("recovers from a failed first load with Retry", async () => {
  const { api } = await renderScreen(NotificationsScreen, {
    arrange: (device) =>
      device.api.on("GET /notifications", () => createErrorResponse(500, "server_error")),
  });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.on("GET /notifications", () => buildNotificationPage([buildNotification()]));

  fireEvent.press(retryButton);

  expect(await screen.findByText("Assigned to you")).toBeOnTheScreen();
});
