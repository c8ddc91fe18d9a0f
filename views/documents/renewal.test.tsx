import {buildDocument, buildJpegImage} from '../../test/support/builders';
import {
  getDocuments,
  getReminderTimes,
  photographFront,
} from '../../test/support/documentSteps';
import {renderApp} from '../../test/support/renderApp';

const CURRENT = buildDocument({
  type: 'insurance',
  title: 'Póliza de la peña',
  number: 'RC-000001',
  issueDate: '2026-02-01',
  expiryDate: '2027-01-31',
  photos: [buildJpegImage(), buildJpegImage()],
});
const STARTED_LINES = [
  'Nº de póliza: RC-000002',
  'Fecha de efecto: 10/01/2027',
  'Fecha de vencimiento: 09/01/2028',
];
const FUTURE_LINES = [
  'Fecha de emisión: 05/01/2027',
  'Fecha de efecto: 01/02/2027',
  'Fecha de vencimiento: 31/01/2028',
];

/** Opens CURRENT from its reminder, and scans a renewal that shows `lines`. */
async function scanRenewal(lines, {isAtLimit = false} = {}) {
  const others = Array.from({length: isAtLimit ? 5 : 0}, () =>
    buildDocument({type: 'weaponGuide', expiryDate: null}),
  );
  const app = await renderApp({records: [CURRENT, ...others]});
  await app.run(() => app.services.notifications.pressNotification(CURRENT.id));
  await app.press('Renovar');
  await app.press(/^Escanear el nuevo/);
  await photographFront(app, lines);
  await app.press('Guardar');
  return app;
}

function getPolicyExpiryDates(app) {
  return getDocuments(app)
    .filter(({type}) => type === 'insurance')
    .map(({expiryDate}) => expiryDate);
}

describe('a renewal that has started', () => {
  it('replaces the fields and photos of the same record, at the free limit', async () => {
    const app = await scanRenewal(STARTED_LINES, {isAtLimit: true});

    await app.answerDialog('Sustituir');

    expect(getDocuments(app)[0]).toMatchObject({
      id: CURRENT.id,
      title: 'Póliza de la peña',
      number: 'RC-000002',
      issueDate: '2027-01-10',
      expiryDate: '2028-01-09',
      photos: [{id: expect.any(String)}],
    });
  });

  it('replaces the reminders', async () => {
    const app = await scanRenewal(STARTED_LINES);

    await app.answerDialog('Sustituir');

    expect(getReminderTimes(app)).toEqual([
      '2027-12-10 09:00',
      '2028-01-02 09:00',
      '2028-01-08 09:00',
    ]);
  });

  it('changes nothing unless the user confirms', async () => {
    const app = await scanRenewal(STARTED_LINES);

    await app.answerDialog('Cancelar');

    expect(getDocuments(app)).toEqual(app.records);
  });
});

describe('a renewal that starts in the future', () => {
  it('is saved beside the current document', async () => {
    const app = await scanRenewal(FUTURE_LINES);

    await app.answerDialog('Guardar los dos');

    expect(getPolicyExpiryDates(app)).toEqual(['2027-01-31', '2028-01-31']);
  });

  it('is announced on the current document', async () => {
    const app = await scanRenewal(FUTURE_LINES);

    await app.answerDialog('Guardar los dos');

    expect(app.getByText('Ya tienes guardado el nuevo')).toBeVisible();
  });

  it('is not saved at the free limit', async () => {
    const app = await scanRenewal(FUTURE_LINES, {isAtLimit: true});

    await app.press('Renovar más tarde');

    expect(getPolicyExpiryDates(app)).toEqual(['2027-01-31']);
  });

  it.each([
    ['Ver planes', 'Paywall'],
    ['Renovar más tarde', 'DocumentDetail'],
    ['Cerrar', 'DocumentEdit'],
  ])('at the free limit, "%s" leads to %s', async (choice, expectedScreen) => {
    const app = await scanRenewal(FUTURE_LINES, {isAtLimit: true});

    await app.press(choice);

    expect(app.getScreenName()).toBe(expectedScreen);
  });
});

it('asks for the expiry date when none was read', async () => {
  const app = await scanRenewal(['Nº de póliza: RC-000002']);

  expect(app.getByText('Elige la fecha o marca «No caduca».')).toBeVisible();
});

it('asks for an unread start date before replacing a valid document', async () => {
  const app = await scanRenewal(['Fecha de vencimiento: 31/01/2028']);

  expect(app.getByText('Elige el día que empieza el nuevo.')).toBeVisible();
});

it('keeps the previous number when none was read', async () => {
  const app = await scanRenewal(STARTED_LINES.slice(1));

  await app.answerDialog('Sustituir');

  expect(getDocuments(app)).toMatchObject([{number: 'RC-000001'}]);
});

it('warns when the old document is scanned again', async () => {
  const app = await scanRenewal(['Fecha de vencimiento: 31/01/2027']);

  expect(
    app.getByText('No es posterior a la del documento anterior.'),
  ).toBeVisible();
});
