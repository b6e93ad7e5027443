// The device features that the app uses, as interfaces. Entry points supply the implementations.

/** expo-secure-store on a phone. Keys use letters, digits, ".", "-" and "_". Values have any length. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

/** AsyncStorage. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A flat directory that only the app uses. */
export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  /** An address that an Image component can load, or null if there is no such file. */
  getUri(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  delete(name: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Known before the file is read, so that a large one is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's file picker and share sheet. */
export interface FileExchange {
  /** Resolves to no files if the user cancels. */
  pickFiles(options?: { isMultiple?: boolean }): Promise<PickedFile[]>;
  shareFile(name: string, bytes: Uint8Array, mimeType: string): Promise<void>;
}

export interface ImagePicker {
  /** PNG or JPEG bytes within the limits, or null if the user cancels. Rejects if unreadable. */
  pickImage(limits: { maxSidePx: number; maxByteCount: number }): Promise<Uint8Array | null>;
}

export type HapticKind = 'press' | 'snap' | 'error';

export interface Haptics {
  play(kind: HapticKind): void;
}
