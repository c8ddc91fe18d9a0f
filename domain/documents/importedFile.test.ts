import {utf8fromString} from '@exodus/bytes/utf8.js';
import {hasPdfHeader} from './importedFile';

it.each([
  ['%PDF-1.7\n', true],
  ['\ufeff\r\n%PDF-1.4\n', true],
  ['<!DOCTYPE html><title>PDF</title>', false],
  ['', false],
])('hasPdfHeader of %j is %s', (content, expected) => {
  expect(hasPdfHeader(utf8fromString(content))).toBe(expected);
});
