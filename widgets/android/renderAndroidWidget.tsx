import type { JSX } from 'react';

import type { Instant } from '@/src/core/domain/time/civilDate';
import { selectContent, type WidgetKind, type WidgetSnapshot } from '@/src/core/domain/widget/widgetSnapshot';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';
import type { WidgetSize } from './widgetSizes';

/** Returns both schemes, so that the launcher follows the phone's dark mode with the app closed. */
export function renderAndroidWidget(
  kind: WidgetKind,
  { appearance, entries }: WidgetSnapshot,
  now: Instant,
  size: WidgetSize,
): { light: JSX.Element; dark: JSX.Element } {
  const props = { kind, size, content: selectContent(entries, now), isRightToLeft: appearance.isRightToLeft };
  return {
    light: <AndroidWidgetLayout {...props} colors={appearance.light} />,
    dark: <AndroidWidgetLayout {...props} colors={appearance.dark} />,
  };
}
