import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { generateLibrary, LARGE_WORKSPACE } from '../../dev/seed/library';
import { createRepository } from '../../src/services/device/sqlite/createRepository';
import { LATEST_VERSION } from '../../src/services/device/sqlite/migrations';
import { NewerDatabaseError, StorageError } from '../../src/services/repository/errors';
import { openNodeConnection } from '../stand-ins/repositoryConnection';
import { listIntegrityFaults, openRepositoryFile } from './support/databaseFile';
import { createCaptureRecord, createCopyFields, createDraft, WHOLE_LIST } from './support/records';
import { exportBatches, getRecords, importBatches } from './support/transfer';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/database');
const VERSIONS = Array.from({ length: LATEST_VERSION }, (_item, index) => index + 1);

let directory;
let filePath;
let connection;

async function openRepository() {
  const database = await openRepositoryFile(filePath);
  connection = database.connection;
  return database.repository;
}

async function closeRepository() {
  await connection?.close();
  connection = undefined;
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'ibid-database-'));
  filePath = join(directory, 'ibid.db');
});

afterEach(async () => {
  await closeRepository();
  rmSync(directory, { recursive: true });
});

describe.each(VERSIONS)('a database of version %i', (version) => {
  const expected = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, `v${version}.json`), 'utf8'));

  beforeEach(() => copyFileSync(join(FIXTURE_DIRECTORY, `v${version}.db`), filePath));

  test('opens with all its records', async () => {
    const repository = await openRepository();
    expect(await exportBatches(repository)).toMatchObject(expected.batches);
    expect(await repository.listDrafts(expected.draft.workspaceId)).toMatchObject([expected.draft]);
  });

  test('has a search index that agrees with the current folding and hashing', async () => {
    const repository = await openRepository();
    for (const { id, quote } of getRecords(expected.batches, 'captures')) {
      const filter = { workspaceId: null, type: null, searchText: quote };
      expect((await repository.listCaptures(filter, WHOLE_LIST)).items).toMatchObject([{ id }]);
    }
  });
});

test('a database from a newer release is refused with its bytes untouched', async () => {
  await openRepository();
  await connection.executeScript(`PRAGMA user_version = ${LATEST_VERSION + 1}`);
  await closeRepository();
  const bytes = readFileSync(filePath);
  await expect(openRepository()).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(filePath).equals(bytes)).toBe(true);
});

test('a damaged file is refused and not wiped', async () => {
  const content = 'not a database '.repeat(1000);
  writeFileSync(filePath, content);
  await expect(openRepository()).rejects.toThrow(StorageError);
  expect(readFileSync(filePath, 'utf8')).toBe(content);
});

test('a failed open closes its connection, so that a retry gets a new one', async () => {
  writeFileSync(filePath, 'not a database '.repeat(1000));
  const failingConnection = openNodeConnection(filePath);
  const close = jest.spyOn(failingConnection, 'close');
  await expect(createRepository(failingConnection, {})).rejects.toThrow(StorageError);
  expect(close).toHaveBeenCalledTimes(1);
});

describe('deleted text', () => {
  const SECRET = 'confidential';

  function hasSecretOnDisk() {
    const fileNames = readdirSync(directory);
    return fileNames.some((name) => readFileSync(join(directory, name)).includes(SECRET));
  }

  test.each(['deleteAll', 'deleteWorkspace'])('is gone from the files after %s', async (method) => {
    const repository = await openRepository();
    const { id } = await repository.createWorkspace(SECRET);
    for (let index = 1; index <= 20; index++) {
      const url = `https://example.org/${SECRET}/${index}`;
      const fields = { quote: `${SECRET} `.repeat(index * 19), annotation: SECRET, pageUrl: url };
      await repository.addCapture(createDraft(id, fields));
      await repository.saveDraft(createDraft(id, fields));
      await repository.upsertTrail(id, { url, title: SECRET });
      await repository.addSavedCopy(createCopyFields(id, { url }), []);
    }
    expect(hasSecretOnDisk()).toBe(true);
    await repository[method](id);
    expect(hasSecretOnDisk()).toBe(false);
  });
});

describe('a full disk', () => {
  const batches = [...generateLibrary({ captureCount: 20 })];
  const longQuote = { quote: '水'.repeat(5000) };
  const WRITES = {
    addCapture: (repository) => repository.addCapture(createDraft(LARGE_WORKSPACE.id, longQuote)),
    duplicateWorkspace: (repository) => repository.duplicateWorkspace(LARGE_WORKSPACE.id),
    importRecords: (repository) =>
      importBatches(repository, [
        { kind: 'captures', records: [createCaptureRecord(LARGE_WORKSPACE.id)] },
        { kind: 'captures', records: [createCaptureRecord(LARGE_WORKSPACE.id, longQuote)] },
      ]),
  };

  async function openFullRepository() {
    const repository = await openRepository();
    await importBatches(repository, batches);
    // SQLite raises a limit below the current size to the current size.
    await connection.executeScript('PRAGMA max_page_count = 1');
    return repository;
  }

  test.each(Object.keys(WRITES))('%s rejects and loses nothing', async (name) => {
    const repository = await openFullRepository();
    const expected = await exportBatches(repository);
    await expect(WRITES[name](repository)).rejects.toThrow(StorageError);
    expect(await exportBatches(repository)).toEqual(expected);
    expect(await listIntegrityFaults(connection)).toEqual([]);
  });

  test.each(Object.keys(WRITES))('%s succeeds once there is space again', async (name) => {
    const repository = await openFullRepository();
    await expect(WRITES[name](repository)).rejects.toThrow('disk is full');
    await connection.executeScript('PRAGMA max_page_count = 100000');
    await expect(WRITES[name](repository)).resolves.toBeDefined();
  });
});
