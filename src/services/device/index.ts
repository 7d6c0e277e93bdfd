import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { Services } from '..';
import type { Repository } from '../repository';
import { excludeFromBackup } from './backupExclusion';
import { deviceClipboard } from './clipboard';
import { deletePickedFiles, deviceFilePicker } from './filePicker';
import { createDeviceFileStore, type DeviceFileStore } from './fileStore';
import { deviceHaptics } from './haptics';
import { createDeviceNetwork } from './network';
import { createDeviceSharing } from './sharing';
import { deviceSheets } from './sheets';
import { deletePendingSiteStorage, deviceSiteData, IOS_SITE_STORAGE_PATH } from './siteData';
import { openExpoRepository } from './sqlite/openRepository';
import { DeviceWebView } from './webView/DeviceWebView';

const ARCHIVE_DIRECTORY_NAME = 'archive';

async function deleteTemporaryFiles(stores: DeviceFileStore[]): Promise<void> {
  stores.forEach((store) => store.deletePartialFiles());
  deletePickedFiles();
}

/** A step that fails is repeated at the next launch, and must not keep the user from their data. */
async function prepareStorage(stores: DeviceFileStore[]): Promise<void> {
  const archivePath = `${DocumentDirectoryPath}/${ARCHIVE_DIRECTORY_NAME}`;
  const steps = [
    excludeFromBackup([defaultDatabaseDirectory, archivePath, IOS_SITE_STORAGE_PATH]),
    deletePendingSiteStorage(),
    deleteTemporaryFiles(stores),
  ];
  await Promise.all(
    steps.map((step) => step.catch((error) => console.warn('Storage preparation failed', error))),
  );
}

/** Creates the services of a phone or tablet. Call once per process. */
export function createDeviceServices(): Services {
  const archive = createDeviceFileStore(new Directory(Paths.document, ARCHIVE_DIRECTORY_NAME));
  const exportStore = createDeviceFileStore(new Directory(Paths.cache, 'exports'));
  const storagePreparation = prepareStorage([archive, exportStore]);
  const generators = { getCurrentTime: () => new Date(), createId: randomUUID };
  let repository: Promise<Repository> | null = null;

  return {
    ...generators,
    async openRepository() {
      // No screen, and therefore no web view, is mounted before this resolves.
      await storagePreparation;
      // Android remounts the app when it recreates the activity. A second repository would share
      // the first one's native connection, but not its queue.
      repository ??= openExpoRepository(generators).catch((error: unknown) => {
        repository = null;
        throw error;
      });
      return repository;
    },
    WebView: DeviceWebView,
    sheets: deviceSheets,
    archive,
    exports: exportStore,
    sharing: createDeviceSharing(exportStore),
    filePicker: deviceFilePicker,
    clipboard: deviceClipboard,
    network: createDeviceNetwork(),
    haptics: deviceHaptics,
    siteData: deviceSiteData,
  };
}
