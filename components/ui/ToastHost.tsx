import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/theme';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useStore } from '@/providers/useStore';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_VISIBLE_COUNT = 3;
/** Clears the tab bar and the reader's toolbar. */
const BOTTOM_OFFSET = 66;

function ToastStack(): ReactNode {
  const { toasts, dismissToast } = useFeedback();
  const insets = useSafeAreaInsets();
  const activeToasts = useStore(toasts, (state) => state);

  if (activeToasts.length === 0) return null;
  const bottom = insets.bottom + BOTTOM_OFFSET;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - 12 }}
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 16, right: 16, bottom, gap: 8, alignItems: 'center' }}
    >
      {activeToasts.slice(-MAX_VISIBLE_COUNT).map(({ id, message, action }) => (
        <View
          key={id}
          className="min-h-[48px] w-full max-w-[520px] flex-row items-center rounded-control bg-inverse ps-4"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <Text size={14} color="onInverse" maxScale={1.5} className="flex-1 py-3 pe-4">
            {message}
          </Text>
          {action && (
            <Touchable
              accessibilityLabel={action.label}
              className="justify-center pe-4"
              onPress={() => {
                dismissToast(id);
                action.onPress();
              }}
            >
              <Text size={14} weight="semibold" color="inverseAccent" maxScale={1.5}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      ))}
    </KeyboardStickyView>
  );
}

/** Draws the toasts and the pinned notice while it belongs to the topmost window. */
export function ToastHost(): ReactNode {
  const { toastHostIds, pinnedNotice } = useFeedback();
  const hostId = useId();
  const isTopmost = useStore(toastHostIds, (ids) => ids.at(-1) === hostId);
  const notice = useStore(pinnedNotice, (state) => state);

  useEffect(() => {
    toastHostIds.setState([...toastHostIds.getState(), hostId]);
    return () => toastHostIds.setState(toastHostIds.getState().filter((id) => id !== hostId));
  }, [hostId, toastHostIds]);

  if (!isTopmost) return null;
  return (
    <>
      {notice}
      <ToastStack />
    </>
  );
}
