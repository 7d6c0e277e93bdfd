import { randomUUID } from 'expo-crypto';

import type { Services } from '../../src/services';
import { deviceClipboard } from '../../src/services/device/clipboard';
import { deviceHaptics } from '../../src/services/device/haptics';
import { createDeviceNetwork } from '../../src/services/device/network';
import { openExpoRepository } from '../../src/services/device/sqlite/openRepository';
import { StreamedWebView } from '../webView/StreamedWebView';
import { createDownloadSharing, createFileStore, filePicker } from './files';
import { SheetFrame } from './SheetFrame';
import { siteData } from './siteData';

/** The device's own services where their libraries run in a browser, and stand-ins for the rest. */
export const devServices: Services = {
  openRepository: () => openExpoRepository(devServices),
  WebView: StreamedWebView,
  sheets: { presentation: 'transparentModal', Frame: SheetFrame },
  archive: createFileStore('archive'),
  exports: createFileStore('exports'),
  sharing: createDownloadSharing('exports'),
  filePicker,
  clipboard: deviceClipboard,
  network: createDeviceNetwork(),
  haptics: deviceHaptics,
  siteData,
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};
