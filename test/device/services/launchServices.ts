import './nativeModules';

import { Directory, Paths } from 'expo-file-system';

import { createDeviceServices } from '../../../src/services/device';
import { filePaths } from './nativeFileSystem';

/** Creates the services and waits for the work that each launch does. Files persist between calls. */
export async function launchServices() {
  const services = createDeviceServices();
  await services.openRepository();
  return services;
}

/** Lists the files in the documents and cache directories, at any depth. */
export function listStoredFiles(directories = [Paths.document, Paths.cache]): string[] {
  return directories
    .flatMap((directory) => directory.list())
    .flatMap((entry) => (entry instanceof Directory ? listStoredFiles([entry]) : entry.uri));
}

afterEach(() => {
  jest.clearAllMocks();
  filePaths.clear();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});
