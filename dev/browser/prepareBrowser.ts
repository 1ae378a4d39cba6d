import './preview.css';

import { AccessibilityInfo, Appearance } from 'react-native';

export function prepareBrowser(): void {
  // React Native for the web always reports a screen reader, which would keep the reader's toolbars open.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  // It has no native dialogs to theme, and lacks this method.
  Appearance.setColorScheme = () => undefined;
}
