import { createBackup } from '../../../../src/workflows/backup/createBackup';
import { prepareImport } from '../../../../src/workflows/backup/prepareImport';
import {
  createMemoryFilePicker,
  createMemoryFileStore,
  createMemoryReader,
} from '../../../stand-ins/files';
import { createMemoryRepository } from '../../../stand-ins/repository';

const openRepositories = [];

afterEach(() => Promise.all(openRepositories.splice(0).map((repository) => repository.close())));

/** The services of one device. Its clock moves only through `advanceClock`. */
export async function createDevice() {
  let time = Date.UTC(2027, 0, 7, 12);
  const getCurrentTime = () => new Date(time);
  const repository = await createMemoryRepository({ getCurrentTime });
  openRepositories.push(repository);
  return {
    repository,
    archive: createMemoryFileStore(),
    exports: createMemoryFileStore(),
    filePicker: createMemoryFilePicker(),
    siteData: { clear: async () => {} },
    getCurrentTime,
    advanceClock(milliseconds = 60_000) {
      time += milliseconds;
    },
  };
}

export async function createBackupBytes(device, workspace = null) {
  const { fileName } = await createBackup(device, workspace);
  return device.exports.files.get(fileName);
}

export async function importBytes(device, bytes, options = {}) {
  const { runImport } = await prepareImport(device, createMemoryReader(bytes));
  return runImport(options);
}

/** Returns the records of `device` by kind, and its archive files as base64 by name. */
export async function readData({ repository, archive }) {
  const data = {
    workspaces: [],
    savedCopies: [],
    sources: [],
    captures: [],
    trail: [],
    settings: [],
  };
  await repository.exportRecords(null, async ({ kind, records }) => {
    data[kind].push(...records);
  });
  const files = [...archive.files].map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  return { ...data, files: Object.fromEntries(files) };
}
