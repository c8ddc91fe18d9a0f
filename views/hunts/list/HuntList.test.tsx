import {
  buildDayReport,
  buildHunt,
  buildJpegImage,
} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';

const DAY_MS = 86_400_000;

function buildHuntOn(date) {
  return buildHunt({title: date, startsAt: Date.parse(`${date}T09:00`)});
}

async function renderList(records) {
  const app = await renderApp({now: '2027-01-15T10:00', records});
  await app.pressTab('Cacerías');
  return app;
}

it('lists upcoming hunts by date, then past ones by season', async () => {
  const dates = ['2026-03-31', '2027-02-01', '2026-04-01', '2027-01-15'];

  const app = await renderList(dates.map(buildHuntOn));

  expect(
    app
      .getAllByText(/^(Próximas|Temporada|\d{4}-)/)
      .map(text => text.props.children),
  ).toEqual([
    'Próximas',
    '2027-01-15',
    '2027-02-01',
    'Temporada 2026/27',
    '2026-04-01',
    'Temporada 2025/26',
    '2026-03-31',
  ]);
});

it('totals the days and animals of the season', async () => {
  const hunts = ['2027-01-15', '2026-11-08', '2027-01-16'].map(buildHuntOn);
  const reports = ['jabali', 'Jabalí'].map((species, index) =>
    buildDayReport({
      huntId: hunts[index].id,
      takes: [{species, count: index + 1, tagNumber: null}],
    }),
  );

  const app = await renderList([...hunts, ...reports]);

  expect(
    app.getAllByLabelText(/^\d+ /).map(figure => figure.props['aria-label']),
  ).toEqual(['2 jornadas', '3 jabalíes']);
});

it('renders one screen of 1,000 hunts and reads none of their 5,000 photos', async () => {
  const records = Array.from({length: 1000}, (_, index) => {
    const hunt = buildHunt({startsAt: Date.UTC(2027, 0, 14) - index * DAY_MS});
    const photos = Array.from({length: 5}, () => buildJpegImage());
    return [hunt, buildDayReport({huntId: hunt.id, photos})];
  }).flat();

  const app = await renderList(records);

  expect({
    rowCount: app.getAllByText('Sin piezas · 5 fotos').length,
    readCount: app.services.fileSystem.files.readCount,
  }).toEqual({rowCount: 8, readCount: 0});
});
