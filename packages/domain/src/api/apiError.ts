import * as z from "zod";

import { HTTP_STATUS_BY_TICKET_ERROR_CODE } from "../tickets/ticketErrorCodes";

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  method_not_allowed: 405,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,

  same_place: 400,
  date_too_far: 400,

  stop_not_found: 404,
  trip_not_found: 404,
  source_not_found: 404,
  feed_malformed: 400,
  feed_in_future: 400,
  feed_out_of_order: 409,

  ...HTTP_STATUS_BY_TICKET_ERROR_CODE,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is an open set for clients: a later server may add codes. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal that reaches the caller as `{code, message}` with the HTTP status of `code`. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
