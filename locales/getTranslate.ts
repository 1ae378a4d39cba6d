// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong Arabic plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance, type TFunction } from 'i18next';

import { localizeDigits } from '@/src/core/domain/format/Formatter';
import type { Language } from '@/src/core/domain/preferences/preferences';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

/** Returns the translation function of `language`. Its Arabic output has Arabic-Indic digits. */
export function getTranslate(language: Language): Translate {
  const instance = createInstance().use({
    type: 'postProcessor',
    name: 'localizeDigits',
    process: (text: string) => localizeDigits(text, language),
  });
  void instance.init({
    lng: language,
    resources: { [language]: { translation: language === 'ar' ? ar : en } },
    initAsync: false,
    postProcess: 'localizeDigits',
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
