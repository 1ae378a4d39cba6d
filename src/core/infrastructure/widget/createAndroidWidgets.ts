import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';

import type { CorePorts } from '../../application/ports/core';
import type { HomeScreenWidgets } from '../../application/ports/widget';
import { writeRecord } from '../../application/storedRecords';
import { WIDGET_NAMES, type WidgetKind } from '../../domain/widget/widgetSnapshot';

export function getSnapshotKey(kind: WidgetKind): string {
  return `widget.${kind}`;
}

export function createAndroidWidgets({
  keyValueStore,
  clock,
}: Pick<CorePorts, 'keyValueStore' | 'clock'>): HomeScreenWidgets {
  return {
    async publishSnapshot(kind, snapshot) {
      await writeRecord(keyValueStore, getSnapshotKey(kind), snapshot);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAMES[kind],
        renderWidget: (size) => renderAndroidWidget(kind, snapshot, clock.getTime(), size),
      });
    },
    requestPin: (kind) => requestPinWidget({ widgetName: WIDGET_NAMES[kind] }),
  };
}
