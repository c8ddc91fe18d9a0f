import {buildLines, buildTable} from '../../../test/fixtures/ocr/textLines';
import {parseDocumentFields} from '../parseDocumentFields';

const parseExpiryDate = (...texts: string[]) =>
  parseDocumentFields(buildLines(...texts)).expiryDate;

describe("another subject's expiry date", () => {
  it.each([
    'El DNI del titular caduca el 12/08/2029',
    'Caduc. NIF 12/08/29',
    'Firmado digitalmente. Certificado válido hasta 22/02/2028',
    'Temporada general: del 18/10/2026 al 06/01/2027',
  ])('is ignored in "%s"', text => {
    expect(parseExpiryDate('LICENCIA DE CAZA', text)).toBeNull();
  });

  it.each([
    'La caza del conejo termina el 01/11/2026',
    'Informe psicotécnico válido hasta: 02/08/2027',
    'Este documento podrá verificarse hasta el 05/05/2031',
  ])('is ignored for the unlisted subject of "%s"', text => {
    expect(parseExpiryDate('LICENCIA DE CAZA', text)).toBeNull();
  });

  it('is ignored beside the number of the other document', () => {
    const lines = buildTable([
      ['PERMISO DE CAZA'],
      ['Seguro: 551092', 'Vence: 31/08/2027'],
    ]);

    expect(parseDocumentFields(lines).expiryDate).toBeNull();
  });

  it('is ignored beneath the heading of the other document', () => {
    const lines = buildTable([
      ['LICENCIA DE CAZA'],
      ['Datos del seguro'],
      ['Compañía', 'Vencimiento'],
      ['Mutua Ejemplo', '31/12/2026'],
    ]);

    expect(parseDocumentFields(lines).expiryDate).toBeNull();
  });
});

describe("the document's own expiry date", () => {
  it.each([
    ['LICENCIA DE CAZA', 'Su licencia caduca el 12/05/2027'],
    ['LICENCIA DE CAZA', 'Este documento tiene validez hasta el 12/05/2027'],
    ['SEGURO DE CAZA', 'La póliza contratada vence el 12/05/2027'],
    [
      'PERMISO DE CAZA',
      'Se autoriza a Ana Ejemplo, con DNI 99104427A, hasta el 12/05/2027',
    ],
  ])('on a %s is read from "%s"', (title, text) => {
    expect(parseExpiryDate(title, text)).toBe('2027-05-12');
  });
});
