import type { IconName } from '@/components/ui/Icon';
import type { Language, Preferences } from '@/src/core/domain/preferences/preferences';

/** Each label is in its own language, so that a user who cannot read the current one still finds theirs. */
export const LANGUAGE_OPTIONS: readonly { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

export const THEME_OPTIONS: readonly { value: Preferences['theme']; icon: IconName }[] = [
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
  { value: 'system', icon: 'smartphone' },
];
