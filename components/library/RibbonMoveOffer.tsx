import type { ReactNode } from 'react';

export function RibbonMoveOffer(_props: { openedPage: number; currentPage: number }): ReactNode {
  return null;
}
