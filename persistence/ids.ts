import uuid from 'react-native-uuid';
import type {CryptoService} from '../services/crypto';

const UUID_BYTES = 16;

/** Returns a version 4 UUID. The library's default source is `Math.random`. */
export function createId(crypto: CryptoService): string {
  return uuid.v4({random: Array.from(crypto.getRandomBytes(UUID_BYTES))});
}
