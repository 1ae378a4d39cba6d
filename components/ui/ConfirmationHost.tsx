import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLastValue } from '@/hooks/useLastValue';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/useStore';

import { Button } from './Button';
import { SPRINGS } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePresence } from './usePresence';

/** The app's one dialog. `requestConfirmation` opens it. */
export function ConfirmationHost(): ReactNode {
  const { t } = useLocale();
  const { confirmation, answerConfirmation } = useFeedback();
  const pending = useStore(confirmation, (state) => state);
  const content = useLastValue(pending);
  const { isMounted, progress } = usePresence(pending !== null, SPRINGS.dialog);
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 12 }],
  }));

  if (!isMounted || !content) return null;
  return (
    <Overlay isOpen={pending !== null} progress={progress} onClose={() => answerConfirmation(false)}>
      <View className="flex-1 items-center justify-center px-6 py-14" pointerEvents="box-none">
        <Animated.View
          needsOffscreenAlphaCompositing
          style={[{ width: '100%', maxWidth: 380, flexShrink: 1 }, panelStyle]}
        >
          <View role="alertdialog" className="shrink gap-2 rounded-card bg-surface p-6">
            <ScrollView className="mb-3 shrink grow-0" contentContainerClassName="gap-2">
              <Text role="heading" size={18} weight="semibold" maxScale={1.4}>
                {content.title}
              </Text>
              <Text size={14} color="muted" maxScale={1.5}>
                {content.message}
              </Text>
            </ScrollView>
            <Button
              label={content.confirmLabel}
              variant={content.isDestructive ? 'destructive' : 'primary'}
              onPress={() => answerConfirmation(true)}
            />
            <Button
              label={t('common.cancel')}
              variant="plain"
              isCompact
              onPress={() => answerConfirmation(false)}
            />
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}
