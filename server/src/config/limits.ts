const MEBIBYTE = 1024 * 1024;

export const MAX_CHANGES_PER_PAGE = 500;
export const MAX_PAGE_BYTES = 2 * MEBIBYTE;
export const MAX_CIPHERTEXT_LENGTH = MEBIBYTE;
export const MAX_REMOTE_KEYS_PER_RECORD = 200;
export const MAX_FILE_BYTES = 10 * MEBIBYTE;
export const MAX_ACCOUNT_FILE_BYTES = 20 * 1024 * MEBIBYTE;
/** Applies to every JSON body except a push. */
export const MAX_REQUEST_BYTES = 16 * 1024;

export const SESSION_IDLE_DAYS = 180;
export const FILE_RETENTION_DAYS = 30;
export const FULL_ACCOUNT_FILE_RETENTION_DAYS = 1;

/** Requests per minute, counted per route and per server instance. */
export interface RateLimits {
  /** Per client address, on routes that need no session. */
  anonymous: number;
  /** Per user. */
  authenticated: number;
  /** Per user, on the file routes: a restore requests every file at once. */
  files: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  anonymous: 30,
  authenticated: 1200,
  files: 30_000,
};
