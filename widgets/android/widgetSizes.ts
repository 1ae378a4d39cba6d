import type { WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';

export interface WidgetSize {
  width: number;
  height: number;
}

/** In dp. The layout fits these sizes at scale 1 and grows with the widget. */
export const MINIMUM_SIZES: Record<WidgetKind, WidgetSize> = {
  prayer: { width: 250, height: 110 },
  reading: { width: 140, height: 110 },
  listening: { width: 140, height: 110 },
};
