import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { useClockValue, useToday } from '@/providers/useClock';
import { MINUTE_MS } from '@/src/core/domain/time/civilDate';
import type { WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';

import type { SnapshotFactory } from './useSnapshotFactories';

/** Keeps the work away from the first frame and from page turns, and merges a run of changes. */
const PUBLISH_DELAY_MS = 3000;

/** Publishes the widget's snapshot after each change of `createSnapshot`, the date or the time zone. */
export function usePublishedSnapshot(kind: WidgetKind, createSnapshot: SnapshotFactory | null): void {
  const { homeScreenWidgets, clock } = useServices();
  const today = useToday();
  const timeZone = useClockValue(MINUTE_MS, () => clock.getTimeZone());

  useEffect(() => {
    let isPending = true;

    function publishPendingSnapshot(): void {
      if (!isPending || !createSnapshot) return;
      isPending = false;
      // The user started no action, so a failure is not shown. The next app state change retries it.
      homeScreenWidgets.publishSnapshot(kind, createSnapshot()).catch(() => {
        isPending = true;
      });
    }

    // Timers stop in the background, which is when the widgets are on screen.
    if (AppState.currentState === 'background') publishPendingSnapshot();
    const subscription = AppState.addEventListener('change', publishPendingSnapshot);
    const timer = setTimeout(publishPendingSnapshot, PUBLISH_DELAY_MS);
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [kind, createSnapshot, homeScreenWidgets, today, timeZone]);
}
