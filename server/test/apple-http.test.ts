import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import {exportJWK, generateKeyPair, jwtVerify, SignJWT, decodeJwt} from 'jose';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createAppleKeySet} from '../src/auth/apple/apple-key-set.js';
import {HttpAppleTokenClient} from '../src/auth/apple/apple-token-client.js';
import {fakeApple, NONCE, setUpServer} from './support/test-server.js';

const {startInstance} = await setUpServer();
const identityKeys = await generateKeyPair('RS256');
const clientKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});

/** Serves Apple's three documented endpoints, all with `status`. */
async function startAppleStub(status = 200) {
  const jwk = {...(await exportJWK(identityKeys.publicKey)), kid: 'current'};
  const forms: Record<string, string>[] = [];
  const stub = express()
    .use(express.urlencoded(), (request, response, next) => {
      forms.push({...request.body});
      response.status(status);
      next();
    })
    .get('/auth/keys', (_request, response) => response.json({keys: [jwk]}))
    .post('/auth/token', (_request, response) =>
      response.json({refresh_token: 'refresh-token'}),
    )
    .post('/auth/revoke', (_request, response) => response.end())
    .listen(0, '127.0.0.1');
  await once(stub, 'listening');
  onTestFinished(() => void stub.close());
  const origin = `http://127.0.0.1:${(stub.address() as AddressInfo).port}`;
  const tokenClient = new HttpAppleTokenClient({
    origin,
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: clientKeys.privateKey,
    servicesId: 'com.example.web',
    redirectUri: 'https://example.com/callback',
  });
  return {origin, forms, tokenClient};
}

async function startServerWithRemoteKeys(status?: number) {
  const {origin} = await startAppleStub(status);
  const {clientIds, tokenClient} = fakeApple;
  return startInstance({
    apple: {clientIds, tokenClient, keySet: createAppleKeySet(origin)},
  });
}

async function signToken(kid: string): Promise<string> {
  const claims = decodeJwt(await fakeApple.signIdentityToken('subject', NONCE));
  return new SignJWT(claims)
    .setProtectedHeader({alg: 'RS256', kid})
    .sign(identityKeys.privateKey);
}

describe('the remote key set', () => {
  it('accepts a token signed with a published key', async () => {
    const server = await startServerWithRemoteKeys();

    const response = await server.postSignIn(await signToken('current'));

    expect(response.status).toBe(200);
  });

  it('answers 401 to a kid that a new fetch does not list', async () => {
    const server = await startServerWithRemoteKeys();

    const {body} = await server.postSignIn(await signToken('unknown'));

    expect(body.code).toBe('identity_token_invalid');
  });

  it('answers 503 to an unknown kid during the refetch cooldown', async () => {
    const server = await startServerWithRemoteKeys();
    await server.postSignIn(await signToken('current')).expect(200);

    const {body} = await server.postSignIn(await signToken('rotated'));

    expect(body).toMatchObject({statusCode: 503, code: 'apple_unavailable'});
  });

  it('answers 503 when the keys cannot be fetched', async () => {
    const server = await startServerWithRemoteKeys(502);

    const {body} = await server.postSignIn(await signToken('current'));

    expect(body).toMatchObject({statusCode: 503, code: 'apple_unavailable'});
  });
});

describe('HttpAppleTokenClient', () => {
  it('returns the refresh token of an exchanged code', async () => {
    const {tokenClient} = await startAppleStub();

    const token = await tokenClient.exchangeCode('com.example.app', 'code');

    expect(token).toBe('refresh-token');
  });

  it.each([
    ['com.example.app', {}],
    ['com.example.web', {redirect_uri: 'https://example.com/callback'}],
  ])('posts the code exchange form for %s', async (clientId, extraFields) => {
    const {tokenClient, forms} = await startAppleStub();

    await tokenClient.exchangeCode(clientId, 'a&b=c');

    expect(forms).toEqual([
      {
        client_id: clientId,
        client_secret: expect.any(String),
        grant_type: 'authorization_code',
        code: 'a&b=c',
        ...extraFields,
      },
    ]);
  });

  it('posts the revocation form', async () => {
    const {tokenClient, forms} = await startAppleStub();

    await tokenClient.revokeToken('com.example.app', 'refresh-token');

    expect(forms).toMatchObject([
      {token: 'refresh-token', token_type_hint: 'refresh_token'},
    ]);
  });

  it('signs the client secret with the team key', async () => {
    const {tokenClient, forms} = await startAppleStub();

    await tokenClient.revokeToken('com.example.app', 'refresh-token');

    const secret = forms[0]?.client_secret ?? '';
    expect(await jwtVerify(secret, clientKeys.publicKey)).toMatchObject({
      protectedHeader: {alg: 'ES256', kid: 'KEY'},
      payload: {
        iss: 'TEAM',
        sub: 'com.example.app',
        aud: 'https://appleid.apple.com',
      },
    });
  });

  it('rejects when Apple refuses the request', async () => {
    const {tokenClient} = await startAppleStub(400);

    const revocation = tokenClient.revokeToken('com.example.app', 'token');

    await expect(revocation).rejects.toThrow(
      'Apple answered 400 to POST /auth/revoke',
    );
  });
});
