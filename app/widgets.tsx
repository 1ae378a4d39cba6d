import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { WidgetGallery } from '@/components/widgets/WidgetGallery';
import { WidgetInstructions } from '@/components/widgets/WidgetInstructions';
import { useLocale } from '@/providers/LanguageProvider';

export default function WidgetsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader title={t('settings.links.widgets')} />
      <ScreenScrollView>
        <Text size={14} color="muted" className="px-1">
          {t('widgets.introduction')}
        </Text>
        <WidgetGallery />
        <WidgetInstructions />
      </ScreenScrollView>
    </Screen>
  );
}
