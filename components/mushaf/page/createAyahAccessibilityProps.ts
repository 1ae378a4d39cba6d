import type { AccessibilityProps } from 'react-native';

import type { Translate } from '@/locales/getTranslate';
import type { Formatter } from '@/src/core/domain/format/Formatter';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import type { AyahReference } from '@/src/core/domain/quran/types';

/** Reads an ayah as its reference and `words`, and opens the ayah sheet on activation. */
export function createAyahAccessibilityProps(
  { t, formatter }: { t: Translate; formatter: Formatter },
  { surah, ayah }: AyahReference,
  words: string[],
  onSelectAyah?: (reference: AyahReference) => void,
): AccessibilityProps {
  return {
    accessible: true,
    accessibilityLanguage: 'ar',
    accessibilityLabel: `${formatter.formatAyah({ surah, ayah })}, ${convertToStandardUnicode(words.join(' '))}`,
    ...(onSelectAyah && {
      accessibilityActions: [{ name: 'activate', label: t('mushaf.ayahActions') }],
      // VoiceOver sends its double tap here, and TalkBack sends it as the action.
      onAccessibilityTap: () => onSelectAyah({ surah, ayah }),
      onAccessibilityAction: () => onSelectAyah({ surah, ayah }),
    }),
  };
}
