import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { SPRINGS } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useIsScreenCovered } from './useIsScreenCovered';
import { usePresence } from './usePresence';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type BottomSheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose(): void;
  /** False gives the sheet its full height and no scroll view, for content that is itself a list. */
  isScrollable?: boolean;
}>;

function SheetPanel({
  title,
  subtitle,
  onClose,
  isScrollable = true,
  progress,
  children,
}: BottomSheetProps & { progress: SharedValue<number> }): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => progress.set(1 - Math.max(translationY, 0) / panelHeight.get()))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        progress.set(withSpring(1, SPRINGS.sheet.open));
      }
    });

  const flexStyle = { flexShrink: 1, flexGrow: isScrollable ? 0 : 1 };
  const bodyPadding = { paddingHorizontal: 20, paddingBottom: insets.bottom + 12 };
  return (
    <View
      className="flex-1 items-center justify-end"
      style={{ paddingTop: insets.top + 24 }}
      pointerEvents="box-none"
    >
      <Animated.View
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[{ width: '100%', maxWidth: 600 }, flexStyle, panelStyle]}
      >
        <View className="rounded-t-card bg-surface" style={flexStyle}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pb-1 pe-3 ps-5">
              <View className="mt-2 h-1 w-10 self-center rounded-full bg-track" />
              <View className="flex-row items-center gap-2 pt-1">
                <View className="flex-1 py-2">
                  <Text role="heading" size={18} weight="semibold" maxScale={1.4}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text size={13} color="muted" maxScale={1.4}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon="x"
                  variant="plain"
                  color="muted"
                  accessibilityLabel={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={flexStyle}
              contentContainerStyle={bodyPadding}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[{ flex: 1 }, bodyPadding]}>{children}</View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

/** The app's one sheet. Its children mount each time it opens, so their state starts fresh. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const { isMounted, progress } = usePresence(isOpen, SPRINGS.sheet);
  const isScreenCovered = useIsScreenCovered();

  // The sheet lies above every screen, so it would cover the one that a link or notification opens.
  useEffect(() => {
    if (isOpen && isScreenCovered) onClose();
  }, [isOpen, isScreenCovered, onClose]);

  // It then skips its closing animation, during which it would keep the keyboard focus from that screen.
  if (!isMounted || isScreenCovered) return null;
  return (
    <Overlay isOpen={isOpen} progress={progress} onClose={onClose}>
      <SheetPanel {...props} progress={progress} />
    </Overlay>
  );
}
