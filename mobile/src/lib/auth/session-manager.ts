import { Mutex } from "async-mutex";

import type { SessionEndCode } from "@/lib/api/authorized-api";
import { type ApiClient, createApiClient, unwrapResponse } from "@/lib/api/client";
import { sendRequest } from "@/lib/api/transport";
import type { CurrentUser, SignInResponse } from "@/lib/api/types";
import { createSessionStore, type SignOutReason } from "@/lib/state/session-store";
import { countUnsentHazards } from "@/lib/sync/outbox";

import { TOKENS_KEY, TokenStore } from "./token-store";
import {
  openUserSession,
  removeSyncedData,
  type SessionDependencies,
  type UserSession,
} from "./user-session";

const USER_KEY = "cordon.user";
const SIGN_OUT_REASON_KEY = "cordon.sign-out-reason";
/** How long a sign-out waits for its handlers on a weak connection. */
const SIGN_OUT_HANDLER_TIMEOUT_MS = 5_000;

/** Signs users in and out. The stored user, not the keychain, says who is signed in. */
export class SessionManager {
  readonly store = createSessionStore();
  /** Sends no token. */
  readonly publicClient: ApiClient;
  private readonly mutex = new Mutex();
  private readonly signOutHandlers = new Set<() => Promise<unknown>>();

  constructor(private readonly dependencies: SessionDependencies) {
    const { apiUrl, fetch } = dependencies.services;
    this.publicClient = createApiClient(apiUrl, (request) => sendRequest(fetch, request));
  }

  /** Opens the stored session, if it is not open yet. Rejects when local storage fails. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().status !== "loading") {
        return;
      }
      const user = await this.readJson<CurrentUser>(USER_KEY);
      if (user !== null) {
        return this.openSession(user);
      }
      // The iOS keychain survives a reinstall.
      await this.deleteTokens();
      const signOutReason = await this.readJson<SignOutReason>(SIGN_OUT_REASON_KEY);
      this.store.setState({ status: "signedOut", signOutReason });
    });
  }

  readonly requestCode = async (email: string): Promise<void> => {
    await unwrapResponse(this.publicClient.POST("/auth/request-code", { body: { email } }));
  };

  readonly verifyCode = async (email: string, code: string): Promise<void> => {
    const body = { email, code };
    await this.startSession(
      await unwrapResponse(this.publicClient.POST("/auth/verify-code", { body })),
    );
  };

  readonly startSession = ({ user, ...tokens }: SignInResponse): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const { secureStore, keyValueStore } = this.dependencies.services;
      await this.closeSession(null);
      await new TokenStore(secureStore, user.id).writeTokens(tokens);
      await keyValueStore.setItem(USER_KEY, JSON.stringify(user));
      await keyValueStore.removeItem(SIGN_OUT_REASON_KEY);
      await this.openSession(user);
    });

  readonly updateUser = async (user: CurrentUser): Promise<void> => {
    this.store.getState().session?.viewerStore.setState({ user });
  };

  /** Works offline. Unsent records stay on the phone for the same user's next session. */
  readonly signOut = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const { session } = this.store.getState();
      if (session === null) {
        return;
      }
      await this.runSignOutHandlers();
      const tokens = await session.tokenStore.readTokens().catch(() => null);
      await this.closeSession(null);
      if (tokens !== null) {
        // Without a connection the token is not revoked, but no copy of it remains.
        const body = { refreshToken: tokens.refreshToken };
        this.publicClient.POST("/auth/sign-out", { body }).catch(() => undefined);
      }
    });

  /** `handler` runs at sign-out while the tokens still work. Returns the function that removes it. */
  addSignOutHandler(handler: () => Promise<unknown>): () => void {
    this.signOutHandlers.add(handler);
    return () => this.signOutHandlers.delete(handler);
  }

  /** Resolves when no sign-in or sign-out is in progress. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async runSignOutHandlers(): Promise<void> {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      Promise.allSettled([...this.signOutHandlers].map(async (handler) => handler())),
      new Promise((resolve) => (timeoutId = setTimeout(resolve, SIGN_OUT_HANDLER_TIMEOUT_MS))),
    ]);
    clearTimeout(timeoutId);
  }

  private async openSession(user: CurrentUser): Promise<void> {
    const { keyValueStore } = this.dependencies.services;
    const session: UserSession = await openUserSession(this.dependencies, user, (code) =>
      this.endSession(session, code),
    );
    session.viewerStore.subscribe((viewer, previousViewer) => {
      if (viewer.user !== previousViewer.user && this.store.getState().session === session) {
        keyValueStore.setItem(USER_KEY, JSON.stringify(viewer.user)).catch(this.reportError);
      }
    });
    this.store.setState({ status: "signedIn", session, signOutReason: null });
  }

  private endSession(session: UserSession, code: SessionEndCode): void {
    this.mutex
      .runExclusive(async () => {
        if (this.store.getState().session === session) {
          const unsentCount = await session.database.read(countUnsentHazards);
          await this.closeSession({ code, unsentCount });
        }
      })
      .catch(this.reportError);
  }

  private async closeSession(signOutReason: SignOutReason | null): Promise<void> {
    const { keyValueStore } = this.dependencies.services;
    const { session } = this.store.getState();
    if (session === null) {
      return;
    }
    // Stored, because a background sync can end the session while no screen is open.
    await keyValueStore.setItem(SIGN_OUT_REASON_KEY, JSON.stringify(signOutReason));
    await keyValueStore.removeItem(USER_KEY);
    this.store.setState({ status: "signedOut", session: null, signOutReason });
    await session.engine.stop();
    await this.deleteTokens();
    await removeSyncedData(session).catch(this.reportError);
    await session.database.close();
  }

  /** A locked keychain rejects. The tokens are then unused, and the next launch deletes them. */
  private async deleteTokens(): Promise<void> {
    await this.dependencies.services.secureStore.deleteItem(TOKENS_KEY).catch(this.reportError);
  }

  private async readJson<Value>(key: string): Promise<Value | null> {
    const json = await this.dependencies.services.keyValueStore.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value | null);
  }

  private readonly reportError = (error: unknown): void => {
    this.dependencies.services.crashReporter.captureError(error, "sync");
  };
}
