import { getCivilDate } from '@/src/core/domain/time/timeZone';

import { registerDevAction } from '../controls/registry';

const FAVOURITE_IDS = ['morning.15', '28.8'];
const COMPLETED_EVENING_COUNT = 14;

registerDevAction('Sample adhkar progress', async ({ clock, repositories: { hisn, dhikrProgress } }) => {
  const today = getCivilDate(clock.getTime(), clock.getTimeZone());
  const morningAdhkar = await hisn.listSectionAdhkar('morning');
  const eveningAdhkar = await hisn.listSectionAdhkar('evening');
  for (const dhikr of [...morningAdhkar, ...eveningAdhkar.slice(0, COMPLETED_EVENING_COUNT)]) {
    for (let count = 0; count < dhikr.target; count += 1) await dhikrProgress.incrementCount(dhikr, today);
  }
  for (const dhikr of await hisn.listAdhkar(FAVOURITE_IDS)) {
    await dhikrProgress.setFavourite(dhikr, true, today);
  }
});
