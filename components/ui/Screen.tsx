import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The frame of a screen: clear of the status bar and notches, and centred on wide displays. */
export function Screen({
  background = 'bg-background',
  children,
}: PropsWithChildren<{ background?: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 items-center ${background}`}
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <View className="w-full max-w-[720px] flex-1">{children}</View>
    </View>
  );
}
