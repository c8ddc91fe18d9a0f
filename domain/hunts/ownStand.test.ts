import {buildGround} from '../../test/support/builders';
import {chooseGroundStand, setStandLabel} from './ownStand';

const ground = buildGround({
  stands: [
    {name: '1', lat: 39.401, lng: -4.31},
    {name: '1', lat: 39.402, lng: -4.31},
  ],
});
const PINNED_STAND = {standLabel: null, standLat: 39.5, standLng: -4.5};

it('refers to a stand by its name alone', () => {
  expect(chooseGroundStand(ground.stands[0], ground)).toEqual({
    standLabel: '1',
    standLat: null,
    standLng: null,
  });
});

it('pins a stand whose name the ground repeats', () => {
  expect(chooseGroundStand(ground.stands[1], ground)).toEqual({
    standLabel: '1',
    standLat: 39.402,
    standLng: -4.31,
  });
});

it('keeps the pin under a label that the ground does not have', () => {
  expect(setStandLabel(PINNED_STAND, ' La encina ', ground)).toEqual({
    standLabel: 'La encina',
    standLat: 39.5,
    standLng: -4.5,
  });
});

it("drops the pin when the label names one of the ground's stands", () => {
  expect(setStandLabel(PINNED_STAND, 'puesto 1', ground).standLat).toBeNull();
});

it('drops the pin of the previous label', () => {
  const previous = {...PINNED_STAND, standLabel: '14'};

  expect(setStandLabel(previous, '7', undefined).standLat).toBeNull();
});
