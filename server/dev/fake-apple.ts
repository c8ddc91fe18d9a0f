import {hash} from 'node:crypto';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type CryptoKey,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import {APPLE_ORIGIN} from '../src/auth/apple/apple-key-set.js';
import type {AppleTokenClient} from '../src/auth/apple/apple-token-client.js';

const CLIENT_ID = 'dev.morral.app';
const KEY_HEADER = {alg: 'RS256', kid: 'dev'};
const TOKEN_LIFETIME_SECONDS = 600;

/** Stands in for Apple, with a signing key that lasts as long as the process. */
export class FakeApple {
  readonly clientIds = [CLIENT_ID];
  readonly tokenClient: AppleTokenClient = {
    exchangeCode: async (_clientId, code) => `refresh-token-for-${code}`,
    revokeToken: async () => {},
  };

  private constructor(
    readonly keySet: JWTVerifyGetKey,
    private readonly privateKey: CryptoKey,
  ) {}

  static async create(): Promise<FakeApple> {
    const {publicKey, privateKey} = await generateKeyPair(KEY_HEADER.alg);
    const jwk = {...(await exportJWK(publicKey)), ...KEY_HEADER};
    return new FakeApple(createLocalJWKSet({keys: [jwk]}), privateKey);
  }

  signIdentityToken(
    subject: string,
    rawNonce: string,
    claimOverrides: JWTPayload = {},
  ): Promise<string> {
    return new SignJWT({
      iss: APPLE_ORIGIN,
      aud: CLIENT_ID,
      sub: subject,
      nonce: hash('sha256', rawNonce),
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      ...claimOverrides,
    })
      .setProtectedHeader(KEY_HEADER)
      .sign(this.privateKey);
  }
}
