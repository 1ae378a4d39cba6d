import { Formatter } from '@/src/core/domain/format/Formatter';

const english = new Formatter('en', false);
const arabic = new Formatter('ar', true);

it('groups thousands in each language', () => {
  expect([english.formatNumber(4794), arabic.formatNumber(4794)]).toEqual(['4,794', '٤٬٧٩٤']);
});

it.each([
  ['00:05', '12:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['18:08', '6:08\u00A0PM'],
])('shows %s on a 12-hour phone as %s', (time, expected) => {
  expect(english.formatTimeOfDay(time)).toBe(expected);
});

it('shows a time in the requested zone with Arabic-Indic digits', () => {
  expect(arabic.formatTime(Date.parse('2027-01-11T02:40:00Z'), 'Asia/Riyadh')).toBe('٠٥:٤٠');
});

it('shows Gregorian dates in Arabic', () => {
  expect(arabic.formatDate('2027-01-10', 'long')).toBe('١٠ يناير ٢٠٢٧');
});

it.each([
  [0, '0 kB'],
  [106_205, '106 kB'],
  [1_540_000, '1.5 MB'],
  [2_000_000_000, '2 GB'],
])('shows %d bytes as %s', (byteCount, expected) => {
  expect(english.formatBytes(byteCount)).toBe(expected);
});

it('adds hours to a duration only when it has them', () => {
  expect([english.formatDuration(65_000), english.formatDuration(4_328_000)]).toEqual(['1:05', '1:12:08']);
});
