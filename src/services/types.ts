import type { HostInstance, View } from 'react-native';

/** Persistent string storage. Every method rejects on failure. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Clipboard {
  /** Resolves to an empty string when the clipboard is empty or the user denies the paste. */
  getText: () => Promise<string>;
  setText: (text: string) => Promise<void>;
}

export interface ExportFile {
  /** File name with extension and without directories. */
  name: string;
  mimeType: 'text/plain' | 'image/png';
  bytes: Uint8Array;
}

/** The system share sheet. Cancelling it resolves like success. Its temporary file is gone by the next launch. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: ExportFile) => Promise<void>;
}

export interface PhotoLibrary {
  /** Requests add-only access and resolves to whether `saveImage` is permitted. */
  requestAddPermission: () => Promise<boolean>;
  saveImage: (file: ExportFile) => Promise<void>;
}

export interface PickedFile {
  name: string;
  mimeType: string | null;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. */
  release: () => void;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageCapture {
  /** Returns a PNG of exactly `size`. `view` must be laid out at `size / PixelRatio.get()` points. */
  capturePng: (view: View, size: PixelSize) => Promise<Uint8Array>;
}

export type HapticKind = 'light' | 'medium' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback: (kind: HapticKind) => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireLock: () => () => void;
}

export interface BackButton {
  /** Sends Android's back action to `handler` until the returned function is called. The newest handler wins. */
  addHandler: (handler: () => void) => () => void;
}

export interface ScreenReader {
  moveFocus: (element: HostInstance) => void;
}

/** Everything that the app needs from the device. Each entry point passes in its own implementations. */
export interface Services {
  storage: KeyValueStorage;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
  filePicker: FilePicker;
  imageCapture: ImageCapture;
  haptics: Haptics;
  wakeLock: WakeLock;
  backButton: BackButton;
  screenReader: ScreenReader;
  createId: () => string;
}
