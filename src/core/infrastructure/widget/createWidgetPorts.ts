import type { WidgetPorts } from '../../application/ports/widget';

export function createWidgetPorts(): WidgetPorts {
  return {};
}
