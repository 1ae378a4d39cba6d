import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { INTERFACE_FONTS } from '@/constants/fonts';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { MAX_TEXT_SCALE } from '@/src/core/domain/preferences/preferences';

/** Android opens no keyboard for a field that takes focus before its window does, as a field in a sheet would. */
const ANDROID_FOCUS_DELAY_MS = 250;

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Unlike `Text`, its alignment is physical on both platforms. */
export function TextInput({ ref, autoFocus = false, style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme, textScale } = useTheme();
  const { language, direction } = useLocale();
  const inputRef = useRef<NativeTextInput>(null);
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useImperativeHandle(ref, () => inputRef.current!, []);
  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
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
