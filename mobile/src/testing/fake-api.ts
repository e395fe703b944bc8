import type { CurrentUser, Hazard, OpenSummary, PushResult, Reference } from "@/lib/api/types";
import { applyPendingChanges } from "@/lib/hazards/apply-changes";
import { buildUnsentHazard } from "@/lib/hazards/unsent-hazard";
import { isVersioned } from "@/lib/hazards/workflow";
import type { NewEntry } from "@/lib/sync/outbox";

import { buildReference, buildUser } from "./factories";

export interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

/** Returns a Response, a JSON body for status 200, or undefined for status 204. */
export type FakeHandler = (request: FakeRequest) => unknown;

interface FakeApiOptions {
  user?: CurrentUser;
  reference?: Reference;
  hazards?: Hazard[];
  summaries?: OpenSummary[];
}

export function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(
  status: number,
  code: string,
  fields?: Record<string, string[]>,
): Response {
  return createJsonResponse({ error: { code, message: code, fields } }, status);
}

/**
 * A server in memory for unit and screen tests. It checks replays and versions, and no other rule:
 * the simulation and the end-to-end tests run against the real server.
 */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  /** The accepted changes, each once. */
  readonly pushedChanges: NewEntry[] = [];
  readonly hazards = new Map<string, Hazard>();
  /** Return an error to fail that change. */
  findChangeError: (change: NewEntry) => { status: number; code: string } | null = () => null;
  user: CurrentUser;
  reference: Reference;
  summaries: OpenSummary[];
  private readonly handlers = new Map<string, FakeHandler>();
  private revision = 0;
  private isOffline = false;

  constructor(options: FakeApiOptions) {
    this.user = options.user ?? buildUser();
    this.reference = options.reference ?? buildReference();
    this.summaries = options.summaries ?? [];
    options.hazards?.forEach((hazard) => this.putHazard(hazard));

    this.on("POST /auth/request-code", () => undefined);
    this.on("POST /auth/verify-code", () => ({ ...this.issueTokens(), user: this.user }));
    this.on("POST /auth/refresh", () => this.issueTokens());
    this.on("POST /auth/sign-out", () => undefined);
    this.on("GET /me", () => this.user);
    this.on("GET /reference", () => this.reference);
    this.on("GET /sync/open-summaries", () => ({ summaries: this.summaries }));
    this.on("GET /sync/pull", ({ query }) => this.buildPullPage(Number(query.get("since"))));
    this.on("POST /sync/push", ({ body }) => this.push((body as { changes: NewEntry[] }).changes));
    this.on("GET /notifications", () => ({ notifications: [], nextCursor: null, unreadCount: 0 }));
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (this.isOffline) {
      throw new TypeError("Network request failed");
    }
    const { pathname: path, searchParams: query } = new URL(request.url);
    const text = await request.text();
    const { method, headers } = request;
    const fakeRequest = { method, path, query, headers, body: text ? JSON.parse(text) : undefined };
    this.requests.push(fakeRequest);

    const handler = this.handlers.get(`${method} ${path}`);
    const result = handler ? await handler(fakeRequest) : createErrorResponse(404, "not_found");
    if (result === undefined) {
      return new Response(null, { status: 204 });
    }
    return result instanceof Response ? result : createJsonResponse(result);
  };

  /** Sets the handler of a route such as "GET /dashboard", and returns the one that it replaces. */
  on(route: string, handler: FakeHandler): FakeHandler {
    const previousHandler = this.handlers.get(route) ?? handler;
    this.handlers.set(route, handler);
    return previousHandler;
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
  }

  /** Adds or replaces a hazard, as another user's change would. */
  putHazard(hazard: Hazard): void {
    this.revision += 1;
    this.hazards.set(hazard.id, { ...hazard, revision: this.revision });
  }

  private issueTokens() {
    const suffix = this.requests.length;
    return { accessToken: `access-${suffix}`, refreshToken: `refresh-${suffix}` };
  }

  private buildPullPage(since: number) {
    return {
      hazards: [...this.hazards.values()].filter((hazard) => hazard.revision > since),
      removedHazardIds: [],
      cursor: String(this.revision),
      hasMore: false,
      resetRequired: false,
      remainingCount: 0,
      serverTime: new Date().toISOString(),
    };
  }

  private push(changes: NewEntry[]): Response {
    const failedHazardIds = new Set<string>();
    const errors = changes.map((change) => {
      const isBlocked = failedHazardIds.has(change.hazardId) && isVersioned(change.type);
      const error = isBlocked
        ? { status: 424, code: "blocked_by_earlier_change" }
        : this.applyChange(change);
      if (error !== null) {
        failedHazardIds.add(change.hazardId);
      }
      return error;
    });
    const results = changes.map(({ id, hazardId }, index): PushResult => {
      const error = errors[index];
      const hazard = this.hazards.get(hazardId);
      return error
        ? { id, hazard, status: error.status, error: { code: error.code, message: error.code } }
        : { id, hazard, status: 200 };
    });
    const status = errors.find((error) => error !== null)?.status;
    return createJsonResponse({ results, serverTime: new Date().toISOString() }, status);
  }

  private applyChange(change: NewEntry): { status: number; code: string } | null {
    if (this.pushedChanges.some(({ id }) => id === change.id)) {
      return null;
    }
    const hazard = this.hazards.get(change.hazardId);
    if (hazard && isVersioned(change.type) && change.version !== hazard.version) {
      return { status: 409, code: "version_conflict" };
    }
    const error = this.findChangeError(change);
    if (error !== null) {
      return error;
    }
    if (change.type === "create_hazard") {
      const refNo = `H-${String(1001 + this.hazards.size).padStart(6, "0")}`;
      this.putHazard({ ...buildUnsentHazard(change, this), refNo, receivedAt: change.occurredAt });
    } else if (hazard) {
      const entry = { ...change, state: "pending", error: null } as const;
      const {
        syncState: _syncState,
        outboxEntries: _entries,
        ...changedHazard
      } = applyPendingChanges(hazard, [entry], this);
      this.putHazard({ ...changedHazard, refNo: hazard.refNo, receivedAt: hazard.receivedAt });
    } else if (change.type !== "confirm_hazard") {
      return { status: 404, code: "not_found" };
    }
    this.pushedChanges.push(change);
    return null;
  }
}

export function createFakeApi(options: FakeApiOptions = {}): FakeApi {
  return new FakeApi(options);
}
