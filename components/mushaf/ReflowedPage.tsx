import type { ReactNode } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { usePageContent } from '@/hooks/mushaf/usePageContent';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { localizeDigits } from '@/src/core/domain/format/Formatter';
import { calculateNaturalPageHeight } from '@/src/core/domain/mushaf/layoutPage';
import type { PageAyah, PageContent, PageWord } from '@/src/core/domain/mushaf/types';
import { getAyahKey, isSameAyah } from '@/src/core/domain/quran/references';
import { splitWords } from '@/src/core/domain/quran/splitWords';

import type { MushafPageProps } from './MushafPage';
import { BasmalahLine } from './page/BasmalahLine';
import { createAyahAccessibilityProps } from './page/createAyahAccessibilityProps';
import { PageSkeleton } from './page/PageSkeleton';
import { SurahBand } from './page/SurahBand';

const SIDE_PADDING = 12;
const BAND_HEIGHT = 44;
const BASMALAH_HEIGHT = 68;
const BASMALAH_FONT_SIZE = 30;

type ReflowedPageProps = Omit<MushafPageProps, 'height'>;

function ReflowedAyah({
  ayah,
  pageWords,
  getWordState,
  onPress,
  onSelectAyah,
}: ReflowedPageProps & { ayah: PageAyah; pageWords: PageWord[] }): ReactNode {
  const locale = useLocale();
  const { colors } = useTheme();
  const words = splitWords(ayah.textUthmani);
  const highlightStyle = { backgroundColor: colors.inkHighlight };
  return (
    <Pressable
      {...createAyahAccessibilityProps(locale, ayah, words, onSelectAyah)}
      onPress={() => onPress?.(null)}
      onLongPress={() => onSelectAyah?.({ surah: ayah.surah, ayah: ayah.ayah })}
      className="py-1"
    >
      <Text typeface="quran" size={24} color="ink">
        {words.map((word, wordIndex) => (
          <NativeText
            key={wordIndex}
            style={getWordState?.(pageWords[wordIndex])?.isHighlighted && highlightStyle}
          >
            {wordIndex < words.length - 1 ? `${word} ` : `${word}\u00A0`}
          </NativeText>
        ))}
        {/* The Hafs font draws Arabic-Indic digits as the end-of-ayah marker. */}
        <NativeText style={{ color: colors.ornament }}>{localizeDigits(String(ayah.ayah), 'ar')}</NativeText>
      </Text>
    </Pressable>
  );
}

function drawLines({ lines, ayahs }: PageContent, props: ReflowedPageProps): ReactNode {
  const width = props.width - 2 * SIDE_PADDING;
  const pageWords = lines.flatMap((line) => (line.type === 'text' ? line.words : []));
  return lines.map((line, index) => {
    if (line.type === 'header') {
      return (
        <View key={index} aria-hidden className="py-2">
          <SurahBand surah={line.surah} width={width} height={BAND_HEIGHT} />
        </View>
      );
    }
    if (line.type === 'basmalah') {
      return (
        <View key={index} aria-hidden style={{ height: BASMALAH_HEIGHT }}>
          <BasmalahLine
            bounds={{ left: 0, top: 0, width, height: BASMALAH_HEIGHT }}
            fontSize={BASMALAH_FONT_SIZE}
          />
        </View>
      );
    }
    return ayahs
      .filter((ayah) => line.words.some((word) => word.wordIndex === 0 && isSameAyah(word, ayah)))
      .map((ayah) => (
        <ReflowedAyah
          key={getAyahKey(ayah)}
          {...props}
          ayah={ayah}
          pageWords={pageWords.filter((word) => isSameAyah(word, ayah))}
        />
      ));
  });
}

/** The ayahs of one page as Hafs text, which follows the text size. The printed lines cannot scale. */
export function ReflowedPage(props: ReflowedPageProps): ReactNode {
  const query = usePageContent(props.page);
  return (
    <View style={{ width: props.width, paddingHorizontal: SIDE_PADDING, direction: 'ltr' }}>
      <QueryView
        query={query}
        placeholder={<PageSkeleton height={calculateNaturalPageHeight(props.width)} />}
      >
        {(content) => drawLines(content, props)}
      </QueryView>
    </View>
  );
}
