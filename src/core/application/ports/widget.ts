export interface WidgetPorts {}
