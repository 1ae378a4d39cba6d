import { useLocale } from '@/providers/LanguageProvider';
import type { DailySection } from '@/src/core/domain/adhkar/hisn';

import { formatSectionStatus } from './formatSectionStatus';
import { useSectionProgress } from './useDhikrProgress';
import { useDhikrCount } from './useHisn';

interface DailyStatus {
  /** From 0 to 1. */
  progress: number;
  /** A space keeps the line's height while the counts load. */
  statusText: string;
}

export function useDailyStatus(section: DailySection): DailyStatus {
  const { t } = useLocale();
  const total = useDhikrCount(section);
  const done = useSectionProgress(section).data?.completedIds.length;
  if (total === undefined || done === undefined) return { progress: 0, statusText: ' ' };
  return { progress: Math.min(done / total, 1), statusText: formatSectionStatus(done, total, t) };
}
