import {buildLines, buildTable} from '../../../test/fixtures/ocr/textLines';
import {parseDocumentFields} from '../parseDocumentFields';

const parseLicence = (...texts: string[]) =>
  parseDocumentFields(buildLines('LICENCIA DE CAZA', ...texts));

const TERM = {issueDate: '2026-05-13', expiryDate: '2027-05-12'};
const NO_DATES = {issueDate: null, expiryDate: null};

describe('labelled dates', () => {
  it.each([
    'Válida hasta 12/05/2027',
    'Caduca: 2027-05-12',
    'F. caducldad: 12/05/2027',
    'Vàlida fins al 12.05.2027',
    'Válida ata o 12 de maio de 2027',
    'Iraungitze-data: 2027/05/12',
    '2027/05/12ra arte',
    'En vigor hasta las 24:00 horas del día 12/05/2027',
  ])('reads the expiry date from "%s"', text => {
    expect(parseLicence(text).expiryDate).toBe('2027-05-12');
  });

  it.each([
    'Expedición: 55512345/03.02.2026',
    'En Soria, a 3 de febrero de 2026',
    'Lugo, 3 de febreiro de 2026',
    'Fecha de efecto: 03/02/2026',
  ])('reads the issue date from "%s"', text => {
    expect(parseLicence(text).issueDate).toBe('2026-02-03');
  });

  it('prefers the printed issue date to the start of the term', () => {
    const fields = parseLicence(
      'Válida del 13/05/2026 al 12/05/2027',
      'Expedida el 02/05/2026',
    );

    expect(fields.issueDate).toBe('2026-05-02');
  });

  it.each([
    [['Válida del 13/05/2026 al', '12/05/2027']],
    [['Vigencia: 13/05/2026 -', '12/05/2027']],
    [['Desde el 13 de mayo de 2026 hasta el 12 de', 'mayo de 2027']],
    [['Efecto / Vencimiento: 13/05/2026 / 12/05/2027']],
    [['Expedición', '13/05/2026', 'Caducidad', '12/05/2027']],
    [['Expedición', 'Caducidad', '13/05/2026', '12/05/2027']],
    [['Expedición Caducidad', '13/05/2026 12/05/2027']],
  ])('reads the term from the unframed lines %j', texts => {
    expect(parseLicence(...texts)).toMatchObject(TERM);
  });

  it.each([-0.05, 0, 0.05])(
    'pairs labels with the values beside them at slope %d',
    slope => {
      const lines = buildTable(
        [
          ['Fecha de pago', '10/05/2026'],
          ['Fecha de expedición', '13/05/2026'],
          ['Fecha de caducidad', '12/05/2027'],
          ['Fecha de impresión', '01/06/2027'],
        ],
        slope,
      );

      expect(parseDocumentFields(lines.reverse())).toMatchObject(TERM);
    },
  );

  it('pairs labels with the values beneath them', () => {
    const lines = buildTable([
      ['Caducidad', 'Nacimiento', 'Expedición'],
      ['12/05/2027', '04/11/1983', '13/05/2026'],
    ]);

    expect(parseDocumentFields(lines)).toMatchObject(TERM);
  });
});

describe('dates that are not about the document', () => {
  it.each([
    'Fecha de nacimiento: 04/11/1983',
    'Nacido el 4 de noviembre de 2009',
    'Fecha y lugar de nacimiento: 04/11/1983 Soria',
    'Tasa abonada el 01/09/2026',
    'Plazo de pago hasta el 30/09/2026',
    'Impreso el 25/09/2026',
    'Orden de 15 de junio de 2026',
    'Periodo hábil: del 02/08/2026 al 01/11/2026',
    'Renovable hasta el 12/06/2027',
    'Visado válido hasta 14/03/2026',
    'Licencia de armas válida hasta 03/06/2029',
    'Vencimiento del seguro: 01/01/2027',
    'Cobertura ampliada según acuerdo 02/03/2026',
  ])('ignores "%s"', text => {
    expect(parseLicence(text)).toMatchObject(NO_DATES);
  });

  it.each(['GUÍA DE PERTENENCIA', 'EXAMEN DEL CAZADOR'])(
    'gives %s no expiry date',
    title => {
      const lines = buildLines(title, '17/06/2019', '17/06/2024');

      expect(parseDocumentFields(lines).expiryDate).toBeNull();
    },
  );
});

describe('doubtful expiry dates', () => {
  it.each([
    ['precedes the issue date', ['Expedida: 13/05/2026', 'Caduca: 12/05/2021']],
    ['contradicts another', ['Caduca: 12/05/2027', 'Caduca: 12/05/2029']],
    [
      'is extended later',
      ['Vence el 12/05/2027, licencia ampliada hasta el 12/09/2027'],
    ],
    ['starts an unreadable Galician range', ['Válida do 13/05/2026 ao 1?']],
    ['ends an unreadable range', ['Vigencia: 13/05/2026 - 12/0?/2']],
    ['is only a duration', ['Validez: 5 años desde el 13/05/2026']],
    ['is only a season', ['Temporada 2026/2027']],
  ])('leaves it empty when it %s', (_, texts) => {
    expect(parseLicence(...texts).expiryDate).toBeNull();
  });
});

describe('unlabelled dates', () => {
  it('takes the latest as the expiry date', () => {
    expect(
      parseLicence('01-02-2027', '01/03/2026', '15/06/2026').expiryDate,
    ).toBe('2027-02-01');
  });

  it('takes the earliest as the issue date', () => {
    expect(
      parseLicence('01-02-2027', '15/06/2026', '01/03/2026').issueDate,
    ).toBe('2026-03-01');
  });

  it('skips a date early enough to be a birth date', () => {
    expect(
      parseLicence('04/11/1983', '13/05/2026', '12/05/2027'),
    ).toMatchObject(TERM);
  });

  it('does not use a lone birth date', () => {
    expect(parseLicence('04/11/1983')).toMatchObject(NO_DATES);
  });

  it('does not take a lone date as the expiry date', () => {
    expect(parseLicence('13/05/2026').expiryDate).toBeNull();
  });

  it('accepts an unknown label whole years after the issue date', () => {
    expect(
      parseLicence('Expedida: 13/05/2026', 'Utilizable: 12/05/2027'),
    ).toMatchObject(TERM);
  });
});
