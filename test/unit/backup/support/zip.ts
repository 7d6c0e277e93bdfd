import { unzipSync, zipSync } from 'fflate';

/** Repacks a backup after `changeEntries` has changed its entries, which are keyed by path. */
export function editEntries(bytes, changeEntries) {
  const entries = unzipSync(bytes);
  changeEntries(entries);
  return zipSync(entries);
}

export function editJson(bytes, relativePath, mapJson) {
  const path = `ibid-backup/${relativePath}`;
  return editEntries(bytes, (entries) => {
    const json = JSON.parse(Buffer.from(entries[path]).toString());
    entries[path] = new Uint8Array(Buffer.from(JSON.stringify(mapJson(json))));
  });
}

export function editRecords(bytes, kind, fields) {
  return editJson(bytes, `records/${kind}-1.json`, (records) =>
    records.map((record) => ({ ...record, ...fields })),
  );
}

/** Overwrites the unpacked size that the central directory declares for an entry. */
export function setDeclaredSize(bytes, relativePath, byteCount) {
  const buffer = Buffer.from(bytes);
  const headerOffset = buffer.lastIndexOf(`ibid-backup/${relativePath}`) - 46;
  buffer.writeUInt32LE(byteCount, headerOffset + 24);
  return buffer;
}
