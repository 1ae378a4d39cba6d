import type { WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';

/** Feather's clock, book-open and headphones. A widget cannot use the app's icon fonts. */
const ICON_PATHS: Record<WidgetKind, string> = {
  prayer: 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0M12 6v6l4 2',
  reading: 'M2 3h6a4 4 0 0 1 4 4v14a3 3 0 0 0-3-3H2zM22 3h-6a4 4 0 0 0-4 4v14a3 3 0 0 1 3-3h7z',
  listening:
    'M3 18v-6a9 9 0 0 1 18 0v6M21 19a2 2 0 0 1-2 2h-1a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2h3zM3 19a2 2 0 0 0 2 2h1a2 2 0 0 0 2-2v-3a2 2 0 0 0-2-2H3z',
};

export function createIconSvg(kind: WidgetKind, color: string): string {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[kind]}" fill="none" ${stroke}/></svg>`;
}
