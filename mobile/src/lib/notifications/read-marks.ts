import type { NotificationItem, NotificationPage } from "./types";

/** What the user has marked as read on this phone, which the server may not know yet. */
export interface ReadMarks {
  ids: string[];
  /** This notification and every older one is read. */
  upToId?: string;
  isSent: boolean;
}

export const NO_READ_MARKS: ReadMarks = { ids: [], isSent: true };

/** The server's limit for one request. */
const MAX_ID_COUNT = 500;

export function addReadMark(marks: ReadMarks, id: string): ReadMarks {
  return { ...marks, ids: [...marks.ids, id].slice(-MAX_ID_COUNT), isSent: false };
}

function isCoveredByMarkAll(id: string, marks: ReadMarks): boolean {
  return marks.upToId !== undefined && Number(id) <= Number(marks.upToId);
}

function isMarked(id: string, marks: ReadMarks): boolean {
  return isCoveredByMarkAll(id, marks) || marks.ids.includes(id);
}

export function applyReadMarks(
  notifications: NotificationItem[],
  marks: ReadMarks,
): NotificationItem[] {
  return notifications.map((item) =>
    !item.read && isMarked(item.id, marks) ? { ...item, read: true } : item,
  );
}

export function countUnread(firstPage: NotificationPage, marks: ReadMarks): number {
  const unread = firstPage.notifications.filter((item) => !item.read);
  const markedCount = unread.filter((item) => isMarked(item.id, marks)).length;
  const areOlderPagesRead = firstPage.notifications.some((item) =>
    isCoveredByMarkAll(item.id, marks),
  );
  return (areOlderPagesRead ? unread.length : firstPage.unreadCount) - markedCount;
}
