import { and, count, desc, eq, gt, inArray, max, or, type SQL, sql } from "drizzle-orm";

import type { CurrentUser } from "@/lib/api/types";
import type { Executor } from "@/lib/database/database";
import { listItems } from "@/lib/database/schema";

import { normalizeSearchText, parseReferenceNumber } from "./text";
import type { HazardListFilter, HazardListItem, HazardListName } from "./types";
import { OPEN_STATUSES } from "./workflow";

const DEFAULT_LIMIT = 100;
const RECENT_ZONE_COUNT = 5;
/** SQLite refuses an expression tree deeper than 1,000, which a pasted text could reach. */
const MAX_SEARCH_WORDS = 20;

export interface HazardCounts {
  mine: number;
  mineClosed: number;
  tasks: number;
  toReview: number;
  toValidate: number;
  escalations: number;
}

const isOpen = inArray(listItems.status, OPEN_STATUSES);
const isClosed = eq(listItems.status, "Closed");

const LIST_ORDERS: Record<HazardListName, SQL[]> = {
  mine: [desc(listItems.reportedAt)],
  tasks: [sql`${listItems.nextDueAt}`],
  review: [sql`${listItems.nextDueAt}`],
  escalations: [desc(listItems.escalationLevel), sql`${listItems.nextDueAt}`],
};

function buildListCondition(list: HazardListName, user: CurrentUser): SQL | undefined {
  switch (list) {
    case "mine":
      return eq(listItems.reporterId, user.id);
    case "tasks":
      return or(
        and(isOpen, eq(listItems.assigneeId, user.id)),
        // An in-charge can respond to a High hazard before it is assigned.
        and(
          eq(listItems.status, "Reported"),
          eq(listItems.risk, "High"),
          inArray(listItems.zoneId, user.zoneIds),
        ),
      );
    case "review":
      return or(
        and(
          inArray(listItems.status, ["Reported", "PendingValidation"]),
          inArray(listItems.plantId, user.roles.includes("ehs") ? user.plantIds : []),
        ),
        user.roles.includes("admin")
          ? and(eq(listItems.status, "PendingValidation"), eq(listItems.adminMayValidate, true))
          : undefined,
      );
    case "escalations":
      return and(isOpen, gt(listItems.escalationLevel, 0));
  }
}

function buildSearchCondition(search: string): SQL | undefined {
  const words = normalizeSearchText(search).split(/\s+/).slice(0, MAX_SEARCH_WORDS);
  const referenceNumber = parseReferenceNumber(search);
  return or(
    referenceNumber === null ? undefined : eq(listItems.referenceNumber, referenceNumber),
    // instr has no wildcards, so "%" and "_" stay text.
    and(...words.map((word) => sql`instr(${listItems.searchText}, ${word}) > 0`)),
  );
}

export async function listHazards(
  executor: Executor,
  user: CurrentUser,
  filter: HazardListFilter,
): Promise<HazardListItem[]> {
  const search = filter.search?.trim();
  const referenceNumber = parseReferenceNumber(search ?? "");
  const rows = await executor
    .select({ item: listItems.item })
    .from(listItems)
    .where(
      and(
        filter.list && buildListCondition(filter.list, user),
        search ? buildSearchCondition(search) : undefined,
        filter.plant ? eq(listItems.plantId, filter.plant) : undefined,
        filter.zone ? eq(listItems.zoneId, filter.zone) : undefined,
        filter.status?.length ? inArray(listItems.status, filter.status) : undefined,
        filter.state && (filter.state === "open" ? isOpen : isClosed),
        filter.risk && eq(listItems.risk, filter.risk),
        filter.category && eq(listItems.category, filter.category),
      ),
    )
    .orderBy(
      ...(referenceNumber === null
        ? []
        : [desc(sql`${listItems.referenceNumber} is ${referenceNumber}`)]),
      ...LIST_ORDERS[filter.list ?? "mine"],
      listItems.id,
    )
    .limit(filter.limit ?? DEFAULT_LIMIT);
  return rows.map((row) => row.item);
}

export async function countHazards(executor: Executor, user: CurrentUser): Promise<HazardCounts> {
  const countList = (list: HazardListName, condition?: SQL) =>
    count(sql`case when ${and(buildListCondition(list, user), condition)} then 1 end`);
  const [counts] = await executor
    .select({
      mine: countList("mine"),
      mineClosed: countList("mine", isClosed),
      tasks: countList("tasks"),
      toReview: countList("review", eq(listItems.status, "Reported")),
      toValidate: countList("review", eq(listItems.status, "PendingValidation")),
      escalations: countList("escalations"),
    })
    .from(listItems)
    // Both sides are indexed, so the finished hazards of others are never read.
    .where(or(isOpen, buildListCondition("mine", user)));
  return counts!;
}

/** Returns the zones in which `user` reported, most recent first. */
export async function listRecentZoneIds(executor: Executor, user: CurrentUser): Promise<string[]> {
  const rows = await executor
    .select({ zoneId: listItems.zoneId })
    .from(listItems)
    .where(buildListCondition("mine", user))
    .groupBy(listItems.zoneId)
    .orderBy(desc(max(listItems.reportedAt)))
    .limit(RECENT_ZONE_COUNT);
  return rows.map((row) => row.zoneId);
}
