import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, and unzipit constructs one when it is evaluated.
Object.assign(globalThis, {TextDecoder});
