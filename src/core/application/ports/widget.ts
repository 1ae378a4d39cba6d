import type { WidgetKind, WidgetSnapshot } from '../../domain/widget/widgetSnapshot';

export interface HomeScreenWidgets {
  publishSnapshot(kind: WidgetKind, snapshot: WidgetSnapshot): Promise<void>;
  /** Asks the launcher to add the widget, and resolves to false if it cannot. iOS has no such request. */
  requestPin?(kind: WidgetKind): Promise<boolean>;
}

export interface WidgetPorts {
  homeScreenWidgets: HomeScreenWidgets;
}
