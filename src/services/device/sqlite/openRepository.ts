import { openDatabaseAsync } from 'expo-sqlite';

import type { Repository } from '../../repository';
import { createRepository } from './createRepository';
import type { DatabaseOptions } from './database';
import { createExpoConnection } from './expoConnection';
import { throwStorageError } from './sqlClient';

const DATABASE_FILE_NAME = 'ibid.db';

/** Opens and migrates the app's database. It can be called again after a rejection. */
export async function openExpoRepository(options: DatabaseOptions): Promise<Repository> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME).catch(throwStorageError);
  return createRepository(createExpoConnection(database), options);
}
