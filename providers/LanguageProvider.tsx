import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { getTranslate, type Translate } from '@/locales/getTranslate';
import { Formatter } from '@/src/core/domain/format/Formatter';
import type { Language } from '@/src/core/domain/preferences/preferences';

import { createRequiredContext } from './createRequiredContext';
import { usePreference, useServices } from './ServicesProvider';
import { subscribeToForeground } from './subscribeToForeground';

interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: Translate;
  formatter: Formatter;
}

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LanguageProvider');

export { useLocale };

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const language = usePreference('language');
  const uses24HourClock = useSyncExternalStore(subscribeToForeground, () => clock.uses24HourClock());
  const locale = useMemo<Locale>(
    () => ({
      language,
      direction: language === 'ar' ? 'rtl' : 'ltr',
      t: getTranslate(language),
      formatter: new Formatter(language, uses24HourClock),
    }),
    [language, uses24HourClock],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
