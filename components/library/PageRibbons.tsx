import type { ReactNode } from 'react';

/** Draws the ribbons placed on `page`, at the end of the running header. */
export function PageRibbons(_props: { page: number }): ReactNode {
  return null;
}
