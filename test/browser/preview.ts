import { test as base, expect, type Locator, type Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEPS = 8;

/** Far enough ahead that the chart opens on the plan and nothing in it is late. */
export const YEAR = 2100;

async function drive(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints: Point[]) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  return {
    button,
    bar: (name: string) => button(new RegExp(`^${name}, .*% done`)),

    /** Makes "Kitchen" as a user would, with tasks of three days each from 3 May. */
    async createKitchen(taskCount: number) {
      await page.goto('/?tier=premium');
      await button('Create your first project').click();
      await page.getByLabel('Name').fill('Kitchen');
      await button('Create').click();
      await button('Type or paste a list').click();
      await page
        .getByLabel('Task names')
        .fill(Array.from({ length: taskCount }, (_, index) => `Task ${index + 1}`).join('\n'));
      await button(/^Start, /).click();
      await page.getByLabel('Start', { exact: true }).fill(`${YEAR}-05-03`);
      await page.getByLabel('Days each', { exact: true }).fill('3');
      await button(`Add ${taskCount} tasks`).click();
      // Day begins at the plan's start when it follows Fit, and keeps the middle date otherwise.
      for (const name of ['Fit', 'Day']) await page.getByRole('radio', { name }).click();
      await expect(this.bar('Task 1')).toBeInViewport({ ratio: 1 });
      await this.bar('Task 1').hover();
    },

    async drag(from: Point, by: Point, restMs: number) {
      await touch('touchStart', from);
      await page.waitForTimeout(restMs);
      for (let step = 1; step <= STEPS; step++) {
        await touch('touchMove', {
          x: from.x + (by.x * step) / STEPS,
          y: from.y + (by.y * step) / STEPS,
        });
      }
      await touch('touchEnd');
    },

    /** Sent without waiting between events, so that a busy machine cannot turn it into a rest. */
    async flick(from: Point, by: Point) {
      const moves = [1, 2, 3].map((step) => ({
        x: from.x + (by.x * step) / 3,
        y: from.y + (by.y * step) / 3,
      }));
      await Promise.all([touch('touchStart', from), touch('touchMove', moves[0])]);
      for (const point of moves.slice(1)) await touch('touchMove', point);
      await touch('touchEnd');
    },

    /** Takes the x of each finger, before and after. */
    async pinch(from: number[], to: number[]) {
      const fingers = (share: number) =>
        from.map((x, id) => ({ id, x: x + (to[id] - x) * share, y: 600 }));
      await touch('touchStart', ...fingers(0));
      for (let step = 1; step <= STEPS; step++) await touch('touchMove', ...fingers(step / STEPS));
      await touch('touchEnd');
    },
  };
}

export async function middleOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export const test = base.extend<{ app: Awaited<ReturnType<typeof drive>> }>({
  async app({ page }, run) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await run(await drive(page));
    expect(errors).toEqual([]);
  },
});
