import './nativeModules';

import { createDeviceServices } from '../../../src/services/device';
import { openDatabaseAsync } from './nativeSqlite';

test('a remounted app gets the repository that is already open', async () => {
  const services = createDeviceServices();
  const repository = await services.openRepository();

  expect(await services.openRepository()).toBe(repository);
});

test('opening is attempted again after a failure', async () => {
  const services = createDeviceServices();
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(services.openRepository()).rejects.toThrow('disk I/O error');

  const repository = await services.openRepository();

  expect(await repository.listWorkspaces()).toEqual([]);
});
