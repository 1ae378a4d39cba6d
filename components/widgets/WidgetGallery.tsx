import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useSnapshotFactories } from '@/hooks/widgets/useSnapshotFactories';

import { WidgetGalleryItem } from './WidgetGalleryItem';

const SMALL_KINDS = ['reading', 'listening'] as const;

export function WidgetGallery(): ReactNode {
  const factories = useSnapshotFactories();
  const isLargeText = useLargeText();
  return (
    <View className="gap-4">
      <WidgetGalleryItem kind="prayer" createSnapshot={factories.prayer} />
      <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>
        {SMALL_KINDS.map((kind) => (
          <View key={kind} className={isLargeText ? '' : 'flex-1'}>
            <WidgetGalleryItem kind={kind} createSnapshot={factories[kind]} />
          </View>
        ))}
      </View>
    </View>
  );
}
