import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';

const KINDS = ['mistake', 'similar', 'skipped', 'extra'] as const;

function MarkSample({ kind }: { kind: (typeof KINDS)[number] }): ReactNode {
  return (
    <View className="h-11 w-14 items-center justify-center gap-1.5 rounded-row bg-paper">
      <View className={`h-2 w-7 rounded-full bg-ink ${kind === 'skipped' ? 'opacity-25' : ''}`} />
      {kind === 'mistake' && <View className="h-[3px] w-7 rounded-full bg-warning" />}
      {kind === 'similar' && (
        <View className="w-7 flex-row justify-between">
          {[0, 1, 2, 3].map((index) => (
            <View key={index} className="h-[3px] w-[3px] rounded-full bg-warning" />
          ))}
        </View>
      )}
      {kind === 'extra' && <View className="absolute right-1 h-1.5 w-1.5 rounded-full bg-warning" />}
    </View>
  );
}

export function MarkLegend(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="gap-2">
      <SectionTitle>{t('recite.legend.title')}</SectionTitle>
      {KINDS.map((kind) => (
        <View key={kind} className="flex-row items-center gap-3">
          <MarkSample kind={kind} />
          <Text size={14} className="flex-1">
            {t(`recite.legend.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
