import type { ReactNode } from 'react';

export function DailyAdhkarTiles(): ReactNode {
  return null;
}
