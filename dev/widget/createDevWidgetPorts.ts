import type { WidgetPorts } from '@/src/core/application/ports/widget';
import { createWidgetPorts } from '@/src/core/infrastructure/widget/createWidgetPorts';

import { IS_BROWSER } from '../isBrowser';

/** A browser has no home screen. The Widgets screen previews the same content. */
export function createDevWidgetPorts(): WidgetPorts {
  if (!IS_BROWSER) return createWidgetPorts();
  return { homeScreenWidgets: { publishSnapshot: async () => undefined, requestPin: async () => false } };
}
