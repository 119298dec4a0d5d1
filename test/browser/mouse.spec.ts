import { expect } from '@playwright/test';

import { middleOf, test } from '@/test/browser/preview';

test.use({ hasTouch: false, viewport: { width: 1194, height: 834 } });

test("a right click opens a bar's menu", async ({ app }) => {
  await app.createKitchen(3);

  await app.bar('Task 2').click({ button: 'right' });

  await expect(app.button('Duplicate')).toBeVisible();
});

test('a trackpad scrolls over a bar without moving it', async ({ app, page }) => {
  await app.createKitchen(30);
  const before = await middleOf(app.bar('Task 2'));

  await page.mouse.move(before.x, before.y);
  await page.mouse.wheel(0, 40);

  await expect.poll(async () => (await middleOf(app.bar('Task 2'))).y).toBeLessThan(before.y - 10);
  await expect(app.bar('Task 2')).toHaveAccessibleName(/, 6 May/);
});

test('dragging the scroll thumb reaches the last row', async ({ app, page }) => {
  await app.createKitchen(300);
  const thumb = await middleOf(page.getByTestId('topRow-thumb'));

  await page.mouse.move(thumb.x, thumb.y);
  await page.mouse.down();
  await page.mouse.move(thumb.x, 830, { steps: 40 });
  await page.mouse.up();

  await expect(app.button('Task 300')).toBeInViewport();
});
