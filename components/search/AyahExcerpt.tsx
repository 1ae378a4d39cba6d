import { Fragment, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { createExcerpt } from '@/src/core/domain/search/createExcerpt';

interface AyahExcerptProps {
  words: string[];
  wordCount: number;
  matchedIndexes?: number[];
  size?: number;
  color?: ColorToken;
}

/** Shortens an ayah by whole words, because `numberOfLines` would cut a Quran word in two. */
export function AyahExcerpt({
  words,
  wordCount,
  matchedIndexes = [],
  size = 22,
  color,
}: AyahExcerptProps): ReactNode {
  const { segments, isStartOmitted, isEndOmitted } = createExcerpt(words, matchedIndexes, wordCount);

  function renderEllipsis(text: string): ReactNode {
    return (
      <Text typeface="dhikr" size={size} color="muted">
        {text}
      </Text>
    );
  }

  return (
    <Text typeface="quran" size={size} color={color}>
      {isStartOmitted && renderEllipsis('…\u00A0')}
      {segments.map(({ text, isMatch }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {isMatch ? (
            <Text
              testID="search-match"
              typeface="quran"
              size={size}
              color="accent"
              className="bg-accent-tint"
            >
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
      {isEndOmitted && renderEllipsis('\u00A0…')}
    </Text>
  );
}
