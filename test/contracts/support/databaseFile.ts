import { createRepository } from '../../../src/services/device/sqlite/createRepository';
import { openNodeConnection } from '../../stand-ins/repositoryConnection';
import { START_TIME } from './records';

/** Opens a repository with a fixed clock and counted ids, so that equal calls give equal rows. */
export async function openRepositoryFile(filePath, idPrefix = 'ffffffff') {
  const connection = openNodeConnection(filePath);
  let idCount = 0;
  const repository = await createRepository(connection, {
    getCurrentTime: () => new Date(START_TIME),
    createId: () => `${idPrefix}-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  });
  return { repository, connection };
}

/** Returns the structural faults that SQLite finds, and each capture that search cannot find. */
export async function listIntegrityFaults(connection) {
  const queries = [
    "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
    'PRAGMA foreign_key_check',
    `SELECT id FROM captures
     WHERE sequence NOT IN (SELECT captureSequence FROM captureTexts)
       OR sequence NOT IN (SELECT sequence FROM captureSignatures)`,
  ];
  return (await Promise.all(queries.map((sql) => connection.selectRows(sql, {})))).flat();
}
