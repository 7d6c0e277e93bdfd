import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Sharing } from '../files';
import type { DeviceFileStore } from './fileStore';

export function createDeviceSharing(exportStore: DeviceFileStore): Sharing {
  return {
    isAvailable: isAvailableAsync,
    shareFile: async (name, options) => shareAsync(exportStore.getFileUri(name), options),
  };
}
