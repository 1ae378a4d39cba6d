import { createRequire } from 'node:module';

import { getPackagePath } from '../paths';

export interface SourceItem {
  zikr: string;
  /** A whole number, or empty. */
  count: string;
  reference: string;
}

export interface SourceCategory {
  title: string;
  items: SourceItem[];
}

/** Returns the categories in key order. Their `description` is corrupt in both languages, so it is unused. */
export function readSource(): SourceCategory[] {
  const { AzkarCollection }: { AzkarCollection: Record<string, SourceItem[]> } = createRequire(__filename)(
    getPackagePath('islam.js/lib/assets/azkar-collection.js'),
  );
  return Object.entries(AzkarCollection).map(([title, items]) => ({ title, items }));
}
