import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, test as setup } from '@playwright/test';

import { EXPORT_DIRECTORY, prepareExport } from './appExport';

setup('export the dev entry', async () => {
  await prepareExport();

  expect(existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))).toBe(true);
});
