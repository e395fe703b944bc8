import { z } from "zod";

const errorEnvelopeSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.array(z.string())).optional(),
  }),
});

export type ErrorDetails = z.infer<typeof errorEnvelopeSchema>["error"];

/** The server answered, with an error status. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: string;
  readonly fields: ErrorDetails["fields"];

  constructor(status: number, details: ErrorDetails) {
    super(details.message);
    this.status = status;
    this.code = details.code;
    this.fields = details.fields;
  }
}

/** No answer came from the server: no connection, a timeout or a captive portal. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Classifies an error response by its parsed `body`. */
export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  const envelope = errorEnvelopeSchema.safeParse(body);
  if (envelope.success) {
    return new ApiError(status, envelope.data.error);
  }
  // A reverse proxy sends these statuses without the envelope. A captive portal sends any other.
  const message = `HTTP ${status} response has no error envelope`;
  if (status === 413) {
    return new ApiError(status, { code: "payload_too_large", message });
  }
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) {
    return new ApiError(status, { code: "server_error", message });
  }
  return new NetworkError(message);
}
