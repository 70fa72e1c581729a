import type { CDPSession, Page } from '@playwright/test';

import { interpolatePoint, type Point } from '@/domain/geometry/point';

const DEFAULT_FRAME_COUNT = 8;
/** Chromium reads a release in motion as a fling, and discards the next tap as the one that stops it. */
const RELEASE_DELAY_MS = 100;

/** Sends real touch events in window coordinates. Playwright itself can only tap. */
export class TouchScreen {
  private touches: Point[] = [];

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Adds a finger at `point` to those already down. */
  async pressFinger(point: Point): Promise<void> {
    await this.dispatchTouches('touchStart', [...this.touches, point]);
  }

  /** Moves every finger to its entry in `destinations`, one event a frame. */
  async moveFingers(destinations: Point[], frameCount = DEFAULT_FRAME_COUNT): Promise<void> {
    const origins = this.touches;
    for (let frame = 1; frame <= frameCount; frame += 1) {
      const touches = origins.map((origin, index) =>
        interpolatePoint(origin, destinations[index], frame / frameCount),
      );
      await this.dispatchTouches('touchMove', touches);
    }
  }

  async releaseFingers(): Promise<void> {
    await this.page.waitForTimeout(RELEASE_DELAY_MS);
    await this.dispatchTouches('touchEnd', []);
  }

  async tapPoint(point: Point): Promise<void> {
    await this.page.touchscreen.tap(point.x, point.y);
    await this.waitForFrame();
  }

  async dragFinger(from: Point, to: Point): Promise<void> {
    await this.pressFinger(from);
    await this.moveFingers([to]);
    await this.releaseFingers();
  }

  private async dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touches: Point[],
  ): Promise<void> {
    this.touches = touches;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touches.map(({ x, y }, id) => ({ x, y, id })),
    });
    await this.waitForFrame();
  }

  private async waitForFrame(): Promise<void> {
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
