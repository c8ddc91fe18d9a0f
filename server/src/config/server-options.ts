import type {JWTVerifyGetKey} from 'jose';
import type {AppleTokenClient} from '../auth/apple/apple-token-client.js';
import type {RateLimits} from './limits.js';

export const SERVER_OPTIONS = Symbol('SERVER_OPTIONS');

/** Everything that an entry point hands in. */
export interface ServerOptions {
  databaseUrl: string;
  trustedProxyCount: number;
  rateLimits: RateLimits;
  apple: {
    /** Accepted values of an identity token's `aud` claim. */
    clientIds: string[];
    keySet: JWTVerifyGetKey;
    tokenClient: AppleTokenClient;
  };
}
