import {buildGround, buildHunt} from '../../test/support/builders';
import {getMapSubject} from './mapSubject';

const TODAY = '2027-01-15';
const GROUNDS = ['first', 'second', 'third'].map(id => buildGround({id}));

function buildHuntOn(date, groundId, overrides = {}) {
  return buildHunt({
    id: date,
    startsAt: Date.parse(`${date}T00:30`),
    groundId,
    ...overrides,
  });
}

function getSubjectIds(hunts, focus = null) {
  const {ground, hunt} = getMapSubject(GROUNDS, hunts, TODAY, focus);
  return [ground?.id, hunt?.id];
}

it("chooses today's hunt, even after it has started", () => {
  const hunts = [
    buildHuntOn('2027-01-16', 'third'),
    buildHuntOn(TODAY, 'second'),
  ];

  expect(getSubjectIds(hunts)).toEqual(['second', '2027-01-15']);
});

it('skips a hunt whose ground was deleted', () => {
  const hunts = [
    buildHuntOn('2027-01-16', 'deleted'),
    buildHuntOn('2027-01-20', 'third'),
  ];

  expect(getSubjectIds(hunts)).toEqual(['third', '2027-01-20']);
});

it("chooses today's hunt that has a pin and no ground", () => {
  const hunts = [buildHuntOn(TODAY, null, {standLat: 39, standLng: -4})];

  expect(getSubjectIds(hunts)).toEqual([undefined, '2027-01-15']);
});

it('chooses the first ground when every hunt is past', () => {
  expect(getSubjectIds([buildHuntOn('2027-01-14', 'third')])).toEqual([
    'first',
    undefined,
  ]);
});

it('adds the next hunt of the ground in focus', () => {
  const hunts = [
    buildHuntOn(TODAY, 'second'),
    buildHuntOn('2027-02-01', 'third'),
  ];

  expect(getSubjectIds(hunts, {date: TODAY, groundId: 'third'})).toEqual([
    'third',
    '2027-02-01',
  ]);
});

it('shows a past hunt that is in focus', () => {
  const focus = {date: TODAY, huntId: '2026-12-01', target: 'stand'};

  expect(getSubjectIds([buildHuntOn('2026-12-01', 'third')], focus)).toEqual([
    'third',
    '2026-12-01',
  ]);
});

it('ignores a focus from an earlier day', () => {
  const focus = {date: '2027-01-14', groundId: 'third'};

  expect(getSubjectIds([buildHuntOn(TODAY, 'second')], focus)).toEqual([
    'second',
    '2027-01-15',
  ]);
});

it('returns null without a ground or a pin', () => {
  expect(getMapSubject([], [buildHuntOn(TODAY, null)], TODAY, null)).toBeNull();
});
