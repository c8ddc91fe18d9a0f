import {createFakeCryptoService} from '../dev/fakes/crypto';
import {createId} from './ids';

it("builds a version 4 UUID from the crypto service's random bytes", () => {
  const crypto = createFakeCryptoService();
  crypto.getRandomBytes = length => new Uint8Array(length).fill(0x11);

  expect(createId(crypto)).toBe('11111111-1111-4111-9111-111111111111');
});
