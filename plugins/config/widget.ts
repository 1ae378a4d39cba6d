import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import type { FeatureConfig } from './types';
import { widgets as strings } from '../../locales/en/widgets';
import { MINUTE_MS } from '../../src/core/domain/time/civilDate';
import { WIDGET_KINDS, WIDGET_NAMES } from '../../src/core/domain/widget/widgetSnapshot';
import { MINIMUM_SIZES } from '../../widgets/android/widgetSizes';
import { getResourceName } from '../withAndroidWidgetStrings';

/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * MINUTE_MS;

const IOS_OPTIONS = {
  bundleIdentifier: 'app.qurancompanion.mobile.widgets',
  groupIdentifier: 'group.app.qurancompanion.mobile',
  widgets: WIDGET_KINDS.map((kind) => ({
    name: WIDGET_NAMES[kind],
    displayName: strings[kind].name,
    description: strings[kind].description,
    // The layout has its own padding, because iOS 16 has no content margins.
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
  })),
};

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  widgets: WIDGET_KINDS.map((kind) => ({
    name: WIDGET_NAMES[kind],
    label: `@string/${getResourceName(kind, 'name')}`,
    description: strings[kind].description,
    minWidth: `${MINIMUM_SIZES[kind].width}dp`,
    minHeight: `${MINIMUM_SIZES[kind].height}dp`,
    targetCellWidth: kind === 'prayer' ? 4 : 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // The listening widget shows nothing that depends on the time.
    updatePeriodMillis: kind === 'listening' ? 0 : ANDROID_UPDATE_PERIOD_MS,
  })),
};

export const WIDGET_CONFIG: FeatureConfig = {
  plugins: [
    ['expo-widgets', IOS_OPTIONS],
    // Mods run in reverse order, so this one replaces the library's untranslatable descriptions.
    './plugins/withAndroidWidgetStrings.ts',
    ['react-native-android-widget', ANDROID_OPTIONS],
  ],
};
