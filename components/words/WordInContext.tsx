import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { useElementSize } from '@/hooks/useElementSize';
import { useLocale } from '@/providers/LanguageProvider';
import { localizeDigits } from '@/src/core/domain/format/Formatter';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import type { ContextToken, WordContext } from '@/src/core/domain/words/getWordContext';

function QuranText({ color, children }: { color: ColorToken; children: string }): ReactNode {
  return (
    <Text typeface="quran" size={28} color={color} maxScale={1.6}>
      {children}
    </Text>
  );
}

function Token({ token }: { token: ContextToken }): ReactNode {
  if (token.type === 'word') return <QuranText color="ink">{token.text}</QuranText>;
  // The Hafs font draws Arabic-Indic digits as the end-of-ayah marker.
  return <QuranText color="ornament">{localizeDigits(String(token.ayah), 'ar')}</QuranText>;
}

function listWords(tokens: ContextToken[]): string[] {
  return tokens.flatMap((token) => (token.type === 'word' ? token.text : []));
}

/** A long ayah scrolls to its word. The hidden word keeps its width, so that no line reflows when it appears. */
export function WordInContext({
  context,
  isRevealed,
}: {
  context: WordContext;
  isRevealed: boolean;
}): ReactNode {
  const { t } = useLocale();
  const scrollView = useRef<ScrollView>(null);
  const [viewport, handleViewportLayout] = useElementSize();
  const [wordCenterY, setWordCenterY] = useState(0);
  const { precedingTokens, word, followingTokens } = context;
  const spokenWords = [
    ...listWords(precedingTokens),
    isRevealed ? word : t('words.missingWord'),
    ...listWords(followingTokens),
  ];

  useEffect(() => {
    if (viewport)
      scrollView.current?.scrollTo({ y: Math.max(wordCenterY - viewport.height / 2, 0), animated: false });
  }, [viewport, wordCenterY]);

  return (
    <ScrollView
      ref={scrollView}
      onLayout={handleViewportLayout}
      contentContainerClassName="grow justify-center px-4 py-2"
    >
      <View
        accessible
        accessibilityLabel={convertToStandardUnicode(spokenWords.join(' '))}
        aria-live="polite"
      >
        <View
          aria-hidden
          className="flex-row flex-wrap items-center justify-center gap-x-2"
          style={{ direction: 'rtl' }}
        >
          {precedingTokens.map((token, index) => (
            <Token key={index} token={token} />
          ))}
          <View
            onLayout={({ nativeEvent: { layout } }) => setWordCenterY(layout.y + layout.height / 2)}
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
    </ScrollView>
  );
}
