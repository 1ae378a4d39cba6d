import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import type { Passage } from '@/src/core/domain/recitation/Passage';
import type { Stumble } from '@/src/core/domain/recitation/summary';

const PRECEDING_WORD_COUNT = 3;
const FOLLOWING_WORD_COUNT = 2;
const MAX_STUMBLE_WORD_COUNT = 12;

function QuranWords({ words }: { words: string[] }): ReactNode {
  return words.map((word, index) => (
    <Text key={index} typeface="quran" size={22} color="ink" maxScale={1.4}>
      {word}
    </Text>
  ));
}

/** The stumble between its neighbouring words. An extra word is a plus sign where it was heard. */
export function StumbleContext({ passage, stumble }: { passage: Passage; stumble: Stumble }): ReactNode {
  const { position, wordCount } = stumble;
  const isShortened = wordCount > MAX_STUMBLE_WORD_COUNT;
  const end = position + Math.min(wordCount, MAX_STUMBLE_WORD_COUNT);
  const precedingWords = passage.listWordTexts(position - PRECEDING_WORD_COUNT, position);
  const words = passage.listWordTexts(position, end);
  const followingWords = isShortened ? [] : passage.listWordTexts(end, end + FOLLOWING_WORD_COUNT);
  return (
    <View
      accessible
      accessibilityLabel={convertToStandardUnicode(
        [...precedingWords, ...words, ...followingWords].join(' '),
      )}
      className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1 rounded-control bg-paper px-3 py-2"
      style={{ direction: 'rtl' }}
    >
      <QuranWords words={precedingWords} />
      {words.map((word, index) => (
        <View key={index} className="rounded-t-row border-b-2 border-warning bg-ornament-fill px-1.5">
          <QuranWords words={[word]} />
        </View>
      ))}
      {wordCount === 0 && <Icon name="plus-circle" size={18} color="warning" />}
      {isShortened && <Icon name="more-horizontal" color="muted" />}
      <QuranWords words={followingWords} />
    </View>
  );
}
