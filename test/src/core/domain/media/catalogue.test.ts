import { catalogueSchema, recordingSchema } from '@/src/core/domain/media/catalogue';
import { filterReciters } from '@/src/core/domain/media/search';
import { createFakeFile, FIRST_RECITER, SECOND_RECITER } from '@/test/fakes/media';

function isValidReciter(changes: object) {
  const reciters = [{ ...FIRST_RECITER, ...changes }];
  return catalogueSchema.safeParse({ formatVersion: 1, model: null, reciters }).success;
}

/** `ranges` is written as "start-end start-end ...". */
function isValidRecording(ranges: string, surah = 108) {
  const ayahRangesMs = ranges.split(' ').map((range) => range.split('-').map(Number));
  return recordingSchema.safeParse({ ...createFakeFile('108.mp3', 1), surah, durationMs: 900, ayahRangesMs })
    .success;
}

it('accepts a well-formed reciter', () => {
  expect(isValidReciter({})).toBe(true);
});

it.each(['../library', 'a/b', 'a\\b', '..', 'a.b', '%2e%2e', 'a\n', ''])(
  'rejects the reciter id %j',
  (id) => {
    expect(isValidReciter({ id })).toBe(false);
  },
);

it.each([
  '../other.json',
  'a/../../b.json',
  '/root.json',
  '//other.test/a.json',
  'https://other.test/a.json',
])('rejects the URL %s, which leaves the directory of the catalogue', (url) => {
  expect(isValidReciter({ manifest: { ...FIRST_RECITER.manifest, url } })).toBe(false);
});

it('accepts timings that start after a basmalah and overlap', () => {
  expect(isValidRecording('200-480 400-700 620-900')).toBe(true);
});

it.each([
  ['a missing ayah', '0-300 300-900'],
  ['an empty range', '0-300 400-400 600-900'],
  ['ranges out of order', '300-600 0-300 600-900'],
  ['a range past the end of the file', '0-300 300-600 600-901'],
])('rejects timings with %s', (_, ranges) => {
  expect(isValidRecording(ranges)).toBe(false);
});

it('rejects surah 115', () => {
  expect(isValidRecording('0-300 300-600 600-900', 115)).toBe(false);
});

it.each(['SECOND', 'الثانى', ' الثَّانِي '])('finds a reciter by %j', (query) => {
  expect(filterReciters([FIRST_RECITER, SECOND_RECITER], query)).toEqual([SECOND_RECITER]);
});
