import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding of scrolling content. Inside a tab, the tab bar already clears the home indicator. */
export function useContentPadding(): {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
} {
  const { bottom } = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 + (isInsideTab ? 0 : bottom) };
}
