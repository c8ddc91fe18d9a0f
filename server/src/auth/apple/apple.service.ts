import {hash} from 'node:crypto';
import {Inject, Injectable, Logger} from '@nestjs/common';
import {errors, jwtVerify, type JWTPayload} from 'jose';
import {z} from 'zod';
import {
  SERVER_OPTIONS,
  type ServerOptions,
} from '../../config/server-options.js';
import {ApiError} from '../../http/api-error.js';
import {describeError} from '../../http/describe-error.js';
import {APPLE_ORIGIN} from './apple-key-set.js';

interface AppleIdentity {
  subject: string;
  clientId: string;
}

export interface AppleRefreshToken {
  clientId: string;
  refreshToken: string;
}

const claimsSchema = z.object({sub: z.string().min(1), aud: z.string()});

function createTokenError(reason: string): ApiError {
  return new ApiError('identity_token_invalid', `identityToken: ${reason}`);
}

@Injectable()
export class AppleService {
  private readonly logger = new Logger(AppleService.name);
  private readonly options: ServerOptions['apple'];

  constructor(@Inject(SERVER_OPTIONS) serverOptions: ServerOptions) {
    this.options = serverOptions.apple;
  }

  async verifyIdentityToken(
    identityToken: string,
    rawNonce: string,
  ): Promise<AppleIdentity> {
    const payload = await this.verifyJwt(identityToken);
    if (payload.nonce !== hash('sha256', rawNonce)) {
      throw createTokenError('unexpected "nonce" claim value');
    }
    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) {
      throw createTokenError('"sub" and "aud" claims must be strings');
    }
    return {subject: claims.data.sub, clientId: claims.data.aud};
  }

  /** Resolves to undefined on failure: only revocation needs the result. */
  async exchangeCode(
    clientId: string,
    authorizationCode: string,
  ): Promise<AppleRefreshToken | undefined> {
    try {
      const refreshToken = await this.options.tokenClient.exchangeCode(
        clientId,
        authorizationCode,
      );
      return {clientId, refreshToken};
    } catch (error) {
      this.logger.warn(`Code exchange failed: ${describeError(error)}`);
      return undefined;
    }
  }

  /** Never rejects: account deletion does not depend on Apple. */
  async revokeToken({
    clientId,
    refreshToken,
  }: AppleRefreshToken): Promise<void> {
    try {
      await this.options.tokenClient.revokeToken(clientId, refreshToken);
    } catch (error) {
      this.logger.warn(`Token revocation failed: ${describeError(error)}`);
    }
  }

  private async verifyJwt(identityToken: string): Promise<JWTPayload> {
    try {
      const {payload} = await jwtVerify(identityToken, this.options.keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ORIGIN,
        audience: this.options.clientIds,
        requiredClaims: ['exp'],
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError
        ? createTokenError(error.message)
        : error;
    }
  }
}
