import type { ReactNode } from 'react';

import { TextSizeControl } from '@/components/settings/TextSizeControl';
import { TextSizePreview } from '@/components/settings/TextSizePreview';
import { StackHeader } from '@/components/ui/headers';
import { SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section, SectionTitle } from '@/components/ui/Section';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

export default function TextSizeScreen(): ReactNode {
  const { t } = useLocale();
  const pageStyle = usePreference('pageStyle');
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen>
      <StackHeader title={t('settings.textSize.title')} />
      <ScreenScrollView>
        <SectionTitle>{t('settings.textSize.preview')}</SectionTitle>
        <TextSizePreview />
        <Section footer={t('settings.textSize.mushafNote')}>
          <SwitchRow
            label={t('settings.textSize.largeMushaf')}
            isOn={pageStyle === 'text'}
            onChange={(isOn) => updatePreferences({ pageStyle: isOn ? 'text' : 'print' })}
          />
        </Section>
      </ScreenScrollView>
      <TextSizeControl />
    </Screen>
  );
}
