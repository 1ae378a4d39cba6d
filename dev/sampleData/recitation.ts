import { DAY_MS } from '@/src/core/domain/time/civilDate';

import { registerDevAction } from '../controls/registry';

const SAMPLE_SESSIONS = [
  { fromSurah: 67, fromAyah: 1, toSurah: 67, toAyah: 12, correct: 124, mistakes: 4, skipped: 2, extra: 1 },
  { fromSurah: 112, fromAyah: 1, toSurah: 114, toAyah: 6, correct: 58, mistakes: 0, skipped: 0, extra: 0 },
  { fromSurah: 18, fromAyah: 1, toSurah: 18, toAyah: 10, correct: 92, mistakes: 9, skipped: 7, extra: 0 },
];

registerDevAction('Add sample recitations', async ({ repositories, clock }) => {
  for (const [index, session] of SAMPLE_SESSIONS.entries()) {
    const startedAt = clock.getTime() - index * DAY_MS;
    await repositories.recitationSessions.saveSession({ ...session, id: `sample-${index}`, startedAt });
  }
});
