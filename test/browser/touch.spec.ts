import { expect } from '@playwright/test';

import { YEAR, middleOf, test } from '@/test/browser/preview';

const DAY = 36;
const inMay = (first: number, last: number) =>
  new RegExp(`, ${first} May ${YEAR} to ${last} May ${YEAR},`);

test('a hold and drag moves a bar', async ({ app }) => {
  await app.createKitchen(3);

  await app.drag(await middleOf(app.bar('Task 1')), { x: 2 * DAY, y: 0 }, 600);

  await expect(app.bar('Task 1')).toHaveAccessibleName(inMay(5, 7));
});

test("a drag on a bar's end resizes it", async ({ app }) => {
  await app.createKitchen(3);
  const { x, y } = await middleOf(app.bar('Task 1'));

  await app.drag({ x: x + 1.5 * DAY, y }, { x: DAY, y: 0 }, 160);

  await expect(app.bar('Task 1')).toHaveAccessibleName(inMay(3, 6));
});

test("a flick from an unselected bar's end scrolls and edits nothing", async ({ app }) => {
  await app.createKitchen(3);
  const before = await middleOf(app.bar('Task 2'));

  await app.flick({ x: before.x - 1.5 * DAY, y: before.y }, { x: -120, y: 0 });

  await expect.poll(async () => (await middleOf(app.bar('Task 2'))).x).toBeLessThan(before.x - 60);
  await expect(app.bar('Task 2')).toHaveAccessibleName(inMay(6, 8));
});

test('a diagonal scroll moves the bars both ways, with the names pinned and level', async ({
  app,
}) => {
  await app.createKitchen(30);
  const places = async () => ({
    name: await middleOf(app.button('Task 4')),
    bar: await middleOf(app.bar('Task 4')),
  });
  const before = await places();

  await app.drag({ x: 250, y: 600 }, { x: -100, y: -100 }, 0);

  await expect(async () => {
    const { name, bar } = await places();
    expect(bar.x).toBeLessThan(before.bar.x - 50);
    expect(bar.y).toBeLessThan(before.bar.y - 50);
    expect(name.x).toBe(before.name.x);
    expect(Math.abs(name.y - bar.y)).toBeLessThan(1);
  }).toPass();
});

for (const [place, isSelected, restMs] of [
  ["on a selected bar's handle", true, 0],
  ["with a rest on an unselected bar's end", false, 130],
] as const) {
  test(`a flick up that starts ${place} scrolls and edits nothing`, async ({ app }) => {
    await app.createKitchen(30);
    if (isSelected) {
      await app.bar('Task 1').tap();
      await app.button('Cancel').tap();
      await app.bar('Task 1').hover();
    }
    const { x, y } = await middleOf(app.bar('Task 1'));

    await app.drag({ x: x + 1.5 * DAY + 8, y }, { x: 25, y: -170 }, restMs);

    await expect(app.button('Task 2')).not.toBeInViewport();
    await app.button('Today').click();
    await expect(app.bar('Task 1')).toHaveAccessibleName(inMay(3, 5));
  });
}

test('a row of the list is reordered by its grip', async ({ app, page }) => {
  await app.createKitchen(3);
  await app.button('View: Gantt').tap();
  await page.getByRole('radio', { name: 'List' }).tap();
  await app.button('Reorder Task 1').hover();

  await app.drag(await middleOf(app.button('Reorder Task 1')), { x: 0, y: 60 }, 400);

  await expect(page.getByText(/^Task \d$/)).toHaveText(['Task 2', 'Task 1', 'Task 3']);
});

test('a moved bar is still there after a reload', async ({ app, page }) => {
  await app.createKitchen(30);
  await app.drag(await middleOf(app.bar('Task 1')), { x: DAY, y: 0 }, 600);
  await page.waitForTimeout(1000);

  await page.reload();
  await app.button(/^Kitchen, /).tap();

  await expect(app.bar('Task 1')).toHaveAccessibleName(inMay(4, 6));
});

test('a double tap on Delete does not answer the question that it raises', async ({
  app,
  page,
}) => {
  await app.createKitchen(3);
  await app.button('Back').tap();
  await app.button('Actions for Kitchen').tap();

  await app.button('Delete').dblclick({ position: { x: 300, y: 30 } });

  await expect(page.getByRole('heading', { name: 'Delete “Kitchen”?' })).toBeVisible();
});
