import {findDates} from './dates';

const findValues = (text: string) => findDates(text).map(date => date.value);

describe('findDates', () => {
  it.each([
    '12/05/2027',
    '12-05-2027',
    '12.05.2027',
    '12 05 2027',
    '12/5/2027',
    '12/05/27',
    '12 05 27',
    '2027-05-12',
    '2027/05/12',
    '12 de mayo de 2027',
    '12 MAY 2027',
    '12-may-27',
    '12-V-2027',
    '12 de maig de 2027',
    '12 de maio de 2027',
    '2027ko maiatzaren 12a',
    '12/O5/2O27',
    '1 2/05/2027',
    '12/0 5/20 27',
    'hasta12/05/2027',
  ])('reads %s as 12 May 2027', text => {
    expect(findValues(text)).toEqual(['2027-05-12']);
  });

  it('reads a date that follows a number and a slash', () => {
    expect(findValues('55512345/03.02.2026')).toEqual(['2026-02-03']);
  });

  it('reads a two-digit year of 50 or more in the 20th century', () => {
    expect(findValues('26/07/58')).toEqual(['1958-07-26']);
  });

  it.each([
    ['07.07.2026 - 06.07.2027', ['2026-07-07', '2027-07-06']],
    ['2026-10-01 - 2027-09-30', ['2026-10-01', '2027-09-30']],
    ['del 1 al 15 de abril de 2027', ['2027-04-01', '2027-04-15']],
    ['del 12 de octubre al 8 de febrero de 2027', ['2026-10-12', '2027-02-08']],
  ])('reads both ends of the range %s', (text, expected) => {
    expect(findValues(text)).toEqual(expected);
  });

  it.each([
    '31/02/2027',
    '12/05/202',
    'Ley 8/2003, de 28 de octubre',
    'Temporada 2026/2027',
    'Tel. 600 11 12 23',
    '90.151,82 euros',
    'CM-26-04-12',
  ])('finds no date in %s', text => {
    expect(findValues(text)).toEqual([]);
  });
});
