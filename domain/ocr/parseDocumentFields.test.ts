import fc from 'fast-check';
import {buildLines, buildTable} from '../../test/fixtures/ocr/textLines';
import {parseDocumentFields} from './parseDocumentFields';

const parseTexts = (...texts: string[]) =>
  parseDocumentFields(buildLines(...texts));

it('returns seven null fields for no lines', () => {
  expect(parseDocumentFields([])).toEqual({
    type: null,
    holderName: null,
    number: null,
    authority: null,
    issueDate: null,
    expiryDate: null,
    region: null,
  });
});

describe('type', () => {
  it.each([
    ['Llicència de caça', 'licence'],
    ['Seguro obligatorio del cazador', 'insurance'],
    ['RESPONSABILIDAD CIVIL CAZADOR', 'insurance'],
    ['Licencia federativa 2027', 'federation'],
    ['Tarjeta de socio del coto', 'groundPermit'],
    ['Guía de pertenencia', 'weaponGuide'],
    ['Licencia de armas E', 'weaponLicence'],
    ['Certificado de aptitud para la licencia de caza', 'hunterExam'],
    ['Documento Nacional de Identidad', 'idCard'],
    ['Licencia de pesca', 'other'],
  ])('reads the title "%s" as %s', (title, expected) => {
    expect(parseTexts(title).type).toBe(expected);
  });

  it('prefers the title to a document that is only mentioned', () => {
    expect(
      parseTexts('PERMISO DE CAZA', 'Licencia de caza nº CM-55102').type,
    ).toBe('groundPermit');
  });
});

describe('holderName', () => {
  it.each([
    [['Titular: ANTONIO EJEMPLO RUIZ']],
    [['Titular: EJEMPLO RUIZ, ANTONIO']],
    [['Titular: EJEMPLO RUIZ ANTONIO']],
    [['Apellidos y nombre', 'Ejemplo Ruiz Antonio']],
    [['APELLIDOS', 'EJEMPLO', 'RUIZ', 'NOMBRE', 'ANTONIO']],
    [['Asegurado/a: Antonio Ejemplo Ruiz DNI: 99104427A']],
    [['Tomador: Luis Prueba Gil', 'Asegurado: Antonio Ejemplo Ruiz']],
    [
      [
        'D. Luis Prueba Gil, presidente, autoriza a D. Antonio Ejemplo Ruiz a cazar.',
      ],
    ],
    [['ANTONIO EJEMPLO RUIZ', '99104427A']],
  ])('reads %j', texts => {
    expect(parseTexts(...texts).holderName).toBe('Antonio Ejemplo Ruiz');
  });

  it('keeps particles in lowercase', () => {
    expect(
      parseTexts('Titular: MARÍA DE LA CRUZ EJEMPLO-RUIZ').holderName,
    ).toBe('María de la Cruz Ejemplo-Ruiz');
  });

  it('accepts a surname that is also a common noun', () => {
    expect(parseTexts('Titular: Antonio Ejemplo Coto').holderName).toBe(
      'Antonio Ejemplo Coto',
    );
  });

  it('joins a surname that wraps at its hyphen', () => {
    expect(parseTexts('Titular: Antonio Ejemplo-', 'Ruiz').holderName).toBe(
      'Antonio Ejemplo-Ruiz',
    );
  });

  it('reads a name that wraps within its table cell', () => {
    const lines = buildTable([
      ['Titular', 'Antonio Ejemplo'],
      ['', 'Ruiz'],
    ]);

    expect(parseDocumentFields(lines).holderName).toBe('Antonio Ejemplo Ruiz');
  });

  it('finds no holder when the surnames are unreadable', () => {
    expect(
      parseTexts('Apellidos: 7#', 'Nombre: Francisco Javier').holderName,
    ).toBeNull();
  });

  it('does not mistake a name for a misread label', () => {
    const lines = buildTable([
      ['APELLIDOS', 'NOMBRE'],
      ['EJEMPLO RUIZ', 'VICENTE'],
    ]);

    expect(parseDocumentFields(lines).holderName).toBe('Vicente Ejemplo Ruiz');
  });

  it.each([
    'Titular: Sociedad de Cazadores El Ejemplo',
    'Titular: Coto El Ejemplo',
    'El Presidente, D. Luis Prueba Gil',
    'D. Luis Prueba Gil, en representación de la compañía',
  ])('finds no holder in "%s"', text => {
    expect(parseTexts(text).holderName).toBeNull();
  });
});

