import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {createFakeCryptoService} from '../dev/fakes/crypto';
import {buildHunt} from '../test/support/builders';
import {createKey, encryptBytes} from './encryption';
import {decryptRecord, encryptRecord, toRecordVersion} from './recordCodec';

const crypto = createFakeCryptoService();
const key = createKey(crypto);
const version = toRecordVersion(buildHunt());

it('decrypts what it encrypted', async () => {
  const encrypted = await encryptRecord(crypto, key, version);

  expect(await decryptRecord(crypto, key, encrypted)).toEqual(version);
});

it('uses a new nonce each time', async () => {
  const first = await encryptRecord(crypto, key, version);

  const second = await encryptRecord(crypto, key, version);

  expect(second.ciphertext.slice(0, 16)).not.toBe(
    first.ciphertext.slice(0, 16),
  );
});

it.each([
  {id: 'another-id'},
  {updatedAt: 1},
  {deleted: true},
  {ciphertext: ''},
  {ciphertext: 'not base64'},
])('reports a record altered to %j as corrupt', async alteration => {
  const encrypted = await encryptRecord(crypto, key, version);

  const result = await decryptRecord(crypto, key, {
    ...encrypted,
    ...alteration,
  });

  expect(result).toBe('corrupt');
});

it.each([
  {formatVersion: 2, recordKind: 'hunt'},
  {formatVersion: 1, recordKind: 'dog'},
])('reports the payload %j as a newer format', async payload => {
  const ciphertext = await encryptBytes(
    crypto,
    utf8fromString(JSON.stringify(payload)),
    {key, associatedData: 'id:1:false'},
  );

  const result = await decryptRecord(crypto, key, {
    id: 'id',
    updatedAt: 1,
    deleted: false,
    ciphertext: toBase64(ciphertext),
  });

  expect(result).toBe('newerFormat');
});
