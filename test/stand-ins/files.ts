import type {
  FilePicker,
  FileReader,
  FileStore,
  PickedFile,
  ShareOptions,
  Sharing,
} from '../../src/services/files';

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

type FileOperation = keyof FileStore | 'append' | 'commit' | 'read';

export interface MemoryFileStore extends FileStore {
  /** Committed files by name. Tests can read and change it. */
  files: Map<string, Uint8Array>;
  /** Each operation in this set rejects. */
  failingOperations: Set<FileOperation>;
  /** Decreases with each `append`, which rejects as on a full disk when too little is left. */
  freeByteCount: number;
  /** Number of writers that have been neither committed nor aborted. */
  getOpenWriterCount(): number;
}

export function createMemoryFileStore(): MemoryFileStore {
  const openWriters = new Set<Uint8Array[]>();

  function checkOperation(operation: FileOperation): void {
    if (store.failingOperations.has(operation)) throw new Error(`${operation} failed`);
  }

  const store: MemoryFileStore = {
    files: new Map(),
    failingOperations: new Set(),
    freeByteCount: Infinity,
    getOpenWriterCount: () => openWriters.size,

    async createFile(name) {
      checkOperation('createFile');
      const chunks: Uint8Array[] = [];
      openWriters.add(chunks);
      return {
        async append(bytes) {
          checkOperation('append');
          if (bytes.length > store.freeByteCount) throw new Error('No space left on device');
          store.freeByteCount -= bytes.length;
          chunks.push(new Uint8Array(bytes));
        },
        async commit() {
          checkOperation('commit');
          store.files.set(name, new Uint8Array(Buffer.concat(chunks)));
          openWriters.delete(chunks);
        },
        async abort() {
          openWriters.delete(chunks);
        },
      };
    },

    async openFile(name) {
      checkOperation('openFile');
      const bytes = store.files.get(name);
      if (!bytes) throw new Error(`File not found: ${name}`);
      const reader = createMemoryReader(bytes);
      return {
        byteCount: reader.byteCount,
        async read(offset, length) {
          checkOperation('read');
          return reader.read(offset, length);
        },
      };
    },

    async deleteFile(name) {
      checkOperation('deleteFile');
      store.files.delete(name);
    },

    async listFileNames() {
      checkOperation('listFileNames');
      return [...store.files.keys()];
    },
  };
  return store;
}

export interface MemoryPickedFile extends PickedFile {
  isReleased: boolean;
}

/** `read` rejects after `release`, as it does once the picker's copy has been deleted. */
export function createPickedFile(name: string, bytes: Uint8Array): MemoryPickedFile {
  const reader = createMemoryReader(bytes);
  const file: MemoryPickedFile = {
    name,
    byteCount: reader.byteCount,
    isReleased: false,
    async read(offset, length) {
      if (file.isReleased) throw new Error(`File has been released: ${name}`);
      return reader.read(offset, length);
    },
    async release() {
      file.isReleased = true;
    },
  };
  return file;
}

export interface MemoryFilePicker extends FilePicker {
  /** The outcome of `pickFile`: a file, null for a cancelled picker, or an error to reject with. */
  result: PickedFile | Error | null;
}

export function createMemoryFilePicker(): MemoryFilePicker {
  const picker: MemoryFilePicker = {
    result: null,
    async pickFile() {
      if (picker.result instanceof Error) throw picker.result;
      return picker.result;
    },
  };
  return picker;
}

export interface MemorySharing extends Sharing {
  /** With `failing`, `isAvailable` resolves to true and `shareFile` rejects. */
  mode: 'available' | 'unavailable' | 'failing';
  sharedFiles: ({ name: string; bytes: Uint8Array } & ShareOptions)[];
}

export function createMemorySharing(exportStore: MemoryFileStore): MemorySharing {
  const sharing: MemorySharing = {
    mode: 'available',
    sharedFiles: [],
    isAvailable: async () => sharing.mode !== 'unavailable',
    async shareFile(name, options) {
      if (sharing.mode !== 'available') throw new Error(`Sharing is ${sharing.mode}`);
      const bytes = exportStore.files.get(name);
      if (!bytes) throw new Error(`File not found: ${name}`);
      sharing.sharedFiles.push({ name, bytes, ...options });
    },
  };
  return sharing;
}
