import type { Ribbon } from '@/src/core/domain/library/ribbon';
import { ayahKeySchema } from '@/src/core/domain/quran/references';
import { DAY_MS } from '@/src/core/domain/time/civilDate';

import { registerDevAction } from '../controls/registry';

const BOOKMARK_KEYS = ['2:255', '94:5', '13:28', '18:10', '2:186', '39:53'];

const REFLECTION_BODIES = {
  '13:28': 'Read this after a long day. Rest comes from remembering, not from finishing the list.',
  '94:5': 'اليسر يأتي مع العسر لا بعده، فلا أنتظر انتهاء الشدّة حتى أراه.',
  '2:186':
    'The answer comes with no "say" before it. Come back to this when a prayer feels unheard, and compare it with the other questions in this surah, which are all answered through the Prophet.',
};

const RIBBON_PAGES: Omit<Ribbon, 'updatedAt'>[] = [
  { kind: 'wird', page: 562 },
  { kind: 'memorisation', page: 582 },
  { kind: 'review', page: 293 },
];

registerDevAction('Add sample library', async ({ repositories, clock }) => {
  const getTimeBefore = (dayCount: number): number => clock.getTime() - dayCount * DAY_MS;
  for (const [index, key] of BOOKMARK_KEYS.entries()) {
    const createdAt = getTimeBefore(index * 3);
    await repositories.bookmarks.addBookmark({ ...ayahKeySchema.parse(key), id: `sample-${key}`, createdAt });
  }
  for (const [index, [key, body]] of Object.entries(REFLECTION_BODIES).entries()) {
    const dates = { createdAt: getTimeBefore(index * 5), updatedAt: getTimeBefore(index * 5) };
    await repositories.reflections.saveReflection({
      ...ayahKeySchema.parse(key),
      ...dates,
      id: `sample-${key}`,
      body,
    });
  }
  for (const [index, ribbon] of RIBBON_PAGES.entries()) {
    await repositories.ribbons.saveRibbon({ ...ribbon, updatedAt: getTimeBefore(index + 1) });
  }
});
