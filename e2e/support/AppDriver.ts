import { expect, type Locator, type Page } from '@playwright/test';

import type { BoardDocument } from '@/domain/board/types';
import { type Bounds, getBoundsCenter } from '@/domain/geometry/bounds';
import { measureDistance, type Point } from '@/domain/geometry/point';

import { readStoredDocuments, type StoredData, writeDatabase } from './database';
import { countPixels } from './pixels';
import type { TouchScreen } from './TouchScreen';

/** Spans the gaps of a dashed line. */
const COLOR_SAMPLE_SIZE_PT = 6;
/** Admits a thin, slightly translucent stroke. */
const STROKE_COLOR_TOLERANCE = 40;

interface LaunchOptions extends StoredData {
  path?: string;
}

type ControlRole = 'button' | 'radio' | 'switch' | 'tab' | 'textbox' | 'slider';

/** Operates the preview as a user does: by role and label, and by touch at board coordinates. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly touch: TouchScreen,
  ) {}

  async launchApp(options: LaunchOptions = {}): Promise<void> {
    await this.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await this.page.goto('/blank');
    await writeDatabase(this.page, options);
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

  /** Finds a labelled part of the board, such as a token or the sight line. */
  getDrawing(name: string | RegExp): Locator {
    return this.page.getByRole('img', { name, exact: true });
  }

  /** Waits until every open sheet has finished sliding in. */
  async waitForSheets(): Promise<void> {
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[role="dialog"]')].every(
        (sheet) => new DOMMatrix(getComputedStyle(sheet).transform).isIdentity,
      ),
    );
  }

  async tapControl(role: ControlRole, name: string | RegExp): Promise<void> {
    const control = this.getControl(role, name);
    await control.waitFor();
    await this.waitForSheets();
    await control.tap();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapControl('button', name);
  }

  async chooseMenuItem(name: string): Promise<void> {
    await this.tapButton('Menu');
    await this.page.getByRole('dialog', { name: 'Menu' }).waitFor();
    await this.waitForSheets();
    await this.tapButton(name);
  }

  async chooseOption(name: string): Promise<void> {
    await this.tapControl('radio', name);
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.getControl('textbox', name).fill(text);
  }

  async getBounds(locator: Locator): Promise<Bounds> {
    await expect(locator).toBeVisible();
    await this.waitForSheets();
    return locator.evaluate((element) => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return { minX: left, minY: top, maxX: right, maxY: bottom };
    });
  }

  async getCenter(locator: Locator): Promise<Point> {
    return getBoundsCenter(await this.getBounds(locator));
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

  /** Returns the current zoom in points per inch. */
  async getBoardScale(): Promise<number> {
    return measureDistance(
      await this.toWindowPoint({ x: 0, y: 0 }),
      await this.toWindowPoint({ x: 1, y: 0 }),
    );
  }

  async tapBoard(point: Point): Promise<void> {
    await this.touch.tapPoint(await this.toWindowPoint(point));
  }

  async dragBoard(from: Point, to: Point): Promise<void> {
    await this.touch.dragFinger(await this.toWindowPoint(from), await this.toWindowPoint(to));
  }

  /** Drags like `dragBoard`, and leaves the finger down. */
  async holdDrag(from: Point, to: Point): Promise<void> {
    const destination = await this.toWindowPoint(to);
    await this.touch.pressFinger(await this.toWindowPoint(from));
    await this.touch.moveFingers([destination]);
  }

  /** Returns whether the screen shows `color` at the board's `point`, within `tolerance` per channel. */
  async hasColorAt(point: Point, color: string, tolerance = STROKE_COLOR_TOLERANCE): Promise<boolean> {
    const { x, y } = await this.toWindowPoint(point);
    const pixelRatio = await this.page.evaluate(() => devicePixelRatio);
    const size = Math.round(COLOR_SAMPLE_SIZE_PT * pixelRatio);
    const area = {
      x: Math.round(x * pixelRatio - size / 2),
      y: Math.round(y * pixelRatio - size / 2),
      width: size,
      height: size,
    };
    return (await countPixels(this.page, await this.page.screenshot(), { color, tolerance, area })) > 0;
  }

  /** Reloads once autosave has stored a document for which `isUpToDate` holds. */
  async reloadWhenSaved(isUpToDate: (document: BoardDocument) => boolean): Promise<void> {
    await expect.poll(async () => (await readStoredDocuments(this.page)).some(isUpToDate)).toBe(true);
    await this.page.reload();
  }
}
