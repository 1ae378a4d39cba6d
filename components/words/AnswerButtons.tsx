import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/theme';
import { useLocale } from '@/providers/LanguageProvider';
import { ANSWERS, calculateIntervalDays, type Answer, type WordCard } from '@/src/core/domain/words/wordCard';

/** The buttons replace Show word in the same position, so its double tap must not count as an answer. */
const ENABLE_DELAY_MS = 250;

const TONES: Record<Answer, { background: string; color: ColorToken }> = {
  again: { background: 'bg-warning-tint', color: 'warning' },
  hard: { background: 'bg-track', color: 'foreground' },
  good: { background: 'bg-accent', color: 'onAccent' },
};

export function AnswerButtons({
  card,
  onAnswer,
}: {
  card: WordCard;
  onAnswer(answer: Answer): void;
}): ReactNode {
  const { t } = useLocale();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="flex-row gap-2">
      {ANSWERS.map((answer) => {
        const { background, color } = TONES[answer];
        const label = t(`words.answers.${answer}`);
        const interval = t('words.dayCount', { count: calculateIntervalDays(card, answer) });
        return (
          <Touchable
            key={answer}
            accessibilityLabel={`${label}, ${interval}`}
            disabled={!isEnabled}
            onPress={() => onAnswer(answer)}
            className={`flex-1 justify-center rounded-control px-1 py-2 ${background}`}
          >
            <Text weight="semibold" color={color} align="center" maxScale={1.5}>
              {label}
            </Text>
            <Text size={13} color={color} align="center" maxScale={1.5}>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
