import path from 'node:path';

import { exportApp } from '../../../dev/server/app/exportedApp';

export const EXPORT_DIRECTORY = path.resolve(
  process.env.IBID_EXPORT_DIRECTORY ?? path.join(__dirname, '../../../.cache/dev-export'),
);

/** Exports the minified dev entry, unless `IBID_REUSE_EXPORT` is set. */
export async function prepareExport() {
  if (!process.env.IBID_REUSE_EXPORT) await exportApp(EXPORT_DIRECTORY);
}
