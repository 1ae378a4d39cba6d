import type { Translate } from '@/locales/getTranslate';

import type { AlarmTexts } from '../../domain/adhan/createAlarms';
import { getCityLabel, PRAYERS, type PrayerSettings } from '../../domain/prayer/prayerSettings';
import type { Language } from '../../domain/preferences/preferences';

export function createAlarmTexts(
  t: Translate,
  language: Language,
  settings: PrayerSettings | null,
): AlarmTexts {
  const city = settings ? getCityLabel(settings, language) : '';
  const prayerMessages = PRAYERS.map((prayer) => {
    const title = t(`prayer.names.${prayer}`);
    return [prayer, { title, body: t('adhan.notification.prayerBody', { prayer: title, city }) }];
  });
  return {
    prayers: Object.fromEntries(prayerMessages),
    reminders: {
      morning: { title: t('adhan.notification.morningTitle'), body: t('adhan.notification.morningBody') },
      evening: { title: t('adhan.notification.eveningTitle'), body: t('adhan.notification.eveningBody') },
    },
    renewal: { title: t('adhan.notification.renewalTitle'), body: t('adhan.notification.renewalBody') },
    test: { title: t('adhan.notification.testTitle'), body: t('adhan.notification.testBody') },
    segmentBody: t('adhan.notification.segmentBody'),
    reminderChannelName: t('adhan.channels.reminders'),
    getAlertChannelName(mode, voice, playsWhenSilent) {
      const name = t(`adhan.channels.${mode}`, { voice: voice.name[language] });
      return playsWhenSilent ? t('adhan.channels.alarmUsage', { name }) : name;
    },
  };
}
