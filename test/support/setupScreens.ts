import 'react-native-gesture-handler/jestSetup';
import './setupProperties';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The router's test helpers install Reanimated's mock, whose shared values reset on every render.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { ...reanimated, __esModule: true, default: { ...reanimated.default } };
});

// The picker's Android entry requires native modules that jest-expo lacks. Tests fire `valueChange` on this view.
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));

// A native build embeds the app config.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { version: require('@/package.json').version };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

// FlashList measures its views natively. These sizes give it a phone's viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 2000 });

// React captures a stack for every element in development, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
