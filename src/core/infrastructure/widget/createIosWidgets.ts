import { createWidget } from 'expo-widgets';

import { IosWidgetLayout, type IosWidgetProps } from '@/widgets/ios/IosWidgetLayout';

import type { HomeScreenWidgets } from '../../application/ports/widget';
import { WIDGET_NAMES } from '../../domain/widget/widgetSnapshot';

export function createIosWidgets(): HomeScreenWidgets {
  return {
    async publishSnapshot(kind, { appearance, entries }) {
      // Creating a widget only stores its layout in the App Group, so it is safe to repeat.
      createWidget<IosWidgetProps>(WIDGET_NAMES[kind], IosWidgetLayout).updateTimeline(
        entries.map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: { kind, appearance, content },
        })),
      );
    },
  };
}
