import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useAyah } from '@/hooks/mushaf/useAyah';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import { addDays, type CivilDate } from '@/src/core/domain/time/civilDate';
import type { WordCard } from '@/src/core/domain/words/wordCard';

interface CardRowProps {
  card: WordCard;
  today: CivilDate;
  onDelete(card: WordCard): void;
}

export function CardRow({ card, today, onDelete }: CardRowProps): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  // A space gives the text its line height while the ayah loads.
  const word = useAyah(card).data?.words[card.wordIndex] ?? ' ';
  const spokenWord = convertToStandardUnicode(word);
  const ayah = formatter.formatAyah(card);
  const isDue = card.dueDate <= today;

  function describeDueDate(): string {
    if (isDue) return t('words.dueToday');
    if (card.dueDate === addDays(today, 1)) return t('words.dueTomorrow');
    return t('words.dueOn', { date: formatter.formatDate(card.dueDate) });
  }

  return (
    <View
      className="mb-2 flex-row items-center rounded-row bg-surface pe-2"
      style={{ boxShadow: SHADOWS.card }}
    >
      <Touchable
        accessibilityLabel={`${spokenWord}, ${ayah}, ${describeDueDate()}`}
        onPress={() => openAyah(card, [card.wordIndex])}
        className={`flex-1 gap-x-3 py-3 pe-2 ps-4 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
      >
        <View className={isLargeText ? '' : 'flex-1'}>
          <Text weight="semibold">{ayah}</Text>
          <Text size={13} color={isDue ? 'accent' : 'muted'}>
            {describeDueDate()}
          </Text>
        </View>
        <Text typeface="quran" size={24} maxScale={1.6}>
          {word}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-2"
        variant="plain"
        color="muted"
        accessibilityLabel={t('words.deleteCard', { word: spokenWord, ayah })}
        onPress={() => onDelete(card)}
      />
    </View>
  );
}
