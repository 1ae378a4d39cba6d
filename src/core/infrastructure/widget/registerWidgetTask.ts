import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { getTranslate } from '@/locales/getTranslate';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';

import { getSnapshotKey } from './createAndroidWidgets';
import { readRecord } from '../../application/storedRecords';
import { createAppearance } from '../../application/widget/createAppearance';
import { createEmptyContent } from '../../application/widget/createEmptyContent';
import {
  WIDGET_KINDS,
  WIDGET_NAMES,
  widgetSnapshotSchema,
  type WidgetKind,
  type WidgetSnapshot,
} from '../../domain/widget/widgetSnapshot';
import type { Services } from '../createServices';

/** A widget can be added before the app has ever been opened, when there is no snapshot. */
async function loadSnapshot(
  kind: WidgetKind,
  { keyValueStore, preferences }: Services,
): Promise<WidgetSnapshot> {
  const snapshot = await readRecord(keyValueStore, getSnapshotKey(kind), widgetSnapshotSchema);
  if (snapshot) return snapshot;

  await preferences.load();
  const { language, theme } = preferences.getState();
  return {
    appearance: createAppearance(kind, { language, theme }),
    entries: [{ startsAt: 0, content: createEmptyContent(kind, getTranslate(language)) }],
  };
}

/** Android runs this task when a widget is added or resized, and periodically. iOS needs no task. */
export function registerWidgetTask(services: Services): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const kind = WIDGET_KINDS.find((candidate) => WIDGET_NAMES[candidate] === widgetInfo.widgetName);
    if (!kind) throw new Error(`widgetName must be in WIDGET_NAMES, received ${widgetInfo.widgetName}`);
    const snapshot = await loadSnapshot(kind, services);
    renderWidget(renderAndroidWidget(kind, snapshot, services.clock.getTime(), widgetInfo));
  });
}
