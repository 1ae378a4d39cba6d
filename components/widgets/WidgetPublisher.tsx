import { usePublishedSnapshot } from '@/hooks/widgets/usePublishedSnapshot';
import { useSnapshotFactories } from '@/hooks/widgets/useSnapshotFactories';

/** Keeps the home screen widgets current. As a leaf, it re-renders no screen when their data changes. */
export function WidgetPublisher(): null {
  const factories = useSnapshotFactories();
  usePublishedSnapshot('prayer', factories.prayer);
  usePublishedSnapshot('reading', factories.reading);
  usePublishedSnapshot('listening', factories.listening);
  return null;
}
