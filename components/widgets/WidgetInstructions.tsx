import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { NumberBadge } from '@/components/ui/NumberBadge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';

const STEP_NAMES = ['hold', Platform.OS === 'ios' ? 'openIos' : 'openAndroid', 'choose'] as const;

export function WidgetInstructions(): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('widgets.stepsTitle')} footer={t('widgets.freshness')}>
      {STEP_NAMES.map((name, index) => (
        <View key={name} accessible className="flex-row items-center gap-3 py-2">
          <NumberBadge value={index + 1} />
          <Text size={14} className="flex-1">
            {t(`widgets.steps.${name}`)}
          </Text>
        </View>
      ))}
    </Section>
  );
}
