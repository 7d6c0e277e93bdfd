import type { FileStore, FileWriter } from '../services/files';

/** Commits the file `name` when `writeContent` resolves. A failure leaves no partial file. */
export async function writeFile<Result>(
  store: FileStore,
  name: string,
  writeContent: (writer: FileWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await store.createFile(name);
  try {
    const result = await writeContent(writer);
    await writer.commit();
    return result;
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
