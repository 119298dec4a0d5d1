import { expect } from '@playwright/test';

import { test } from '@/test/browser/preview';

test('the chart follows a plan that is shifted five months', async ({ app, page }) => {
  await app.createKitchen(3);
  await app.button('Plan actions').click();
  await app.button(/^Shift the plan/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('153');

  await app.button('Move 3 tasks').click();

  await expect(app.button(/^Task 1, 3 October/)).toBeInViewport();
});

test('a tap on a control goes through just after a fling', async ({ app, page }) => {
  await app.createKitchen(40);
  const fit = page.getByRole('radio', { name: 'Fit' });

  await app.flick({ x: 350, y: 700 }, { x: -150, y: -400 });
  await fit.tap();

  await expect(fit).toBeChecked();
});
