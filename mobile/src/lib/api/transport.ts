import type { FileStore, UploadRequest } from "@/platform/files";

import { NetworkError } from "./errors";

export const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;

const BODYLESS_STATUSES = [204, 304];
const FILE_PATH_PATTERN = /\/(photos|exports)\/|\.pdf\b/;

export type Fetch = (request: Request) => Promise<Response>;

/** A response that has been read to its end, so that the timeout covers its body too. */
export interface BufferedResponse {
  status: number;
  headers?: Headers;
  body: string | ArrayBuffer | null;
}

/** Rejects with NetworkError on any failure of `send`, after `timeoutMs`, or when `signal` aborts. */
async function sendWithTimeout<Result>(
  send: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) {
    throw new NetworkError("Request was cancelled before it started");
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  // The race does not rely on the native layer to honour the abort.
  const abortion = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () =>
      reject(new Error(`Request was cancelled or exceeded its timeout of ${timeoutMs} ms`)),
    );
  });
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);
  try {
    return await Promise.race([send(controller.signal), abortion]);
  } catch (cause) {
    throw new NetworkError("Request got no response", { cause });
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener("abort", abortRequest);
  }
}

async function readResponse(response: Response): Promise<BufferedResponse> {
  const { status, headers } = response;
  if (BODYLESS_STATUSES.includes(status)) {
    return { status, headers, body: null };
  }
  const contentType = headers.get("Content-Type") ?? "text/html";
  if (response.ok && contentType.startsWith("text/html")) {
    throw new Error(`HTTP ${status} response is a web page, which indicates a captive portal`);
  }
  const isText = !response.ok || contentType.startsWith("application/json");
  return { status, headers, body: await (isText ? response.text() : response.arrayBuffer()) };
}

export function sendRequest(
  fetch: Fetch,
  request: Request,
  options: { accessToken?: string; signal?: AbortSignal } = {},
): Promise<BufferedResponse> {
  const headers = new Headers(request.headers);
  if (options.accessToken !== undefined) {
    headers.set("Authorization", `Bearer ${options.accessToken}`);
  }
  return sendWithTimeout(
    // clone() leaves the body unread for a second attempt after a token refresh.
    async (signal) => readResponse(await fetch(new Request(request.clone(), { headers, signal }))),
    FILE_PATH_PATTERN.test(request.url) ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    options.signal,
  );
}

export function sendFile(files: FileStore, request: UploadRequest): Promise<BufferedResponse> {
  return sendWithTimeout(
    (signal) => files.upload({ ...request, signal }),
    TRANSFER_TIMEOUT_MS,
    request.signal,
  );
}

/** Returns undefined when the body is not JSON. */
export function parseJsonBody({ body }: BufferedResponse): unknown {
  try {
    return typeof body === "string" ? JSON.parse(body) : undefined;
  } catch {
    return undefined;
  }
}
