import type { ReactNode } from 'react';

import { useCardCounts } from '@/hooks/words/wordCardQueries';

import { MyWordsLink } from './MyWordsLink';

/** Home's reminder. It draws nothing while no card is due. */
export function DueWordsCard(): ReactNode {
  return useCardCounts().data?.dueCount ? <MyWordsLink /> : null;
}
