import type { ReactNode } from 'react';

import type { AyahRowProps } from '@/components/mushaf/AyahSheet';

export function PlayFromHereRow(_props: AyahRowProps): ReactNode {
  return null;
}
