// The part of @dr.pogodin/react-native-fs that the app calls, over a set of file paths.
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

export const DocumentDirectoryPath = IS_IOS ? '/app/Documents' : '/app/files';
export const CachesDirectoryPath = IS_IOS ? '/app/Library/Caches' : '/app/cache';
export const LibraryDirectoryPath = IS_IOS ? '/app/Library' : undefined;

export const filePaths = new Set<string>();

function listFilesAt(path: string) {
  return [...filePaths].filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
}

function requireFilesAt(path: string) {
  const paths = listFilesAt(path);
  if (paths.length === 0) throw new Error(`ENOENT: ${path}`);
  return paths;
}

export const mkdir = jest.fn(async () => undefined);

export async function exists(path: string) {
  return listFilesAt(path).length > 0;
}

export async function readDir(path: string) {
  const names = requireFilesAt(path).map((filePath) => filePath.slice(path.length).split('/')[1]);
  return [...new Set(names)].map((name) => ({ name, path: `${path}/${name}` }));
}

export async function unlink(path: string) {
  requireFilesAt(path).forEach((filePath) => filePaths.delete(filePath));
}
