import {createRemoteJWKSet, errors, type JWTVerifyGetKey} from 'jose';
import {ApiError} from '../../http/api-error.js';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

/**
 * Apple's signing keys. A failure that says nothing about the token is a 503,
 * so that the phone retries.
 */
export function createAppleKeySet(origin: string): JWTVerifyGetKey {
  const remoteKeySet = createRemoteJWKSet(new URL('/auth/keys', origin), {
    timeoutDuration: 4000,
  });

  return async (header, token) => {
    // jose does not refetch during its cooldown, so an unknown `kid` may then
    // belong to a key that Apple has just published.
    const canRefetch = !remoteKeySet.coolingDown;
    try {
      return await remoteKeySet(header, token);
    } catch (error) {
      const isTokenFault =
        error instanceof errors.JWKSMultipleMatchingKeys ||
        (error instanceof errors.JWKSNoMatchingKey && canRefetch);
      if (isTokenFault) {
        throw error;
      }
      throw new ApiError(
        'apple_unavailable',
        "Apple's current signing keys are unavailable",
        {cause: error},
      );
    }
  };
}
