import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { BEAD_MATERIALS, type BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

import { BeadSwatch } from './BeadSwatch';

const MAX_TEXT_SCALE = 1.3;

export function CabinetLink({ material }: { material: BeadMaterial }): ReactNode {
  const { t, formatter } = useLocale();
  const name = t(`misbaha.styles.${material}.name`);
  return (
    <TouchableCard
      accessibilityLabel={formatter.joinDetails(t('misbaha.cabinet.open'), name)}
      onPress={() => router.navigate('/cabinet')}
      className="flex-row items-center gap-2 py-3 pe-3 ps-4"
    >
      <View className="flex-1">
        <Text size={14} weight="semibold" maxScale={MAX_TEXT_SCALE}>
          {name}
        </Text>
        <Text size={13} color="muted" maxScale={MAX_TEXT_SCALE}>
          {t('misbaha.cabinet.open')}
        </Text>
      </View>
      <View className="flex-row">
        {BEAD_MATERIALS.map((option) => (
          <View
            key={option}
            className={`-mx-px rounded-full border-2 p-px ${option === material ? 'border-accent' : 'border-transparent'}`}
          >
            <BeadSwatch material={option} size={18} />
          </View>
        ))}
      </View>
    </TouchableCard>
  );
}
