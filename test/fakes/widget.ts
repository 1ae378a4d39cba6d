import type { HomeScreenWidgets } from '@/src/core/application/ports/widget';
import type { WidgetKind, WidgetSnapshot } from '@/src/core/domain/widget/widgetSnapshot';

class FakeHomeScreenWidgets implements HomeScreenWidgets {
  /** Every published snapshot, oldest first. */
  readonly snapshots: Record<WidgetKind, WidgetSnapshot[]> = { prayer: [], reading: [], listening: [] };
  requestPin?: HomeScreenWidgets['requestPin'];

  async publishSnapshot(kind: WidgetKind, snapshot: WidgetSnapshot) {
    this.snapshots[kind].push(snapshot);
  }
}

export function createFakeWidgetPorts() {
  return { homeScreenWidgets: new FakeHomeScreenWidgets() };
}
