import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { getColorClassName } from '@/constants/theme';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';

/** Applies the palette and the layout direction. Each native window needs its own. */
export function AppearanceScope({
  className = '',
  children,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, color]) => [`--color-${getColorClassName(token)}`, color]),
        ),
      ),
    [colors],
  );
  return (
    <View style={[variables, { flex: 1, direction }]}>
      <View className={`flex-1 ${className}`}>{children}</View>
    </View>
  );
}
