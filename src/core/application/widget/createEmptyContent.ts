import type { Translate } from '@/locales/getTranslate';

import { createDeepLink } from './widgetContext';
import type { WidgetContent, WidgetKind } from '../../domain/widget/widgetSnapshot';

const SETUP_PATHS: Record<WidgetKind, string> = { prayer: 'prayer', reading: 'reader', listening: 'listen' };

export function createEmptyContent(kind: WidgetKind, t: Translate): WidgetContent {
  return {
    url: createDeepLink(SETUP_PATHS[kind]),
    title: t(`widgets.${kind}.name`),
    headline: t(`widgets.${kind}.emptyHeadline`),
    detail: t(`widgets.${kind}.emptyDetail`),
  };
}
