import {hash} from 'node:crypto';
import {decodeJwt, SignJWT, UnsecuredJWT} from 'jose';
import {describe, expect, it, vi} from 'vitest';
import {FakeApple} from '../dev/fake-apple.js';
import {findTablesContaining} from './support/database-state.js';
import {fakeApple, NONCE, setUpServer} from './support/test-server.js';

const {server, database} = await setUpServer();
const validToken = await fakeApple.signIdentityToken('subject', NONCE);
const TOKEN_INVALID = {statusCode: 401, code: 'identity_token_invalid'};

describe('POST /auth/apple', () => {
  it('creates a user with the default settings', async () => {
    const {body} = await server.postSignIn(validToken);

    expect(body.user).toEqual({
      id: expect.any(String),
      plan: 'free',
      planExpiresAt: null,
      reminderHour: 9,
      appLock: false,
    });
  });

  it('creates one user for concurrent first sign-ins', async () => {
    const clients = await Promise.all(
      Array.from({length: 4}, () => server.signIn('concurrent-subject')),
    );

    expect(new Set(clients.map(client => client.userId)).size).toBe(1);
  });

  it('stores the SHA-256 hash of the session token', async () => {
    const {sessionToken} = await server.signIn();

    const tokenHash = hash('sha256', sessionToken);
    expect(await findTablesContaining(database, tokenHash)).toEqual([
      'sessions',
    ]);
  });

  it('stores the session token nowhere', async () => {
    const {sessionToken} = await server.signIn();

    expect(await findTablesContaining(database, sessionToken)).toEqual([]);
  });

  it('stores a deviceName with SQL syntax as text', async () => {
    const deviceName = "Móvil'); DROP TABLE users; --";

    const {userId} = await server.signIn(undefined, {deviceName});

    const {rows} = await database.query(
      'SELECT device_name FROM sessions WHERE user_id = $1',
      [userId],
    );
    expect(rows).toEqual([{device_name: "Móvil'); DROP TABLE users; --"}]);
  });

  it('refuses a deviceName that contains U+0000', async () => {
    const {body} = await server.postSignIn(validToken, {deviceName: 'a\0b'});

    expect(body).toEqual({
      statusCode: 400,
      code: 'invalid_request',
      message: 'deviceName: must not contain U+0000',
    });
  });

  it('succeeds when the code exchange fails', async () => {
    vi.spyOn(fakeApple.tokenClient, 'exchangeCode').mockRejectedValue(
      new Error('timeout'),
    );

    const response = await server.postSignIn(validToken, {
      authorizationCode: 'code',
    });

    expect(response.status).toBe(200);
  });
});

describe('identity token verification', () => {
  it.each([
    ['a wrong issuer', {iss: 'https://issuer.example'}],
    ['a wrong audience', {aud: 'com.example.other'}],
    ['a wrong nonce', {nonce: hash('sha256', 'other-nonce')}],
    ['an unhashed nonce', {nonce: NONCE}],
    ['no nonce', {nonce: undefined}],
    ['a past expiry', {exp: 1_000_000_000}],
    ['no expiry', {exp: undefined}],
    ['no subject', {sub: undefined}],
  ])('refuses a token with %s', async (_description, claims) => {
    const token = await fakeApple.signIdentityToken('subject', NONCE, claims);

    const {body} = await server.postSignIn(token);

    expect(body).toMatchObject(TOKEN_INVALID);
  });

  it('refuses a token signed with another key', async () => {
    const otherSigner = await FakeApple.create();
    const token = await otherSigner.signIdentityToken('subject', NONCE);

    const {body} = await server.postSignIn(token);

    expect(body).toMatchObject(TOKEN_INVALID);
  });

  it('refuses the HS256 algorithm', async () => {
    const token = await new SignJWT(decodeJwt(validToken))
      .setProtectedHeader({alg: 'HS256', kid: 'dev'})
      .sign(new Uint8Array(32));

    const {body} = await server.postSignIn(token);

    expect(body).toMatchObject(TOKEN_INVALID);
  });

  it('refuses an unsigned token', async () => {
    const token = new UnsecuredJWT(decodeJwt(validToken)).encode();

    const {body} = await server.postSignIn(token);

    expect(body).toMatchObject(TOKEN_INVALID);
  });

  it.each(['text', 'a.b.c', '..'])('refuses the non-JWT %j', async token => {
    const {body} = await server.postSignIn(token);

    expect(body).toMatchObject(TOKEN_INVALID);
  });
});
