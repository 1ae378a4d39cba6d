import './preview.css';

import { AccessibilityInfo } from 'react-native';

export function prepareBrowser(): void {
  // React Native for the web always reports a screen reader, which would keep the reader's toolbars open.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
