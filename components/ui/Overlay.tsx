import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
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

/** The window and scrim behind a sheet or dialog. */
export function Overlay({ isOpen, progress, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const { colors } = useTheme();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const content = (
    // Ignoring touches while closing stops a double tap from running an action twice.
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}>
      <AppearanceScope>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1" onAccessibilityEscape={onClose}>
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
