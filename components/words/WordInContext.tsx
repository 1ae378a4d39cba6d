import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { useLocale } from '@/providers/LanguageProvider';
import { localizeDigits } from '@/src/core/domain/format/Formatter';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import type { ContextToken, WordContext } from '@/src/core/domain/words/getWordContext';

function QuranText({ color, children }: { color: ColorToken; children: string }): ReactNode {
  return (
    <Text typeface="quran" size={28} color={color} maxScale={1.4}>
      {children}
    </Text>
  );
}

function Token({ token }: { token: ContextToken }): ReactNode {
  if (token.type === 'word') return <QuranText color="ink">{token.text}</QuranText>;
  if (token.type === 'omission') return <Icon name="more-horizontal" color="muted" />;
  // The Hafs font draws Arabic-Indic digits as the end-of-ayah marker.
  return <QuranText color="ornament">{localizeDigits(String(token.ayah), 'ar')}</QuranText>;
}

function listWords(tokens: ContextToken[]): string[] {
  return tokens.flatMap((token) => (token.type === 'word' ? token.text : []));
}

/** The hidden word keeps its width, so that no line reflows when it appears. */
export function WordInContext({
  context,
  isRevealed,
}: {
  context: WordContext;
  isRevealed: boolean;
}): ReactNode {
  const { t } = useLocale();
  const { precedingTokens, word, followingTokens } = context;
  const spokenWords = [
    ...listWords(precedingTokens),
    isRevealed ? word : t('words.missingWord'),
    ...listWords(followingTokens),
  ];
  return (
    <View accessible accessibilityLabel={convertToStandardUnicode(spokenWords.join(' '))} aria-live="polite">
      <View
        aria-hidden
        className="flex-row flex-wrap items-center justify-center gap-x-2"
        style={{ direction: 'rtl' }}
      >
        {precedingTokens.map((token, index) => (
          <Token key={index} token={token} />
        ))}
        <View
          className={`rounded-t-row border-b-2 border-accent px-2 ${isRevealed ? 'bg-ink-highlight' : 'bg-ornament-fill'}`}
        >
          <View style={{ opacity: isRevealed ? 1 : 0 }}>
            <QuranText color="ink">{word}</QuranText>
          </View>
        </View>
        {followingTokens.map((token, index) => (
          <Token key={index} token={token} />
        ))}
      </View>
    </View>
  );
}
