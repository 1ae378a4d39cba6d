import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';
import type { QiblaTracker } from '@/src/core/application/qibla/QiblaTracker';

import { describeGuidance } from './describeGuidance';

/** Long enough for a screen reader to finish one instruction. */
const ANNOUNCEMENT_INTERVAL_MS = 2500;
const SPOKEN_STEP_DEGREES = 5;

/** Gives a haptic on alignment, and speaks the guidance through a running screen reader whenever it has changed. */
export function useQiblaFeedback(tracker: QiblaTracker): void {
  const { t } = useLocale();
  useFocusEffect(
    useCallback(() => {
      let lastAnnouncement = '';
      let wasAligned = false;

      function announceGuidance(): void {
        const announcement = describeGuidance(t, tracker.getState(), tracker.bearing, SPOKEN_STEP_DEGREES);
        if (announcement !== lastAnnouncement) AccessibilityInfo.announceForAccessibility(announcement);
        lastAnnouncement = announcement;
      }

      const timer = setInterval(announceGuidance, ANNOUNCEMENT_INTERVAL_MS);
      const unsubscribe = tracker.subscribe(() => {
        const { isAligned } = tracker.getState();
        if (isAligned && !wasAligned) {
          void notificationAsync(NotificationFeedbackType.Success);
          announceGuidance();
        }
        wasAligned = isAligned;
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [tracker, t]),
  );
}
