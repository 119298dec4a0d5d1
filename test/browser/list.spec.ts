import { expect, type Locator, type Page } from '@playwright/test';

import { middleOf, test } from '@/test/browser/preview';

const FRAME_SECONDS = 0.016;

test.beforeEach(async ({ app, page }) => {
  await app.createKitchen(70);
  await app.button(/^View/).click();
  await page.getByRole('dialog').getByText('List', { exact: true }).click();
  await app.bar('Task 1').hover();
});

const scrollList = (page: Page, top: number) =>
  page.getByTestId('task-list').evaluate((list, to) => (list.scrollTop = to), top);

test('the List shows ten tasks and more at once', async ({ app }) => {
  await expect(app.bar('Task 14')).toBeInViewport({ ratio: 1 });
});

test('the List goes to a task that is added below the screen', async ({ app, page }) => {
  await app.button('Add task').click();
  await page.getByLabel('Name', { exact: true }).fill('Handover');

  await app.button('Save').click();

  await expect(app.bar('Handover')).toBeInViewport({ ratio: 1 });
});

test('the List reopens at the row where it was left', async ({ app, page }) => {
  await scrollList(page, 880);
  await app.bar('Task 22').hover();
  await app.button('Back').click();

  await app.button(/^Kitchen, /).click();

  await expect(app.bar('Task 21')).toBeInViewport({ ratio: 0.9 });
  await expect(app.bar('Task 19')).not.toBeInViewport();
});

async function holdAtBottomEdge(page: Page, grip: Locator) {
  const cdp = await page.context().newCDPSession(page);
  const { x, y } = await middleOf(grip);
  const start = Date.now() / 1000;

  // The list takes the drag's direction from its speed, which a browser gives as zero when moves
  // are over 40 ms apart. So they are dated a frame apart, as a real finger's are.
  for (let frame = 0; frame <= 20; frame++) {
    await cdp.send('Input.dispatchTouchEvent', {
      type: frame === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + ((765 - y) * frame) / 20 }],
      timestamp: start + frame * FRAME_SECONDS,
    });
  }
}

test('a dragged row that is held at the bottom edge scrolls the List', async ({ app, page }) => {
  await holdAtBottomEdge(page, app.button('Reorder Task 3'));

  await expect(app.bar('Task 70')).toBeInViewport({ timeout: 20_000 });
});

test('a row stays under the finger that drags it over several screens', async ({ app, page }) => {
  await scrollList(page, 880);
  await app.bar('Task 22').hover();

  await holdAtBottomEdge(page, app.button('Reorder Task 22'));
  await expect(app.bar('Task 70')).toBeInViewport({ timeout: 20_000 });

  await expect(app.bar('Task 22')).toBeInViewport();
});

test('a swipe on one row closes the row that was open', async ({ app }) => {
  for (const name of ['Task 1', 'Task 2']) {
    const { y } = await middleOf(app.bar(name));
    await app.flick({ x: 250, y }, { x: -210, y: 0 });
    await expect(app.bar(name)).not.toBeInViewport({ ratio: 1 });
  }

  await expect(app.bar('Task 1')).toBeInViewport({ ratio: 1 });
});

for (const [place, x] of [
  ['its name', 250],
  ['its grip', 370],
] as const) {
  test(`a swipe on a row from ${place} shows its actions`, async ({ app, page }) => {
    const { y } = await middleOf(app.bar('Task 1'));

    await app.flick({ x, y }, { x: -210, y: 0 });
    await page.getByText('+1 day').first().click();

    await expect(app.bar('Task 1')).toHaveAccessibleName(/^Task 1, 4 May/);
  });
}

test('a swipe with a mouse opens no sheet', async ({ app, page }) => {
  const { y } = await middleOf(app.bar('Task 1'));

  await page.mouse.move(300, y);
  await Promise.all([page.mouse.down(), page.mouse.move(280, y)]);
  await page.mouse.move(150, y, { steps: 4 });
  await page.mouse.up();

  await page.getByText('+1 day').first().click({ trial: true });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
