import { buildNotification, buildNotificationPage } from "@/testing/notification-factories";

import { countUnread } from "./read-marks";

const firstPage = buildNotificationPage(
  [
    buildNotification({ id: "11" }),
    buildNotification({ id: "10", read: true }),
    buildNotification({ id: "9" }),
  ],
  { unreadCount: 40 },
);

describe("countUnread", () => {
  it("subtracts a mark that the server does not have yet", () => {
    expect(countUnread(firstPage, { ids: ["11"], isSent: false })).toBe(39);
  });

  it("does not subtract a mark that the server has counted", () => {
    expect(countUnread(firstPage, { ids: ["10"], isSent: true })).toBe(40);
  });

  it("counts only newer notifications after mark all read", () => {
    expect(countUnread(firstPage, { ids: [], upToId: "9", isSent: false })).toBe(1);
  });
});
