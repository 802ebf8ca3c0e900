import { ukDateRange, ukKickoff } from '@/shared/utils/ukTime';
import { updatedAgo, updatedTime } from '@/shared/utils/updatedTime';

const at = (day, hour, minute) => new Date(2027, 0, day, hour, minute).getTime();

test.each([
  ['2026-10-24T14:00:00Z', 'Sat 24 Oct, 15:00'],
  ['2026-10-25T15:00:00Z', 'Sun 25 Oct, 15:00'],
  ['2026-08-01T23:30:00Z', 'Sun 2 Aug, 00:30'],
])('%s kicks off on %s', (kickoff, expected) => expect(ukKickoff(kickoff)).toBe(expected));

test("a round's dates name a single day once", () => {
  expect(ukDateRange('2027-01-16T12:30:00Z', '2027-01-16T17:45:00Z')).toBe('Sat 16 Jan');
});

test('the updated time gains the day after midnight', () => {
  expect(updatedTime(at(9, 23, 58), at(9, 23, 59))).toBe('23:58');
  expect(updatedTime(at(9, 23, 58), at(10, 0, 1))).toBe('9 Jan, 23:58');
});

test.each([
  [at(9, 15, 0), 'less than a minute ago'],
  [at(9, 15, 11), '11 minutes ago'],
  [at(9, 14, 0), 'on 9 Jan at 15:00'],
])('the age of a table fetched at 15:00, case %#', (now, expected) => {
  expect(updatedAgo(at(9, 15, 0), now)).toBe(expected);
});
