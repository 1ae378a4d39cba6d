import type { ReactNode } from 'react';

import { useUpdatePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { createMethodParameters } from '@/src/core/domain/prayer/calculatePrayerDay';
import { METHODS, type Method } from '@/src/core/domain/prayer/prayerSettings';

import { ChoiceRow } from './ChoiceRow';

export function MethodRow({ selectedMethod }: { selectedMethod: Method }): ReactNode {
  const { t, formatter } = useLocale();
  const updateSettings = useUpdatePrayerSettings();

  function describeMethod(method: Method): string {
    const { fajrAngle, ishaAngle, ishaInterval } = createMethodParameters(method);
    const fajr = formatter.formatNumber(fajrAngle, 1);
    if (ishaInterval === 0)
      return t('prayer.methodRules.angles', { fajr, isha: formatter.formatNumber(ishaAngle, 1) });
    const rule = t('prayer.methodRules.interval', { fajr, minutes: ishaInterval });
    return method === 'UmmAlQura' ? formatter.joinDetails(rule, t('prayer.methodRules.ramadan')) : rule;
  }

  return (
    <ChoiceRow
      icon="globe"
      title={t('prayer.settings.method')}
      hint={t('prayer.settings.methodHint')}
      options={METHODS.map((value) => ({
        value,
        label: t(`prayer.methods.${value}`),
        description: describeMethod(value),
      }))}
      value={selectedMethod}
      onChange={(method) => updateSettings({ method })}
    />
  );
}
