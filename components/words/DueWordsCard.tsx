import type { ReactNode } from 'react';

export function DueWordsCard(): ReactNode {
  return null;
}
