import type { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';

export interface RecitationViewProps {
  tracker: RecitationTracker;
  /** The formatted range. */
  title: string;
  onFinish(): void;
}
