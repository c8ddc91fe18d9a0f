import {buildHunt} from '../../test/support/builders';
import {getHuntSchedule} from './schedule';

function getTitlesByGroup(localTimes, today) {
  const hunts = localTimes.map(title =>
    buildHunt({title, startsAt: new Date(title).getTime()}),
  );
  return Object.fromEntries(
    Object.entries(getHuntSchedule(hunts, today)).map(([group, members]) => [
      group,
      members.map(hunt => hunt.title),
    ]),
  );
}

it('splits at local midnight, also on a day of 25 hours', () => {
  const localTimes = [
    '2026-10-24T23:59',
    '2026-10-25T00:00',
    '2026-10-25T23:59',
    '2026-10-26T00:00',
  ];

  expect(getTitlesByGroup(localTimes, '2026-10-25')).toEqual({
    past: ['2026-10-24T23:59'],
    today: ['2026-10-25T00:00', '2026-10-25T23:59'],
    later: ['2026-10-26T00:00'],
  });
});

it('sorts each group from the nearest hunt', () => {
  const localTimes = [
    '2027-02-01T09:00',
    '2026-11-01T09:00',
    '2027-01-20T09:00',
    '2026-12-01T09:00',
  ];

  expect(getTitlesByGroup(localTimes, '2027-01-15')).toEqual({
    past: ['2026-12-01T09:00', '2026-11-01T09:00'],
    today: [],
    later: ['2027-01-20T09:00', '2027-02-01T09:00'],
  });
});
