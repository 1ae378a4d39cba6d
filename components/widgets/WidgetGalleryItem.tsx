import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import type { SnapshotFactory } from '@/hooks/widgets/useSnapshotFactories';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useNow } from '@/providers/useClock';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';
import { selectContent, type WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';

import { WidgetPreview } from './WidgetPreview';

interface WidgetGalleryItemProps {
  kind: WidgetKind;
  createSnapshot: SnapshotFactory | null;
}

export function WidgetGalleryItem({ kind, createSnapshot }: WidgetGalleryItemProps): ReactNode {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const { requestPin } = useServices().homeScreenWidgets;
  const now = useNow(MINUTE_MS);
  const isLargeText = useLargeText();
  const snapshot = useMemo(() => createSnapshot?.(), [createSnapshot]);
  const name = t(`widgets.${kind}.name`);

  async function addWidget(): Promise<void> {
    const isRequested = await requestPin?.(kind).catch(() => false);
    if (!isRequested) showToast({ message: t('widgets.addFailed') });
  }

  return (
    <View className="grow gap-2">
      {snapshot ? (
        <WidgetPreview kind={kind} content={selectContent(snapshot.entries, now)} />
      ) : (
        <Skeleton rowCount={1} rowHeight={148} />
      )}
      <View className={`grow gap-2 px-1 ${kind === 'prayer' && !isLargeText ? 'flex-row items-center' : ''}`}>
        <View className="shrink grow">
          <Text role="heading" weight="semibold">
            {name}
          </Text>
          <Text size={13} color="muted">
            {t(`widgets.${kind}.description`)}
          </Text>
        </View>
        {requestPin && (
          <Button
            label={t('widgets.add')}
            accessibilityLabel={t('widgets.addLabel', { name })}
            icon="plus"
            variant="tinted"
            isCompact
            onPress={addWidget}
          />
        )}
      </View>
    </View>
  );
}
