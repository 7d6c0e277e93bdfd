// Stand-ins for the native modules behind the device services. Import this module first.
// jest-expo supplies expo-file-system's own in-memory implementation.
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./nativeFileSystem'));
jest.mock('@preeternal/react-native-cookie-manager', () => ({
  clearAllStores: jest.fn(async () => true),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-sqlite', () => jest.requireActual('./nativeSqlite'));

// The library's JavaScript, which holds the reachability probe, runs as is.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

export function emitNetworkState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}