describe('number', () => {
  it.each([
    'Nº',
    'N.º',
    'N°',
    'NO',
    'N2',
    'N?',
    'N?2',
    'N”',
    'n*',
    "n'%",
    'Núm.',
  ])('reads the number after %s', mark => {
    expect(parseTexts(`${mark} CM-26-048173`).number).toBe('CM-26-048173');
  });

  it('keeps a prefix that abbreviates a label', () => {
    expect(parseTexts('Nº LIC-004417').number).toBe('LIC-004417');
  });

  it("prefers the type's own label to other numbers", () => {
    const fields = parseTexts(
      'Seguro de caza',
      'Recibo nº 7700123456789',
      'Póliza: RC-2290',
    );

    expect(fields.number).toBe('RC-2290');
  });

  it.each(['Nº', 'número', 'licencia'])(
    'falls back to the longest code near "%s"',
    word => {
      expect(parseTexts(`${word} asignado C123456 AB12345678`).number).toBe(
        'AB12345678',
      );
    },
  );

  it.each([
    'Licencia clase A1234',
    'Licencia de caza 2026/2027',
    'Licencia expedida el 13/05/2026',
    'Licencia conforme al Decreto 137/1993',
    'Nº de fabricación UR88410276',
    `Nº ${'1'.repeat(41)}`,
  ])('finds no number in "%s"', text => {
    expect(parseTexts(text).number).toBeNull();
  });

  it.each([
    ['a valid DNI', '99.104.427-A', '99104427A'],
    ['a valid NIE', 'Z9927351G', 'Z9927351G'],
    ['a letter misread as a digit', '993471588', '99347158S'],
    [
      'a wrong letter as read, for the form to warn about',
      '99104427B',
      '99104427B',
    ],
  ])('returns %s', (_, text, expected) => {
    expect(parseTexts('Documento Nacional de Identidad', text).number).toBe(
      expected,
    );
  });
});

describe('authority', () => {
  it.each([
    ['COMUNIDAD DE MADRID', 'Comunidad de Madrid'],
    ['JUNTA DE CASTILLA Y LEÓN', 'Junta de Castilla y León'],
    ['GOBIERNO DE LA RIOJA', 'Gobierno de La Rioja'],
    ['Federación Andaluza de Caza', 'Federación Andaluza de Caza'],
    ['COMPAÑÍA EJEMPLO, S.A.', 'Compañía Ejemplo, S.A.'],
  ])('falls back to the line "%s"', (text, expected) => {
    expect(parseTexts('Copia', text).authority).toBe(expected);
  });

  it('prefers the labelled insurer to the letterhead', () => {
    const fields = parseTexts(
      'Federación Andaluza de Caza',
      'Certificado de seguro',
      'Compañía: Aseguradora Ejemplo',
    );

    expect(fields.authority).toBe('Aseguradora Ejemplo');
  });

  it('ignores a street named after a body', () => {
    expect(parseTexts('C/ de la Junta').authority).toBeNull();
  });
});

describe('region', () => {
  it.each([
    [['Xunta de Galicia', 'Licenza de caza'], 'ES-GA'],
    [['Cabildo de Lanzarote', 'Licencia de caza'], 'ES-CN'],
    [['Bizkaiko Foru Aldundia', 'Ehiza lizentzia'], 'ES-PV'],
    [['Permiso de caza', 'Coto El Ejemplo (Cáceres)'], 'ES-EX'],
    [['Permiso de caza', 'Coto TO-10.998'], 'ES-CM'],
    [['Licencia de caza', 'Titular: Antonio Ejemplo León'], null],
    [['Licencia de caza', 'Domicilio: Calle Mayor 1, Soria'], null],
    [['Guía de pertenencia', 'Intervención de Armas de Soria'], null],
  ])('reads %j as %s', (texts, expected) => {
    expect(parseTexts(...texts).region).toBe(expected);
  });
});

describe('arbitrary lines', () => {
  const token = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^\d{1,4}[/. -]\d{1,2}[/. -]\d{1,4}$/),
    fc.constantFrom(
      'Licencia de caza',
      'Permiso de caza',
      'Póliza',
      'Nº',
      'Titular:',
      'Apellidos',
      'Nombre',
      'D.',
      'Ejemplo Ruiz,',
      'Junta de',
      'Fecha',
      'Expedida',
      'Válida hasta',
      'del',
      'al',
      '12/05/2027',
      '13/05/2026',
      '99104427A',
      'IDESPBZY3188406',
      '0108146F2705192ESP<',
      'EJEMPLO<<ANA',
    ),
  );
  const text = fc.array(token, {maxLength: 5}).map(tokens => tokens.join(' '));
  const coordinate = fc.oneof(
    {weight: 50, arbitrary: fc.integer({min: 1, max: 300})},
    {weight: 1, arbitrary: fc.double()},
  );
  const frame = fc.record({
    left: coordinate,
    top: coordinate,
    width: coordinate,
    height: coordinate,
  });
  const lines = fc.oneof(
    fc.array(fc.record({text, frame}), {maxLength: 30}),
    fc.array(fc.record({text, frame}, {requiredKeys: ['text']}), {
      maxLength: 30,
    }),
  );
  const parameters = {seed: 20270512, numRuns: 500};

  it('never throws', () => {
    fc.assert(
      fc.property(lines, input => {
        expect(() => parseDocumentFields(input)).not.toThrow();
      }),
      parameters,
    );
  });

  it('never returns an expiry date before the issue date', () => {
    fc.assert(
      fc.property(lines, input => {
        const {issueDate, expiryDate} = parseDocumentFields(input);

        expect(!issueDate || !expiryDate || issueDate <= expiryDate).toBe(true);
      }),
      parameters,
    );
  });

  // Repeated tokens trigger regular expression backtracking; a hang fails the run.
  it('terminates on thousands of long, repetitive lines', () => {
    fc.assert(
      fc.property(text, pattern => {
        const input = Array(5000).fill({text: pattern.repeat(500)});

        expect(Object.keys(parseDocumentFields(input))).toHaveLength(7);
      }),
      {...parameters, numRuns: 20},
    );
  });
});
