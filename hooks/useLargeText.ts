import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

const LARGE_TEXT_SCALE = 1.4;

/** Returns true when text is large enough, by the app's or the phone's setting, that rows should stack. */
export function useLargeText(): boolean {
  return useTheme().textScale * useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
