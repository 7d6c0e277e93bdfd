// Replaces the native halves of the libraries. Their JavaScript, and all of the app's, runs as is.
import 'react-native-gesture-handler/jestSetup';

import { TextInput } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));
// Metro loads this source file. Babel cannot find the worklets in the CommonJS build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: jest.requireActual('./nativeCalls').webViewModule,
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.requireActual('./nativeCalls').dispatchCommand,
}));

// `require.context` exists only in Metro.
jest.mock('../../../src/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/context-stubs')
    .requireContext(`${__dirname}/../../../src/app`),
}));

// React Native's own mock lacks this method.
TextInput.prototype.setSelection = jest.fn();
