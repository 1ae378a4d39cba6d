import { Store } from '@/src/core/application/Store';
import type { Services } from '@/src/core/infrastructure/createServices';

declare global {
  /** Initial control values, set by the Chromium tests before the app loads. */
  var initialDevControls: Record<string, string> | undefined;
}

export interface DevControl {
  store: Store<string>;
  /** Empty for a free-text control. */
  options: readonly string[];
}

export const DEV_CONTROLS = new Map<string, DevControl>();
export const DEV_ACTIONS = new Map<string, (services: Services) => unknown>();

/** Adds a choice to the dev panel. Its first option is the default; with no options it takes free text. */
export function createDevControl<const Option extends string = string>(
  name: string,
  options: readonly Option[] = [],
): Store<Option> {
  const store = new Store<string>(globalThis.initialDevControls?.[name] ?? options[0] ?? '');
  DEV_CONTROLS.set(name, { store, options });
  return store as unknown as Store<Option>;
}

/** Adds a button to the dev panel. Every query refreshes after `run`. */
export function registerDevAction(name: string, run: (services: Services) => unknown): void {
  DEV_ACTIONS.set(name, run);
}
