import type { TokenStore } from "@/lib/auth/token-store";
import type { FileStore } from "@/platform/files";

import { type ApiClient, createApiClient, unwrapResponse } from "./client";
import { ApiError, createResponseError, NetworkError } from "./errors";
import {
  type BufferedResponse,
  type Fetch,
  parseJsonBody,
  sendFile,
  sendRequest,
} from "./transport";

export type SessionEndCode = "not_authorized" | "session_expired";

export interface FileUpload {
  /** The endpoint's path, with its query string. */
  path: string;
  uri: string;
  mimeType: string;
  fields: Record<string, string>;
}

interface AuthorizedApiOptions {
  apiUrl: string;
  fetch: Fetch;
  files: FileStore;
  tokenStore: TokenStore;
  onSessionEnded: (code: SessionEndCode) => void;
}

/** Sends one user's requests, and refreshes the access token when the server refuses it. */
export class AuthorizedApi {
  readonly client: ApiClient;
  private readonly refreshClient: ApiClient;
  private readonly abortController = new AbortController();
  private activeRefresh: Promise<string> | null = null;

  constructor(private readonly options: AuthorizedApiOptions) {
    const { apiUrl, fetch } = options;
    const { signal } = this.abortController;
    this.client = createApiClient(apiUrl, (request) =>
      this.sendAuthorized((accessToken) => sendRequest(fetch, request, { accessToken, signal })),
    );
    this.refreshClient = createApiClient(apiUrl, async (request) =>
      this.detectDeactivation(await sendRequest(fetch, request, { signal })),
    );
  }

  /** Resolves to the JSON body of a successful response. */
  async uploadFile({ path, ...upload }: FileUpload): Promise<unknown> {
    const response = await this.sendAuthorized((accessToken) =>
      sendFile(this.options.files, {
        ...upload,
        url: this.options.apiUrl + path,
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: this.abortController.signal,
      }),
    );
    const body = parseJsonBody(response);
    if (response.status >= 300 || body === undefined) {
      throw createResponseError(response.status, body);
    }
    return body;
  }

  /** Returns a token that the server has just accepted. The device clock cannot judge expiry. */
  async getVerifiedAccessToken(): Promise<string> {
    await unwrapResponse(this.client.GET("/me"));
    return (await this.readTokens()).accessToken;
  }

  /** Fails every current and future request with NetworkError. */
  cancelRequests(): void {
    this.abortController.abort();
  }

  private async sendAuthorized(
    send: (accessToken: string) => Promise<BufferedResponse>,
  ): Promise<BufferedResponse> {
    const { accessToken } = await this.readTokens();
    let response = await send(accessToken);
    if (response.status === 401) {
      this.activeRefresh ??= this.refreshAccessToken(accessToken).finally(() => {
        this.activeRefresh = null;
      });
      response = await send(await this.activeRefresh);
    }
    return this.detectDeactivation(response);
  }

  private async refreshAccessToken(refusedAccessToken: string): Promise<string> {
    const { accessToken, refreshToken } = await this.readTokens();
    if (accessToken !== refusedAccessToken) {
      return accessToken;
    }
    try {
      const tokens = await unwrapResponse(
        this.refreshClient.POST("/auth/refresh", { body: { refreshToken } }),
      );
      await this.options.tokenStore.writeTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        this.options.onSessionEnded("session_expired");
      }
      throw error;
    }
  }

  private async readTokens() {
    const tokens = await this.options.tokenStore.readTokens();
    if (tokens === null) {
      this.options.onSessionEnded("session_expired");
      throw new NetworkError("Request was not sent: the keychain holds no tokens for this user");
    }
    return tokens;
  }

  private detectDeactivation(response: BufferedResponse): BufferedResponse {
    if (response.status === 403) {
      const error = createResponseError(response.status, parseJsonBody(response));
      if (error instanceof ApiError && error.code === "not_authorized") {
        this.options.onSessionEnded("not_authorized");
      }
    }
    return response;
  }
}
