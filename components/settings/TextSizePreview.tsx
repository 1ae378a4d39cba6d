import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAyah } from '@/hooks/mushaf/useAyah';
import { useLocale } from '@/providers/LanguageProvider';

const SAMPLE_AYAH = { surah: 1, ayah: 2 };

export function TextSizePreview(): ReactNode {
  const { t, formatter } = useLocale();
  const ayah = useAyah(SAMPLE_AYAH);
  return (
    <Card className="gap-3 p-4">
      <Text weight="semibold">{formatter.formatAyah(SAMPLE_AYAH)}</Text>
      <QueryView query={ayah} placeholder={<Skeleton rowCount={1} />}>
        {({ textUthmani }) => (
          <View className="rounded-control bg-paper px-4 py-3">
            <Text typeface="quran" size={24} color="ink" align="center">
              {textUthmani}
            </Text>
          </View>
        )}
      </QueryView>
      <Text size={14} color="muted">
        {t('settings.textSize.sample')}
      </Text>
    </Card>
  );
}
