import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { SURAH_NAME_FONT } from '@/constants/fonts';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

/** This code draws the word "surah"; adding a surah's number gives its name. */
const SURAH_WORD_CODE = 0xe000;

interface SurahNameProps {
  surah: number;
  size?: number;
  color?: ColorToken;
  hasSurahWord?: boolean;
}

/** The calligraphic name. It is decoration, so screen readers skip it. */
export function SurahName({
  surah,
  size = 30,
  color = 'foreground',
  hasSurahWord = false,
}: SurahNameProps): ReactNode {
  const { colors } = useTheme();
  const codes = hasSurahWord ? [SURAH_WORD_CODE + surah, SURAH_WORD_CODE] : [SURAH_WORD_CODE + surah];
  return (
    <View aria-hidden style={{ direction: 'ltr', flexDirection: 'row' }}>
      {codes.map((code) => (
        <Text
          key={code}
          allowFontScaling={false}
          style={{
            fontFamily: SURAH_NAME_FONT,
            fontSize: size,
            lineHeight: size * 1.5,
            paddingHorizontal: size * 0.1,
            color: colors[color],
            includeFontPadding: false,
          }}
        >
          {String.fromCharCode(code)}
        </Text>
      ))}
    </View>
  );
}
