import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';
import type { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import { findRecentMark } from '@/src/core/domain/recitation/progress';

const MAX_NOTICE_SCALE = 1.15;

interface ProgressNoticeProps {
  tracker: RecitationTracker;
  /** Shown before the first word. */
  instruction?: string;
  /** Replaces every other notice. */
  message?: string;
}

/** One line under the page. Its height is fixed, so that the page never changes size. */
export function ProgressNotice({ tracker, instruction, message }: ProgressNoticeProps): ReactNode {
  const { t } = useLocale();
  const { passage } = tracker;
  const progress = useStore(tracker.progress, (state) => state);
  const isAtEnd = progress.revealedCount === passage.words.length;

  function renderMessage(text: string | undefined): ReactNode {
    return (
      <Text
        aria-live="polite"
        size={13}
        color="muted"
        align="center"
        maxScale={MAX_NOTICE_SCALE}
        numberOfLines={2}
        className="shrink"
      >
        {text}
      </Text>
    );
  }

  function renderNotice(): ReactNode {
    if (message) return renderMessage(message);
    if (progress.isSpeechUnclear && !isAtEnd) return renderMessage(t('recite.notice.unclear'));
    const mark = findRecentMark(progress);
    if (mark) {
      const label = t(`recite.kinds.${mark.kind}`);
      const word = passage.getWordText(mark.position);
      return (
        <View
          accessible
          accessibilityLabel={`${label}: ${convertToStandardUnicode(word)}`}
          className="flex-row items-center gap-2"
        >
          <Text size={13} weight="medium" color="warning" maxScale={MAX_NOTICE_SCALE}>
            {label}
          </Text>
          <Text typeface="quran" size={18} color="ink" maxScale={1}>
            {word}
          </Text>
        </View>
      );
    }
    if (isAtEnd) return renderMessage(t('recite.notice.end'));
    return progress.revealedCount === 0 && renderMessage(instruction);
  }

  return <View className="h-10 flex-row items-center justify-center px-4">{renderNotice()}</View>;
}
