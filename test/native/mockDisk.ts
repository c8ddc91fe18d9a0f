import {removeDisk, resetDisk} from './blobUtil';

// Import this module before an adapter that uses files.

jest.mock('react-native-blob-util', () => require('./blobUtil'));
jest.mock('react-native-quick-base64', () => {
  const {fromBase64, toBase64} = require('@exodus/bytes/base64.js');
  return {toByteArray: fromBase64, fromByteArray: toBase64};
});

beforeEach(resetDisk);
afterAll(removeDisk);
