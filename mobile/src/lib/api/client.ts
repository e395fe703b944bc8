import createClient, { type Client } from "openapi-fetch";

import { createResponseError, NetworkError } from "./errors";
import type { paths } from "./generated/schema";
import type { BufferedResponse } from "./transport";

export type ApiClient = Client<paths>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

type PendingResult<Data> = ApiResult<Data> | Promise<ApiResult<Data>>;

export function createApiClient(
  baseUrl: string,
  send: (request: Request) => Promise<BufferedResponse>,
): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) => {
      const { body, status, headers } = await send(request);
      return new Response(body, { status, headers });
    },
  });
}

/** Waits for a response of any status. */
export async function awaitResponse<Data>(result: PendingResult<Data>): Promise<ApiResult<Data>> {
  try {
    return await result;
  } catch (cause) {
    throw cause instanceof SyntaxError
      ? new NetworkError("Response body is not complete JSON", { cause })
      : cause;
  }
}

/** Returns the data of a successful response, and throws ApiError or NetworkError otherwise. */
export async function unwrapResponse<Data>(result: PendingResult<Data>): Promise<Data> {
  const { data, error, response } = await awaitResponse(result);
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  return data as Data;
}

/** Unwraps the response to a conditional request. Returns null for 304 Not Modified. */
export async function unwrapChangedResponse<Data>(
  pendingResult: PendingResult<Data>,
): Promise<{ data: Data; etag: string | null } | null> {
  const result = await awaitResponse(pendingResult);
  if (result.response.status === 304) {
    return null;
  }
  return { data: await unwrapResponse(result), etag: result.response.headers.get("ETag") };
}
