import type { ReactNode } from 'react';

export function AdhanBanner(): ReactNode {
  return null;
}
