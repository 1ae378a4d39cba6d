import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from './useContentPadding';

/** The scrolling body of a screen, with the screen margin and 12-point gaps. It keeps a focused field visible. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ ...useContentPadding(), flexGrow: 1, gap: 12 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
