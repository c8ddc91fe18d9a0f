import {hasErrorCode} from '../domain/errors';
import type {components} from './apiSchema';
import type {FailureCause} from './syncState';

type ServerErrorCode = components['schemas']['ErrorCode'];

/** `unexpected_response` is one that did not come from the API, such as a proxy's. */
export type ApiErrorCode =
  | ServerErrorCode
  | 'aborted'
  | 'no_response'
  | 'unexpected_response';

/** Holds no request, so that logging it cannot leak a token. */
export class ApiError extends Error {
  constructor(readonly code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasApiErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server refuses the content of a request. */
export function isRejection(error: unknown): boolean {
  return hasApiErrorCode(
    error,
    'invalid_request',
    'request_too_large',
    'push_too_large',
    'too_many_changes',
    'record_too_large',
    'too_many_remote_keys',
    'file_too_large',
  );
}

/** True when the request did not reach a working server. */
export function isOutage(error: unknown): boolean {
  return hasApiErrorCode(
    error,
    'no_response',
    'unexpected_response',
    'rate_limited',
    'database_unavailable',
  );
}

export function getFailureCause(error: unknown): FailureCause {
  if (hasApiErrorCode(error, 'no_response')) {
    return 'unreachable';
  }
  if (hasApiErrorCode(error, 'session_invalid')) {
    return 'sessionExpired';
  }
  if (hasApiErrorCode(error, 'storage_full')) {
    return 'serverStorageFull';
  }
  if (hasErrorCode(error, 'storageFull')) {
    return 'phoneStorageFull';
  }
  return isRejection(error) ? 'rejected' : 'failed';
}
