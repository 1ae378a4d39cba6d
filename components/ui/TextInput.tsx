import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { INTERFACE_FONTS } from '@/constants/fonts';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { MAX_TEXT_SCALE } from '@/src/core/domain/preferences/preferences';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Unlike `Text`, its alignment is physical on both platforms. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme, textScale } = useTheme();
  const { language, direction } = useLocale();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      style={[
        {
          fontFamily: INTERFACE_FONTS[language].regular,
          fontSize: 16 * textScale,
          color: colors.foreground,
          textAlign: direction === 'rtl' ? 'right' : 'left',
          minHeight: 48,
          minWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
