import {buildLines, buildTable} from '../../test/fixtures/ocr/textLines';
import {parseDocumentPages} from './parseDocumentPages';

const DNI_FRONT = buildTable([
  ['DOCUMENTO NACIONAL DE IDENTIDAD'],
  ['APELLIDOS', 'NOMBRE'],
  ['ESPAÑOLA ESPAÑOLA', 'CARMEN'],
  ['EMISIÓN', 'VALIDEZ'],
  ['02 06 2021', '02 08 2031'],
]);

const buildDniBack = (dateLine = '8001014F3106028ESP<<<<<<<<<<<1') =>
  buildLines(
    'IDESPCAA000000499999999R<<<<<<',
    dateLine,
    'ESPANOLA<ESPANOLA<<CARMEN<<<<<',
  );

describe('the back of a DNI', () => {
  it('gives the holder, the personal number and the expiry date', () => {
    expect(parseDocumentPages([buildDniBack()])).toMatchObject({
      type: 'idCard',
      holderName: 'Carmen Espanola Espanola',
      number: '99999999R',
      issueDate: null,
      expiryDate: '2031-06-02',
    });
  });

  it('tolerates spaces, misread digits and missing fillers', () => {
    const back = buildDniBack('8001014 F31O6O28ESP«<<1');

    expect(parseDocumentPages([back]).expiryDate).toBe('2031-06-02');
  });

  it('rejects an expiry date with a wrong check digit', () => {
    const back = buildDniBack('8001014F3706028ESP<<<<<<<<<<<1');

    expect(parseDocumentPages([back]).expiryDate).toBeNull();
  });

  it('reads the expiry date 990101 as permanent', () => {
    const back = buildDniBack('8001014F9901018ESP<<<<<<<<<<<1');

    expect(parseDocumentPages([back])).toMatchObject({
      expiryDate: null,
      isPermanent: true,
    });
  });
});

describe('several pages', () => {
  it('takes the accented name from the front of a DNI', () => {
    expect(parseDocumentPages([DNI_FRONT, buildDniBack()]).holderName).toBe(
      'Carmen Española Española',
    );
  });

  it('prefers the checked expiry date on the back of a DNI', () => {
    expect(parseDocumentPages([DNI_FRONT, buildDniBack()]).expiryDate).toBe(
      '2031-06-02',
    );
  });

  it('fills each field from the page that has it', () => {
    const front = buildTable([['Licencia de caza'], ['Nº', 'CM-26-048173']]);
    const back = buildTable([['Caducidad', '12/05/2027']]);

    expect(parseDocumentPages([front, [], back])).toMatchObject({
      type: 'licence',
      number: 'CM-26-048173',
      expiryDate: '2027-05-12',
    });
  });

  it('does not pair a label with a value on another page', () => {
    const pages = [
      buildTable([['Caducidad']]),
      buildTable([[], ['12/05/2027']]),
    ];

    expect(parseDocumentPages(pages).expiryDate).toBeNull();
  });

  it('prefers the expiry date of the earlier page', () => {
    const pages = [
      buildLines('Vence: 12/05/2027'),
      buildLines('Vence: 01/01/2030'),
    ];

    expect(parseDocumentPages(pages).expiryDate).toBe('2027-05-12');
  });
});

describe('startDate', () => {
  it.each([
    [['Emitida el 05/01/2027', 'Efecto: 23/01/2027'], '2027-01-23'],
    [['Emitido el 05/01/2027', 'Día de caza: 23/01/2027'], '2027-01-23'],
    [['Emitida el 05/01/2027', 'Vence: 04/01/2028'], null],
  ])('for %j is %s', (texts, expected) => {
    expect(parseDocumentPages([buildLines(...texts)]).startDate).toBe(expected);
  });
});

describe('isPermanent', () => {
  it.each([
    [['Validez: PERMANENTE'], true],
    [['Caducidad', 'INDEFINIDA'], true],
    [['Invalidez permanente: 6.000 €'], false],
    [['Caduca: 12/05/2027', 'Indefinida para mayores de 65 años'], false],
    [['Temporada 2026/2027'], false],
  ])('for %j is %s', (texts, expected) => {
    expect(parseDocumentPages([buildLines(...texts)]).isPermanent).toBe(
      expected,
    );
  });

  it('stops unlabelled dates from becoming the expiry date', () => {
    const lines = buildLines(
      'Licencia de caza permanente',
      '13/05/2025',
      '12/05/2026',
    );

    expect(parseDocumentPages([lines]).expiryDate).toBeNull();
  });
});

describe('isInterregional', () => {
  it.each([
    [['LICENCIA INTERAUTONÓMICA DE CAZA'], true],
    [['LICENCIA DE CAZA'], false],
    [['PERMISO DE CAZA', 'Licencia interautonómica nº IA-0031877'], false],
  ])('for %j is %s', (texts, expected) => {
    expect(parseDocumentPages([buildLines(...texts)]).isInterregional).toBe(
      expected,
    );
  });
});
