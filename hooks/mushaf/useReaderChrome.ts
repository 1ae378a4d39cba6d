import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';

const FOCUS_EXIT_VISIBLE_MS = 3000;

interface ReaderChrome {
  isFocusMode: boolean;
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

  useBackButton(
    isFocusMode,
    useCallback(() => setFocusMode(false), [setFocusMode]),
  );

  useEffect(() => {
    if (!isFocusMode || !areControlsVisible) return;
    const timer = setTimeout(hideControls, FOCUS_EXIT_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [isFocusMode, areControlsVisible, hideControls]);

  return { isFocusMode, areControlsVisible, toggleControls, hideControls, setFocusMode };
}
