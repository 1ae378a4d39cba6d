import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AyahCard } from '@/components/search/AyahCard';
import { AyahExcerpt } from '@/components/search/AyahExcerpt';
import { Text } from '@/components/ui/Text';
import { useFormattedDate } from '@/hooks/library/useFormattedDate';
import { useLocale } from '@/providers/LanguageProvider';
import { detectLanguage } from '@/src/core/domain/library/detectLanguage';
import { getAyahKey } from '@/src/core/domain/quran/references';
import type { Ayah } from '@/src/core/domain/quran/types';
import type { Instant } from '@/src/core/domain/time/civilDate';

import { SwipeToDelete } from './SwipeToDelete';

const BOOKMARK_WORD_COUNT = 14;
const REFLECTION_WORD_COUNT = 7;
/** More than three lines hold. The rest of a long reflection would be laid out only to be hidden. */
const MAX_PREVIEW_LENGTH = 400;

interface LibraryCardProps {
  id: string;
  ayah: Ayah;
  savedAt: Instant;
  /** The text of a reflection. */
  body?: string;
  onPress(): void;
  onDelete(): Promise<unknown>;
}

export function LibraryCard({ id, ayah, savedAt, body, onPress, onDelete }: LibraryCardProps): ReactNode {
  const { t, language } = useLocale();
  const date = useFormattedDate(savedAt);
  const preview = body?.trim().slice(0, MAX_PREVIEW_LENGTH);
  return (
    <View className="pb-2">
      {/* The list recycles this view for other records, which must not inherit its swipe position. */}
      <SwipeToDelete key={id} testID={`swipe-${getAyahKey(ayah)}`} onDelete={onDelete}>
        {(isSwiped) => (
          <AyahCard
            ayah={ayah}
            date={date}
            spokenText={preview}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
            onPress={() => !isSwiped() && onPress()}
          >
            {preview ? (
              <>
                <AyahExcerpt words={ayah.words} wordCount={REFLECTION_WORD_COUNT} size={18} color="muted" />
                <Text typeface={detectLanguage(preview) ?? language} numberOfLines={3} className="mb-1">
                  {preview}
                </Text>
              </>
            ) : (
              <AyahExcerpt words={ayah.words} wordCount={BOOKMARK_WORD_COUNT} />
            )}
          </AyahCard>
        )}
      </SwipeToDelete>
    </View>
  );
}
