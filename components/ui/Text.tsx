import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { DHIKR_FONT, HAFS_FONT, INTERFACE_FONTS, type FontWeight } from '@/constants/fonts';
import type { ColorToken } from '@/constants/theme';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { MAX_TEXT_SCALE } from '@/src/core/domain/preferences/preferences';

type Typeface = 'en' | 'ar' | 'quran' | 'dhikr';

export interface TextProps extends NativeTextProps {
  /** The interface uses 11, 13, 14, 16, 18, 24 and 32. */
  size?: number;
  weight?: FontWeight;
  color?: ColorToken;
  align?: 'start' | 'center' | 'end';
  /** Defaults to the interface language. An explicit typeface also sets the text's direction. */
  typeface?: Typeface;
  isTabular?: boolean;
  /** Caps the product of the app's and the phone's text scale. */
  maxScale?: number;
}

// A phone clips ink at the top of the first line and the bottom of the last, so a line must hold its marks.
const LINE_HEIGHT_RATIOS: Record<Typeface, number> = { en: 1.32, ar: 1.7, quran: 1.95, dhikr: 2.2 };

// React Native resolves left and right against the text's layout direction.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

function getFontFamily(typeface: Typeface, weight: FontWeight): string {
  if (typeface === 'quran') return HAFS_FONT;
  if (typeface === 'dhikr') return DHIKR_FONT;
  return INTERFACE_FONTS[typeface][weight];
}

export function Text({
  size = 16,
  weight = 'regular',
  color = 'foreground',
  align = 'start',
  typeface,
  isTabular = false,
  maxScale = MAX_TEXT_SCALE,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const { language } = useLocale();
  const resolvedTypeface = typeface ?? language;
  const direction = resolvedTypeface === 'en' ? 'ltr' : 'rtl';
  const scale = Math.min(textScale, maxScale);
  const textStyle: TextStyle = {
    fontFamily: getFontFamily(resolvedTypeface, weight),
    fontSize: size * scale,
    lineHeight: Math.round(size * scale * LINE_HEIGHT_RATIOS[resolvedTypeface]),
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    color: colors[color],
    writingDirection: direction,
    ...(typeface && { direction }),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale / scale}
      className={`${ALIGNMENT_CLASSES[align]} ${className}`}
      style={[textStyle, style]}
      {...props}
    />
  );
}
