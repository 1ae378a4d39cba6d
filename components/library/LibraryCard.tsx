import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormattedDate } from '@/hooks/library/useFormattedDate';
import { useLocale } from '@/providers/LanguageProvider';
import { getAyahKey } from '@/src/core/domain/quran/references';
import type { Ayah } from '@/src/core/domain/quran/types';
import type { Instant } from '@/src/core/domain/time/civilDate';

import { SwipeToDelete } from './SwipeToDelete';

/** More than three lines can show, and far less than the platform would otherwise lay out. */
const MAX_PREVIEW_LENGTH = 400;

interface LibraryCardProps {
  id: string;
  ayah: Ayah;
  savedAt: Instant;
  /** The text of a reflection. */
  body?: string;
  onPress(): void;
  onDelete(): Promise<boolean>;
}

export function LibraryCard({ id, ayah, savedAt, body, onPress, onDelete }: LibraryCardProps): ReactNode {
  const { t, formatter } = useLocale();
  const title = formatter.formatAyah(ayah);
  const details = formatter.joinDetails(t('common.page', { page: ayah.page }), useFormattedDate(savedAt));
  const preview = body?.trim().slice(0, MAX_PREVIEW_LENGTH);
  return (
    <View className="pb-2">
      {/* The list recycles this view for other records, which must not inherit its swipe position. */}
      <SwipeToDelete key={id} testID={`swipe-${getAyahKey(ayah)}`} onDelete={onDelete}>
        <TouchableCard
          accessibilityLabel={`${title}, ${details}, ${preview ?? ayah.textPlain}`}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
          onPress={onPress}
          className="gap-1 px-4 pb-3 pt-4"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text size={14} weight="semibold" color="accent">
              {title}
            </Text>
            <Text size={13} color="muted">
              {details}
            </Text>
          </View>
          <Text
            typeface="quran"
            size={preview ? 18 : 22}
            color={preview ? 'muted' : 'foreground'}
            numberOfLines={preview ? 1 : 2}
          >
            {ayah.words.join(' ')}
          </Text>
          {preview ? (
            <Text numberOfLines={3} className="pb-1">
              {preview}
            </Text>
          ) : null}
        </TouchableCard>
      </SwipeToDelete>
    </View>
  );
}
