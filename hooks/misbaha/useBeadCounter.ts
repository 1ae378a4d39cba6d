import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocale } from '@/providers/LanguageProvider';
import { usePreference, useServices } from '@/providers/ServicesProvider';
import { StrandMotion } from '@/src/core/application/misbaha/StrandMotion';
import type { BeadSoundPool } from '@/src/core/application/ports/misbaha';
import { getBeadMaterial } from '@/src/core/domain/misbaha/beadStyles';
import { getRoundProgress, type MisbahaState } from '@/src/core/domain/misbaha/misbahaState';

import { useUpdateMisbaha } from './useMisbahaState';

/** Counts beads with their sound and haptic, and keeps the strand's motion on the count. */
export function useBeadCounter({ count, styleId }: MisbahaState): {
  motion: StrandMotion;
  countBead(): void;
} {
  const { t } = useLocale();
  const { loadBeadSounds } = useServices();
  const isMuted = usePreference('isBeadSoundMuted');
  const isMotionReduced = useReducedMotion();
  const updateMisbaha = useUpdateMisbaha();
  const [motion] = useState(() => new StrandMotion(count, isMotionReduced));
  const sounds = useRef<BeadSoundPool | null>(null);

  useEffect(() => motion.setCount(count), [motion, count]);

  useFocusEffect(
    useCallback(() => {
      if (isMuted) return undefined;
      const pool = loadBeadSounds(getBeadMaterial(styleId));
      sounds.current = pool;
      return () => {
        sounds.current = null;
        pool.release();
      };
    }, [isMuted, loadBeadSounds, styleId]),
  );

  function countBead(): void {
    const { next } = updateMisbaha((state) => ({ count: state.count + 1 }));
    // The effect above runs a frame later, by which time a dragged bead would have begun to spring back.
    motion.setCount(next.count);

    if (getRoundProgress(next).isTargetReached) {
      sounds.current?.playTargetReached();
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(t('misbaha.targetReached'));
    } else {
      sounds.current?.playBead();
      void impactAsync(ImpactFeedbackStyle.Light);
    }
  }

  return { motion, countBead };
}
