import {buildDayReport, buildHunt} from '../../test/support/builders';
import {groupReportsByHuntId} from './dayReport';
import {getSeasons, sumTakes} from './seasons';

function buildHuntAt(localTime) {
  return buildHunt({startsAt: new Date(localTime).getTime()});
}

function buildReport(huntId, ...takes) {
  return buildDayReport({
    huntId,
    takes: takes.map(([species, count]) => ({species, count, tagNumber: null})),
  });
}

it.each([
  ['2027-03-31T23:59', 2026],
  ['2027-04-01T00:00', 2027],
  ['2027-01-01T00:00', 2026],
])('puts a hunt at %s in the season of %d', (localTime, expected) => {
  const [season] = getSeasons([buildHuntAt(localTime)], new Map());

  expect(season.startYear).toBe(expected);
});

it('counts two hunts on one day as one day', () => {
  const hunts = ['2027-01-09T21:00', '2027-01-09T00:30', '2027-01-02T09:00'];

  const [season] = getSeasons(hunts.map(buildHuntAt), new Map());

  expect(season.dayCount).toBe(2);
});

it("totals every report of each season's own hunts", () => {
  const hunts = ['2027-01-09T09:00', '2026-01-09T09:00'].map(buildHuntAt);
  const reports = [
    buildReport(hunts[0].id, ['Jabalí', 1]),
    buildReport(hunts[0].id, ['Jabalí', 2]),
    buildReport(hunts[1].id, ['Corzo', 1]),
    buildReport('deleted-hunt', ['Gamo', 1]),
  ];

  const seasons = getSeasons(hunts, groupReportsByHuntId(reports));

  expect(seasons.map(season => season.totals)).toEqual([
    [{species: 'Jabalí', count: 3}],
    [{species: 'Corzo', count: 1}],
  ]);
});

it('merges species that differ in case, accents or spaces', () => {
  const report = buildReport(
    'id',
    ['Jabalí', 1],
    ['JABALI', 2],
    ['jabalí ', 4],
  );

  expect(sumTakes([report])).toEqual([{species: 'Jabalí', count: 7}]);
});

it('lists the largest total first', () => {
  const report = buildReport('id', ['Zorro', 1], ['Conejo', 6]);

  expect(sumTakes([report]).map(total => total.species)).toEqual([
    'Conejo',
    'Zorro',
  ]);
});
