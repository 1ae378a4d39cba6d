import * as fc from 'fast-check';

import type { Backup } from '@/src/core/domain/backup/backupFormat';
import type { Library } from '@/src/core/domain/backup/library';
import { createPlan, recordReading } from '@/src/core/domain/khatma/planChanges';
import { RIBBON_KINDS } from '@/src/core/domain/library/ribbon';
import { METHODS } from '@/src/core/domain/prayer/prayerSettings';
import { AYAH_COUNT, PAGE_COUNT } from '@/src/core/domain/quran/constants';
import { getAyahReference } from '@/src/core/domain/quran/quranIndex';
import { getAyahKey } from '@/src/core/domain/quran/references';
import { addDays } from '@/src/core/domain/time/civilDate';
import { createWordCard, MAX_INTERVAL_DAYS } from '@/src/core/domain/words/wordCard';

import { LONDON, MAKKAH } from './prayerLocations';

const TODAY = '2027-01-10';
const CREATED_AT = Date.parse('2026-03-01T08:30:00Z');

/** Has one record in every table. */
export const FULL_LIBRARY: Library = {
  bookmarks: [{ id: 'bookmark-1', surah: 2, ayah: 255, createdAt: CREATED_AT }],
  reflections: [
    {
      id: 'reflection-1',
      surah: 94,
      ayah: 5,
      body: 'Ease follows\r\nمع العسر "يسر" 🤲',
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT + 1,
    },
  ],
  ribbons: [{ kind: 'wird', page: 77, updatedAt: CREATED_AT }],
  khatmaPlans: [createPlan('plan-1', { startPage: 1, startDate: TODAY, endDate: '2027-02-08' }, TODAY)],
  wordCards: [createWordCard('card-1', { surah: 67, ayah: 3, wordIndex: 12 }, TODAY)],
  recitationSessions: [
    {
      id: 'session-1',
      fromSurah: 1,
      fromAyah: 1,
      toSurah: 1,
      toAyah: 7,
      startedAt: CREATED_AT,
      correct: 27,
      mistakes: 1,
      skipped: 1,
      extra: 0,
    },
  ],
  dhikrProgress: [{ dhikrId: 'morning.3', count: 1, target: 3, favourite: true, day: TODAY }],
  misbaha: { styleId: 5, count: 40, target: 33 },
  readingPosition: { page: 300, updatedAt: CREATED_AT },
  prayerSettings: MAKKAH,
};

export const FULL_BACKUP: Backup = {
  createdAt: CREATED_AT,
  preferences: {
    language: 'ar',
    theme: 'dark',
    textScale: 1.5,
    readMode: 'scroll',
    pageStyle: 'text',
    morningReminder: '06:30',
    eveningReminder: null,
    librarySort: 'mushaf',
    searchSpelling: 'uthmani',
    isBeadSoundMuted: true,
  },
  library: FULL_LIBRARY,
};

const id = fc.uuid();
const instant = fc.integer({ min: 0, max: Date.UTC(9999, 0) });
const count = fc.nat();
const page = fc.integer({ min: 1, max: PAGE_COUNT });
const date = fc.integer({ min: -5000, max: 5000 }).map((dayCount) => addDays(TODAY, dayCount));
const ayah = fc.integer({ min: 1, max: AYAH_COUNT }).map(getAyahReference);
const body = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 200 }),
  fc.constantFrom(
    'null',
    '007',
    '{"a":1}',
    "'); DROP TABLE bookmark; --",
    '\\u0041\\',
    '\uFEFF a\r\n\tb\u2028',
    '🤲'.repeat(5000),
  ),
);

function addAyah<Fields extends object>(fields: fc.Arbitrary<Fields>) {
  return fc.tuple(ayah, fields).map(([reference, record]) => ({ ...reference, ...record }));
}

/** Ids get their index as a suffix, because generated UUIDs can repeat. */
function createList<Item extends { id: string }>(
  item: fc.Arbitrary<Item>,
  selector = (record: Item) => record.id,
) {
  return fc
    .uniqueArray(item, { selector })
    .map((items) => items.map((record, index) => ({ ...record, id: `${record.id}-${index}` })));
}

const khatmaPlan = fc
  .tuple(id, page, date, fc.nat(400), fc.option(page))
  .map(([planId, startPage, startDate, dayCount, lastReadPage]) => {
    const plan = createPlan(
      planId,
      { startPage, startDate, endDate: addDays(startDate, dayCount) },
      startDate,
    );
    return lastReadPage === null ? plan : recordReading(plan, Math.max(lastReadPage, startPage), startDate);
  });

/** Every ayah has a first word, and 2:282, the longest, has 128 words. */
const wordReference = fc.oneof(
  ayah.map((reference) => ({ ...reference, wordIndex: 0 })),
  fc.nat(127).map((wordIndex) => ({ surah: 2, ayah: 282, wordIndex })),
);

const wordCardFields = fc.record({
  id,
  ease: fc.integer({ min: 130, max: 250 }).map((percent) => percent / 100),
  intervalDays: fc.integer({ min: 1, max: MAX_INTERVAL_DAYS }),
  dueDate: date,
  lapses: count,
});

const wordCard = fc
  .tuple(wordReference, wordCardFields)
  .map(([reference, fields]) => ({ ...reference, ...fields }));

const recitationSession = fc
  .tuple(
    ayah,
    ayah,
    fc.record({ id, startedAt: instant, correct: count, mistakes: count, skipped: count, extra: count }),
  )
  .map(([from, to, fields]) => ({
    ...fields,
    fromSurah: from.surah,
    fromAyah: from.ayah,
    toSurah: to.surah,
    toAyah: to.ayah,
  }));

const dhikrProgress = fc.record({
  dhikrId: fc.integer({ min: 1, max: 132 }).map((chapter) => `${chapter}.10`),
  count,
  target: fc.integer({ min: 1, max: 100 }),
  favourite: fc.boolean(),
  day: date,
});

const prayerSettings = fc
  .record({ lat: fc.double({ min: 0.001, max: 90, noNaN: true }), method: fc.constantFrom(...METHODS) })
  .map((fields) => ({ ...LONDON, ...fields }));

export const LIBRARY_ARBITRARY: fc.Arbitrary<Library> = fc.record({
  bookmarks: createList(addAyah(fc.record({ id, createdAt: instant })), getAyahKey),
  reflections: createList(addAyah(fc.record({ id, body, createdAt: instant, updatedAt: instant }))),
  ribbons: fc.uniqueArray(fc.record({ kind: fc.constantFrom(...RIBBON_KINDS), page, updatedAt: instant }), {
    selector: (ribbon) => ribbon.kind,
  }),
  khatmaPlans: createList(khatmaPlan),
  wordCards: createList(wordCard, (card) => `${getAyahKey(card)}:${card.wordIndex}`),
  recitationSessions: createList(recitationSession),
  dhikrProgress: fc.uniqueArray(dhikrProgress, { selector: (progress) => progress.dhikrId }),
  misbaha: fc.option(
    fc.record({ styleId: fc.integer({ min: 1, max: 8 }), count, target: fc.integer({ min: 1, max: 9999 }) }),
  ),
  readingPosition: fc.option(fc.record({ page, updatedAt: instant })),
  prayerSettings: fc.option(prayerSettings),
});
