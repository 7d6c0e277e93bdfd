import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/**
 * Creates each directory if it is missing, and excludes it and its contents from iOS backups. On
 * Android the manifest disables backup for the whole app.
 */
export async function excludeFromBackup(directoryPaths: string[]): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.all(
    directoryPaths.map((path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true })),
  );
}
