import {z} from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  session_invalid: 401,
  identity_token_invalid: 401,
  route_not_found: 404,
  key_not_found: 404,
  file_not_found: 404,
  key_mismatch: 409,
  cursor_invalid: 409,
  request_too_large: 413,
  push_too_large: 413,
  too_many_changes: 413,
  record_too_large: 413,
  too_many_remote_keys: 413,
  file_too_large: 413,
  storage_full: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  apple_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    code: z
      .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
      .meta({id: 'ErrorCode'}),
    message: z.string().describe('Technical English, not for display.'),
  })
  .meta({id: 'ErrorResponse'});

type ErrorResponse = z.infer<typeof errorResponseSchema>;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  toResponse(): ErrorResponse {
    const {code, message} = this;
    return {statusCode: STATUS_BY_ERROR_CODE[code], code, message};
  }
}

/** For a request whose account was deleted after its session was checked. */
export function createAccountDeletedError(): ApiError {
  return new ApiError('session_invalid', 'The account has been deleted');
}
