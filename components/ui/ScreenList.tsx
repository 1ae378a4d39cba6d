import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { useContentPadding } from './useContentPadding';

/** The virtualised body of a screen, with the screen margin. */
export function ScreenList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a row inserted at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}
