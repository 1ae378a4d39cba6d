import type { WidgetPorts } from '@/src/core/application/ports/widget';
import { createWidgetPorts } from '@/src/core/infrastructure/widget/createWidgetPorts';

export function createDevWidgetPorts(): WidgetPorts {
  return createWidgetPorts();
}
