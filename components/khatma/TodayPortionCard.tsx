import type { ReactNode } from 'react';

export function TodayPortionCard(): ReactNode {
  return null;
}
