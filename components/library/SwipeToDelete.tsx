import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { SPRINGS } from '@/components/ui/motion';
import { useLocale } from '@/providers/LanguageProvider';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  testID: string;
  /** Resolves once the list has refreshed or the write has failed. It never rejects. */
  onDelete(): Promise<unknown>;
  /** `isSwiped` lets the card ignore a press that ends a swipe or lands on it while it slides away. */
  children(isSwiped: () => boolean): ReactNode;
}

/** Deletes on a swipe towards the start of the line. The opposite direction stays free for the back gesture. */
export function SwipeToDelete({ testID, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const sign = useLocale().direction === 'rtl' ? 1 : -1;
  const { width } = useWindowDimensions();
  const distance = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sign * distance.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(distance.get() / DELETE_DISTANCE, 1) }));

  /** The row outlives its deletion after a failed write, and after an Undo that precedes the list's refresh. */
  async function deleteRecord(): Promise<void> {
    await onDelete();
    distance.set(withSpring(0, SPRINGS.sheet.open));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(sign * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => distance.set(Math.max(sign * translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && sign * translationX >= DELETE_DISTANCE) {
        distance.set(withSpring(width, SPRINGS.sheet.close));
        scheduleOnRN(deleteRecord);
      } else {
        distance.set(withSpring(0, SPRINGS.sheet.open));
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View className="flex-1 items-end justify-center rounded-card bg-error-tint px-8">
            <Icon name="trash-2" size={24} color="error" />
          </View>
        </Animated.View>
        <Animated.View style={cardStyle}>{children(() => distance.get() > 0)}</Animated.View>
      </View>
    </GestureDetector>
  );
}
