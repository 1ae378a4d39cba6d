import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '@/providers/ThemeProvider';

import { AppearanceScope } from './AppearanceScope';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  isOpen: boolean;
  progress: SharedValue<number>;
  onClose(): void;
}

/** Covers the screen. On iOS a field behind it would keep the keyboard, so it dismisses that too. */
function Scrim({ progress }: Pick<OverlayProps, 'progress'>): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]} />;
}

/** The window and scrim behind a sheet or dialog. */
export function Overlay({ isOpen, progress, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <AppearanceScope>
        <Scrim progress={progress} />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1"
            // While closing, this view absorbs the second tap of a double tap. Android's gesture root cannot.
            pointerEvents={isOpen ? 'auto' : 'box-only'}
            onAccessibilityEscape={onClose}
            // A flattened view would not receive the escape gesture.
            collapsable={false}
          >
            <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
            {children}
          </View>
        </KeyboardAvoidingView>
        {isOpen && <ToastHost />}
      </AppearanceScope>
    </GestureHandlerRootView>
  );

  // iOS cannot present a modal, or the share sheet, while another is closing. A window overlay has no such limit.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
