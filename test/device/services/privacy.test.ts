import './nativeModules';

import CookieManager from '@preeternal/react-native-cookie-manager';
import { Platform } from 'react-native';

import { launchServices } from './launchServices';
import { filePaths, mkdir } from './nativeFileSystem';

const { cookiePath, siteStoragePaths, excludedPaths } = Platform.select({
  ios: {
    cookiePath: '/app/Library/Cookies/Cookies.binarycookies',
    siteStoragePaths: [
      '/app/Library/WebKit/WebsiteData/Default/salt',
      '/app/Library/Caches/WebKit/NetworkCache/record',
    ],
    excludedPaths: ['/app/Documents/SQLite', '/app/Documents/archive', '/app/Library/WebKit'],
  },
  default: {
    cookiePath: '/app/app_webview/Default/Cookies',
    siteStoragePaths: [
      '/app/app_webview/Default/Local Storage/leveldb/LOG',
      '/app/cache/WebView/Default/HTTP Cache/index',
    ],
    excludedPaths: [],
  },
});

describe('clearing site data', () => {
  test('deletes cookies at once', async () => {
    const { siteData } = await launchServices();

    await siteData.clear();

    expect(CookieManager.clearAllStores).toHaveBeenCalledTimes(1);
  });

  test('deletes site storage, but no newer cookie, at the next launch', async () => {
    const { siteData } = await launchServices();
    siteStoragePaths.forEach((path) => filePaths.add(path));
    await siteData.clear();
    filePaths.add(cookiePath);

    await launchServices();

    expect([...filePaths]).toEqual([cookiePath]);
  });

  test('is not repeated at later launches', async () => {
    const { siteData } = await launchServices();
    await siteData.clear();
    await launchServices();
    siteStoragePaths.forEach((path) => filePaths.add(path));

    await launchServices();

    expect([...filePaths]).toEqual(siteStoragePaths);
  });
});

describe('backup exclusion', () => {
  test('covers the database, the archive and site storage on iOS', async () => {
    await launchServices();

    expect(mkdir.mock.calls).toEqual(
      excludedPaths.map((path) => [path, { NSURLIsExcludedFromBackupKey: true }]),
    );
  });

  test('does not prevent the launch when it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    mkdir.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(launchServices()).resolves.toBeDefined();
  });
});
