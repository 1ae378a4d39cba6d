import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useLocale } from '@/providers/LanguageProvider';
import type { WordContext } from '@/src/core/domain/words/getWordContext';
import type { Answer, WordCard } from '@/src/core/domain/words/wordCard';

import { AnswerButtons } from './AnswerButtons';
import { WordInContext } from './WordInContext';

interface ReviewCardProps {
  card: WordCard;
  context: WordContext;
  onAnswer(answer: Answer): void;
}

/** Key it by card, so that each card starts hidden. */
export function ReviewCard({ card, context, onAnswer }: ReviewCardProps): ReactNode {
  const { t, formatter } = useLocale();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-card border border-ink-placeholder bg-paper">
        <View className="flex-row items-center gap-2 border-b border-ink-placeholder py-1 pe-3 ps-5">
          <Text size={14} weight="semibold" color="ornament" maxScale={1.4} className="flex-1">
            {formatter.formatAyah(card)}
          </Text>
          <IconButton
            icon="book-open"
            variant="plain"
            color="ornament"
            accessibilityLabel={t('words.openInMushaf')}
            onPress={() => openAyah(card, [card.wordIndex])}
          />
        </View>
        <WordInContext context={context} isRevealed={isRevealed} />
      </View>
      <Text size={14} color="muted" align="center" maxScale={1.3}>
        {t(isRevealed ? 'words.ratePrompt' : 'words.prompt')}
      </Text>
      <View className="min-h-[64px] justify-center">
        {isRevealed ? (
          <AnswerButtons card={card} onAnswer={onAnswer} />
        ) : (
          <Button label={t('words.showWord')} icon="eye" onPress={() => setIsRevealed(true)} />
        )}
      </View>
    </>
  );
}
