/** Random access to a file's bytes, so that a large file is never in memory at once. */
export interface FileReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** The file appears under its name only after `commit`, replacing any file with that name. */
export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  commit(): Promise<void>;
  abort(): Promise<void>;
}

/** A flat directory of files. */
export interface FileStore {
  createFile(name: string): Promise<FileWriter>;
  /** Rejects when the file does not exist. */
  openFile(name: string): Promise<FileReader>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

export interface PickedFile extends FileReader {
  name: string;
  /** Deletes the picker's temporary copy. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(mimeType: string): Promise<PickedFile | null>;
}

export interface ShareOptions {
  mimeType: string;
  /** Window rectangle that the iPad share popover points at. */
  anchor?: { x: number; y: number; width: number; height: number };
}

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Opens the share sheet for a file in `Services.exports`. Also resolves when cancelled. */
  shareFile(name: string, options: ShareOptions): Promise<void>;
}
