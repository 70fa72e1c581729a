import { randomUUID } from 'node:crypto';
import type { View } from 'react-native';

import type {
  BackButton,
  Clipboard,
  ExportFile,
  FilePicker,
  HapticKind,
  Haptics,
  ImageCapture,
  PhotoLibrary,
  PickedFile,
  PixelSize,
  Services,
  ShareSheet,
  WakeLock,
} from '@/services/types';

import { buildBlankPng } from './blankPng';
import { createFakeStorage } from './fakeStorage';

class FakeClipboard implements Clipboard {
  text = '';
  rejectsCalls = false;

  getText = async (): Promise<string> => {
    if (this.rejectsCalls) throw new Error('clipboard.rejectsCalls is true');
    return this.text;
  };

  setText = async (text: string): Promise<void> => {
    if (this.rejectsCalls) throw new Error('clipboard.rejectsCalls is true');
    this.text = text;
  };
}

class FakeShareSheet implements ShareSheet {
  sharedTexts: string[] = [];
  sharedFiles: ExportFile[] = [];
  rejectsCalls = false;

  shareText = async (text: string): Promise<void> => {
    if (this.rejectsCalls) throw new Error('shareSheet.rejectsCalls is true');
    this.sharedTexts.push(text);
  };

  shareFile = async (file: ExportFile): Promise<void> => {
    if (this.rejectsCalls) throw new Error('shareSheet.rejectsCalls is true');
    this.sharedFiles.push(file);
  };
}

class FakePhotoLibrary implements PhotoLibrary {
  isPermitted = true;
  savedFiles: ExportFile[] = [];
  rejectsCalls = false;

  requestAddPermission = async (): Promise<boolean> => this.isPermitted;

  saveImage = async (file: ExportFile): Promise<void> => {
    if (!this.isPermitted) throw new Error('photoLibrary.isPermitted is false');
    if (this.rejectsCalls) throw new Error('photoLibrary.rejectsCalls is true');
    this.savedFiles.push(file);
  };
}

class FakeFilePicker implements FilePicker {
  /** The result of `pickFile`. Null is a cancelled picker. */
  nextFile: PickedFile | null = null;
  rejectsCalls = false;

  pickFile = async (): Promise<PickedFile | null> => {
    if (this.rejectsCalls) throw new Error('filePicker.rejectsCalls is true');
    return this.nextFile;
  };
}

class FakeImageCapture implements ImageCapture {
  requestedSizes: PixelSize[] = [];
  rejectsCalls = false;

  capturePng = async (_view: View, size: PixelSize): Promise<Uint8Array> => {
    if (this.rejectsCalls) throw new Error('imageCapture.rejectsCalls is true');
    this.requestedSizes.push(size);
    return buildBlankPng(size);
  };
}

class FakeHaptics implements Haptics {
  playedKinds: HapticKind[] = [];

  playFeedback = (kind: HapticKind): void => {
    this.playedKinds.push(kind);
  };
}

class FakeWakeLock implements WakeLock {
  activeLockCount = 0;

  acquireLock = (): (() => void) => {
    this.activeLockCount += 1;
    return () => {
      this.activeLockCount -= 1;
    };
  };
}

class FakeBackButton implements BackButton {
  private handlers = new Set<() => void>();

  addHandler = (handler: () => void): (() => void) => {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  };

  /** Calls the newest handler and returns whether there was one. */
  pressBack = (): boolean => {
    const newestHandler = [...this.handlers].at(-1);
    newestHandler?.();
    return newestHandler !== undefined;
  };
}

export interface FakeServices extends Services {
  storage: ReturnType<typeof createFakeStorage>;
  clipboard: FakeClipboard;
  shareSheet: FakeShareSheet;
  photoLibrary: FakePhotoLibrary;
  filePicker: FakeFilePicker;
  imageCapture: FakeImageCapture;
  haptics: FakeHaptics;
  wakeLock: FakeWakeLock;
  backButton: FakeBackButton;
}

/** Returns services that record their calls. Pass the `storage` of an earlier launch to relaunch on its data. */
export function createFakeServices(storage = createFakeStorage()): FakeServices {
  return {
    storage,
    clipboard: new FakeClipboard(),
    shareSheet: new FakeShareSheet(),
    photoLibrary: new FakePhotoLibrary(),
    filePicker: new FakeFilePicker(),
    imageCapture: new FakeImageCapture(),
    haptics: new FakeHaptics(),
    wakeLock: new FakeWakeLock(),
    backButton: new FakeBackButton(),
    screenReader: { moveFocus: () => undefined },
    createId: () => randomUUID(),
  };
}

interface FakePickedFile extends PickedFile {
  wasRead: boolean;
  wasReleased: boolean;
}

/** Returns a value for `filePicker.nextFile`. A string `content` is encoded as UTF-8. */
export function buildPickedFile(
  content: string | Uint8Array,
  overrides: Partial<PickedFile> = {},
): FakePickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  const file: FakePickedFile = {
    name: 'board.txt',
    mimeType: 'text/plain',
    sizeBytes: bytes.length,
    wasRead: false,
    wasReleased: false,
    readBytes: async () => {
      file.wasRead = true;
      return bytes;
    },
    release: () => {
      file.wasReleased = true;
    },
    ...overrides,
  };
  return file;
}
