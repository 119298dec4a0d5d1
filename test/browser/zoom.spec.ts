import { expect, type Locator } from '@playwright/test';

import { YEAR, middleOf, test } from '@/test/browser/preview';

const widthOf = async (bar: Locator) => Math.round((await bar.boundingBox())!.width);

test('Fit shows 25 tasks whole, each with its name', async ({ app, page }) => {
  await app.createKitchen(25);

  await page.getByRole('radio', { name: 'Fit' }).tap();

  for (let number = 1; number <= 25; number++) {
    await expect(app.bar(`Task ${number}`)).toBeInViewport({ ratio: 0.99 });
    await expect(app.button(`Task ${number}`)).toBeInViewport({ ratio: 0.99 });
    await expect(app.button(`Task ${number}`)).toHaveCSS('opacity', '1');
  }
});

test('in Fit a hold and drag far from a bar, in its row, moves it', async ({ app, page }) => {
  await app.createKitchen(25);
  await page.getByRole('radio', { name: 'Fit' }).tap();
  await expect.poll(() => widthOf(app.bar('Task 2'))).toBe(15);

  await app.drag({ x: 250, y: (await middleOf(app.bar('Task 2'))).y }, { x: 49, y: 0 }, 600);

  await expect(app.bar('Task 2')).toHaveAccessibleName(new RegExp(`, 16 May ${YEAR} to 18 May`));
});

test('a pinch zooms about the fingers', async ({ app }) => {
  await app.createKitchen(3);
  const { x } = await middleOf(app.bar('Task 1'));

  await app.pinch([x - 100, x + 100], [x - 50, x + 50]);

  await expect.poll(() => widthOf(app.bar('Task 1'))).toBe(54);
  expect((await middleOf(app.bar('Task 1'))).x).toBeCloseTo(x, 0);
});

for (const [pinch, to, width] of [
  ['a small spread', [192, 308], 49],
  ['a spread with one finger held still', [200, 350], 63],
] as const) {
  test(`${pinch} zooms in`, async ({ app, page }) => {
    await app.createKitchen(3);
    await page.getByRole('radio', { name: 'Week' }).tap();
    await expect.poll(() => widthOf(app.bar('Task 1'))).toBe(42);

    await app.pinch([200, 300], [...to]);

    await expect.poll(() => widthOf(app.bar('Task 1'))).toBe(width);
  });
}

test('at 568 by 320 the title and Plan actions are both in sight', async ({ app, page }) => {
  await app.createKitchen(3);

  await page.setViewportSize({ width: 568, height: 320 });

  await expect.poll(async () => (await middleOf(app.button('Share'))).x).toBeGreaterThan(500);
  const title = page.getByRole('heading', { name: 'Kitchen' });
  expect(await title.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await expect(app.button('Plan actions')).toBeInViewport({ ratio: 1 });
});
