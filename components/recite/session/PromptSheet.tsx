import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useLastValue } from '@/hooks/useLastValue';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';
import type { PromptAnswer, RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';

interface PromptSheetProps {
  tracker: RecitationTracker;
  onAnswer(answer: PromptAnswer): void;
}

export function PromptSheet({ tracker, onAnswer }: PromptSheetProps): ReactNode {
  const { t, formatter } = useLocale();
  const prompt = useStore(tracker.progress, (progress) => progress.prompt);
  const shownPrompt = useLastValue(prompt);
  if (!shownPrompt) return null;

  const { position, similarAyah } = shownPrompt;
  const ayah = formatter.formatAyah(tracker.passage.words[position]);
  return (
    <BottomSheet
      title={
        similarAyah
          ? t('recite.prompt.similarTitle', { ayah: formatter.formatAyah(similarAyah) })
          : t('recite.prompt.skippedTitle')
      }
      subtitle={t(similarAyah ? 'recite.prompt.similarMessage' : 'recite.prompt.skippedMessage', { ayah })}
      isOpen={prompt !== null}
      onClose={() => onAnswer('continue')}
    >
      <View className="gap-2 pt-1">
        <Button label={t('recite.prompt.retry')} icon="rotate-ccw" onPress={() => onAnswer('retry')} />
        <Button
          label={t('recite.prompt.show')}
          icon="eye"
          variant="tinted"
          onPress={() => onAnswer('show')}
        />
        <Button label={t('recite.prompt.continue')} variant="plain" onPress={() => onAnswer('continue')} />
      </View>
    </BottomSheet>
  );
}
