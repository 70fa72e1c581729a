import { expect, type Locator, type Page } from '@playwright/test';

import type { BoardDocument } from '@/domain/board/types';
import type { Point } from '@/domain/geometry/point';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { createPersistence } from '@/storage/createPersistence';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import type { TouchScreen } from './TouchScreen';

interface LaunchOptions {
  documents?: BoardDocument[];
  preferences?: Partial<Preferences>;
  /** Raw storage values, written over those of `documents`. */
  entries?: Record<string, string>;
  path?: string;
}

type ControlRole = 'button' | 'radio' | 'switch' | 'tab' | 'textbox' | 'slider';

async function createStorageEntries({
  documents = [],
  preferences,
  entries,
}: LaunchOptions): Promise<[string, string][]> {
  const storage = createFakeStorage();
  const persistence = createPersistence(storage, () => undefined);
  await persistence.loadLibrary();
  documents.forEach(persistence.saveDocument);
  if (preferences) persistence.savePreferences({ ...DEFAULT_PREFERENCES, ...preferences });
  await persistence.flushWrites();
  return Object.entries({ ...Object.fromEntries(storage.entries), ...entries });
}

/** Runs in the page. The database and store names are idb-keyval's defaults. */
function writeDatabase(entries: [string, string][]): Promise<unknown> {
  return new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      for (const [key, value] of entries) transaction.objectStore('keyval').put(value, key);
      transaction.oncomplete = resolve;
    };
  });
}

/** Operates the preview as a user does: by role and label, and by touch at board coordinates. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly touch: TouchScreen,
  ) {}

  async launchApp(options: LaunchOptions = {}): Promise<void> {
    await this.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await this.page.goto('/blank');
    await this.page.evaluate(writeDatabase, await createStorageEntries(options));
    await this.page.unrouteAll();
    await this.page.goto(options.path ?? '/');
  }

  async launchBoard(document: BoardDocument, suffix = '', options: LaunchOptions = {}): Promise<void> {
    const documents = [document, ...(options.documents ?? [])];
    await this.launchApp({ ...options, documents, path: `/board/${document.board.id}${suffix}` });
  }

  getControl(role: ControlRole, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens below the current one in the stack. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).tap();
  }

  async chooseOption(name: string): Promise<void> {
    await this.getControl('radio', name).tap();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.getControl('textbox', name).fill(text);
  }

  async getCenter(locator: Locator): Promise<Point> {
    await expect(locator).toBeVisible();
    return locator.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
  }

  /** Converts board inches to window coordinates, through the transform that the camera applies. */
  toWindowPoint({ x, y }: Point): Promise<Point> {
    const world = this.page.getByTestId('board-world').filter({ visible: true });
    return world.evaluate(
      (element, point) => {
        const { left, top } = element.getBoundingClientRect();
        const scale = new DOMMatrix(getComputedStyle(element).transform).a;
        return { x: left + point.x * scale, y: top + point.y * scale };
      },
      { x, y },
    );
  }

  async tapBoard(point: Point): Promise<void> {
    await this.touch.tapPoint(await this.toWindowPoint(point));
  }

  async dragBoard(from: Point, to: Point): Promise<void> {
    await this.touch.dragFinger(await this.toWindowPoint(from), await this.toWindowPoint(to));
  }
}
