import type { ReactNode } from 'react';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { openDhikr } from '@/hooks/adhkar/hisnLinks';
import { useSectionTitle } from '@/hooks/adhkar/useHisn';
import { useTheme } from '@/providers/ThemeProvider';
import type { Dhikr } from '@/src/core/domain/adhkar/hisn';
import { createExcerpt } from '@/src/core/domain/adhkar/searchHisn';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';

const EXCERPT_SIZE = 18;

export function DhikrResultRow({ dhikr, query }: { dhikr: Dhikr; query: string }): ReactNode {
  const { colors } = useTheme();
  const title = useSectionTitle(dhikr.section);
  const { words, isStartCut, isEndCut } = createExcerpt(dhikr, query);
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${convertToStandardUnicode(words.map((word) => word.text).join(''))}`}
      onPress={() => openDhikr(dhikr)}
      className="mb-2 gap-1 px-4 py-3"
    >
      <Text size={13} weight="semibold" color="accent">
        {title}
      </Text>
      <Text typeface="dhikr" size={EXCERPT_SIZE}>
        {isStartCut && '… '}
        {words.map(({ text, typeface, isMatch }, index) => (
          <Text
            key={index}
            typeface={typeface}
            size={EXCERPT_SIZE}
            color={isMatch ? 'accent' : 'foreground'}
            style={isMatch && { backgroundColor: colors.accentTint }}
          >
            {text}
          </Text>
        ))}
        {isEndCut && '…'}
      </Text>
    </TouchableCard>
  );
}
