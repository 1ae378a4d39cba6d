import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';

const FOCUS_EXIT_VISIBLE_MS = 3000;

interface ReaderChrome {
  isFocusMode: boolean;
  isStatusBarHidden: boolean;
  /** The toolbars, or in focus mode the button that leaves it. */
  areControlsVisible: boolean;
  toggleControls(): void;
  hideControls(): void;
  setFocusMode(isFocusMode: boolean): void;
}

export function useReaderChrome(): ReaderChrome {
  const [isFocusMode, setIsFocusMode] = useState(false);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const toggleControls = useCallback(() => setAreControlsVisible((isVisible) => !isVisible), []);

  // A screen reader has no tap that would bring hidden controls back.
  const hideControls = useCallback(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => setAreControlsVisible(isEnabled));
  }, []);

  const setFocusMode = useCallback((isEnabled: boolean) => {
    setIsFocusMode(isEnabled);
    setAreControlsVisible(true);
  }, []);

  // A screen that opens above the reader gets the status bar and the back button back.
  const isFullScreen = useIsFocused() && isFocusMode;
  useBackButton(
    isFullScreen,
    useCallback(() => setFocusMode(false), [setFocusMode]),
  );

  useEffect(() => {
    if (!isFocusMode || !areControlsVisible) return;
    const timer = setTimeout(hideControls, FOCUS_EXIT_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [isFocusMode, areControlsVisible, hideControls]);

  return {
    isFocusMode,
    isStatusBarHidden: isFullScreen,
    areControlsVisible,
    toggleControls,
    hideControls,
    setFocusMode,
  };
}
