/** A text, and whether it is a date. */
export const DATES = [
  ['2028-02-29', true],
  ['2000-02-29', true],
  ['1900-01-01', true],
  ['2199-12-31', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['2027-04-31', false],
  ['2026-13-01', false],
  ['2026-25-12', false],
  ['2026-00-10', false],
  ['2026-01-00', false],
  ['2026-01-32', false],
  ['2027-1-6', false],
  ['2027-01-06\n', false],
  ['0001-01-01', false],
  ['2200-01-01', false],
];

/** A text, and the timestamp that it is read as. */
export const INSTANTS = [
  ['2027-01-04T06:30:00.000Z', '2027-01-04T06:30:00.000Z'],
  ['2027-01-04 06:30:00.123456Z', '2027-01-04T06:30:00.123456Z'],
  ['2027-01-04T09:30:00+0300', '2027-01-04T09:30:00+03:00'],
  ['2027-01-04T23:59-11:30', '2027-01-04T23:59-11:30'],
  ['2027-01-04T24:00:00Z', '2027-01-04T24:00:00Z'],
  ['2027-01-04T24:00:01Z', undefined],
  ['2027-01-04T25:00:00Z', undefined],
  ['2027-01-04T06:60:00Z', undefined],
  ['2027-01-04T06:30:60Z', undefined],
  ['2027-01-04T06:30:00+24:00', undefined],
  ['2027-01-04T06:30:00+03:99', undefined],
  ['2027-01-04T06:30:00Z+03:00', undefined],
  ['2027-13-04T06:30:00Z', undefined],
  ['2027-02-30T06:30:00Z', undefined],
  ['вчера', undefined],
];

/** What is typed into a date field, and the date that it means. */
export const TYPED_DATES = [
  ['06.01.2027', '2027-01-06'],
  [' 6,1,2027', '2027-01-06'],
  ['31.02.2027', undefined],
  ['01.13.2027', undefined],
  ['00.01.2027', undefined],
  ['06.01.27', undefined],
];
