import type {KeyObject} from 'node:crypto';
import {SignJWT} from 'jose';
import {z} from 'zod';
import {APPLE_ORIGIN} from './apple-key-set.js';

/** With the key set's timeout, stays under the phone's 10 s. */
const REQUEST_TIMEOUT_MS = 4000;

export interface AppleTokenClient {
  /** Returns the refresh token. */
  exchangeCode(clientId: string, authorizationCode: string): Promise<string>;
  revokeToken(clientId: string, refreshToken: string): Promise<void>;
}

interface AppleTokenClientOptions {
  origin: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  servicesId?: string;
  redirectUri?: string;
}

const tokenResponseSchema = z.object({refresh_token: z.string()});

export class HttpAppleTokenClient implements AppleTokenClient {
  constructor(private readonly options: AppleTokenClientOptions) {}

  async exchangeCode(
    clientId: string,
    authorizationCode: string,
  ): Promise<string> {
    const {servicesId, redirectUri} = this.options;
    const body = await this.postForm('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code: authorizationCode,
      // Only Android's web flow has a redirect, which Apple compares.
      ...(clientId === servicesId && {redirect_uri: redirectUri}),
    });
    return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
  }

  async revokeToken(clientId: string, refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', clientId, {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  private async postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const response = await fetch(new URL(path, this.options.origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await this.createClientSecret(clientId),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`Apple answered ${response.status} to POST ${path}`);
    }
    return body;
  }

  private createClientSecret(clientId: string): Promise<string> {
    const {keyId, teamId, privateKey} = this.options;
    return new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }
}
