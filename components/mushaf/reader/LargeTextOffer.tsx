import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLargeText } from '@/hooks/useLargeText';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

export function LargeTextOffer(): ReactNode {
  const { t } = useLocale();
  const updatePreferences = useUpdatePreferences();
  const isLargeText = useLargeText();
  const pageStyle = usePreference('pageStyle');
  if (!isLargeText || pageStyle === 'text') return null;
  return (
    <Button
      label={t('mushaf.showText')}
      variant="tinted"
      isCompact
      onPress={() => updatePreferences({ pageStyle: 'text' })}
      className="mx-2 mt-2"
    />
  );
}
