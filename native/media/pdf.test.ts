import '../../test/native/mockDisk';
import {PdfPageImage} from '@dariyd/react-native-pdf-page-image';
import {rmSync} from 'node:fs';
import {directories, listAllFiles, putFile} from '../../test/native/blobUtil';
import {pdf} from './pdf';

jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  PdfPageImage: {open: jest.fn(), generate: jest.fn(), close: jest.fn()},
}));

const {open, generate, close} = jest.mocked(PdfPageImage);
const PAGE_PATH = `${directories.TemporaryDir}/page.jpg`;
const OPTIONS = {maxSide: 2000, quality: 80};

beforeEach(() => {
  open.mockResolvedValue({pageCount: 2});
  generate.mockImplementation(async (_, pageIndex) => ({
    uri: `file://${putFile(PAGE_PATH, Uint8Array.of(pageIndex))}`,
  }));
  close.mockImplementation(async () => rmSync(PAGE_PATH, {force: true}));
});

it.each([
  ['password required or incorrect password', 'pdfEncrypted'],
  ['Data is not a valid PDF', 'pdfDamaged'],
])('maps "%s" to %s', async (message, code) => {
  open.mockRejectedValue(new Error(message));

  await expect(pdf.open('picked.bin')).rejects.toMatchObject({code});
});

it('rejects a PDF without pages as pdfDamaged', async () => {
  open.mockResolvedValue({pageCount: 0});

  await expect(pdf.open('picked.bin')).rejects.toMatchObject({
    code: 'pdfDamaged',
  });
});

it('leaves no rendered page on disk while the PDF is open', async () => {
  const file = await pdf.open('picked.bin');

  await file.renderPage(0, OPTIONS);

  expect(listAllFiles()).toEqual([]);
});

it('returns the right page to each of two concurrent renders', async () => {
  const file = await pdf.open('picked.bin');

  const pages = await Promise.all(
    [0, 1].map(pageIndex => file.renderPage(pageIndex, OPTIONS)),
  );

  expect(pages.map(page => page.bytes[0])).toEqual([0, 1]);
});
