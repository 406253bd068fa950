// Replaces the native parts of the UI libraries. Device modules are replaced by the fake adapters.
import { Platform, ReactNativeVersion } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// The preset reports version 1000, for which React Navigation takes a deprecated code path.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// React captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 15;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./bottomSheetMock.js'),
}));

// Jest has no layout. These are the measurements of FlashList's own jestSetup, whose other mock
// refers to an export that version 2.0 lacks. The list is tall enough to render 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 50 }),
  };
});

// The date picker renders no days until this component has received a layout event.
jest.mock('react-native-paper-dates/lib/commonjs/Date/AutoSizer', () => ({
  __esModule: true,
  default: ({ children }) => children({ width: 390, height: 600 }),
}));
