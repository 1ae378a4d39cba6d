import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '@/src/core/application/Store';

/** Re-renders only when the selection changes. `select` must return a primitive or a part of the state. */
export function useStore<State, Selection>(
  store: ReadonlyStore<State>,
  select: (state: State) => Selection,
): Selection {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
