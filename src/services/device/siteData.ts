import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import CookieManager from '@preeternal/react-native-cookie-manager';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SiteData } from '..';

/** Its presence in the documents directory asks the next launch to delete site storage. */
const DELETION_MARKER_NAME = 'delete-site-storage';

export const IOS_SITE_STORAGE_PATH = `${LibraryDirectoryPath}/WebKit`;

function listSiteStoragePaths(): string[] {
  return Platform.OS === 'ios'
    ? [IOS_SITE_STORAGE_PATH, `${CachesDirectoryPath}/WebKit`]
    : [
        `${Paths.dirname(DocumentDirectoryPath)}/app_webview/Default`,
        `${CachesDirectoryPath}/WebView`,
      ];
}

/**
 * Cookies are deleted at once. No maintained library exposes the platforms' calls for the rest of a
 * site's storage, so its files are deleted at the next launch, before a web view has opened them.
 */
export const deviceSiteData: SiteData = {
  async clear() {
    await CookieManager.clearAllStores();
    new File(Paths.document, DELETION_MARKER_NAME).create({ overwrite: true });
  },
};

/** Completes an earlier `SiteData.clear`. Call it before the first web view is mounted. */
export async function deletePendingSiteStorage(): Promise<void> {
  const marker = new File(Paths.document, DELETION_MARKER_NAME);
  if (!marker.exists) return;
  for (const directoryPath of listSiteStoragePaths()) {
    const entries = (await exists(directoryPath)) ? await readDir(directoryPath) : [];
    for (const { name, path } of entries) {
      // Android keeps its cookie database here, and that holds only logins made since `clear`.
      if (!name.startsWith('Cookies')) await unlink(path);
    }
  }
  marker.delete();
}
