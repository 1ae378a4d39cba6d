import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

import { BeadSwatch } from './BeadSwatch';

const BEAD_SIZES = [36, 48, 64, 48, 36];

/** Stands in for the 3D strand when GL fails. */
export function FlatStrand({ material }: { material: BeadMaterial }): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      <View className="flex-row items-center">
        {BEAD_SIZES.map((size, index) => (
          <BeadSwatch key={index} material={material} size={size} />
        ))}
      </View>
      <Text size={14} color="muted" align="center" maxScale={1.4}>
        {t('misbaha.sceneFailed')}
      </Text>
    </View>
  );
}
