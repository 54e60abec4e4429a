import type { CDPSession, Locator, Page } from 'playwright-core';

import type { Point } from '../../src/keyboard/touch/gestures';

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`locator is not visible: ${locator}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Touches that stay down, which Playwright's own `tap` cannot do. */
export class Touchscreen {
  private constructor(private readonly session: CDPSession) {}

  static async connect(page: Page): Promise<Touchscreen> {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  /** `points` lists every finger that is down afterwards, in the order in which they landed. */
  async sendTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
