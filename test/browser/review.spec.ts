import { expect } from '@playwright/test';

import { test } from '@/test/browser/preview';

test('a double tap on "Keep as it is" discards one change only', async ({ app, page }) => {
  const chooseTier = (name: string) => page.getByRole('radio', { name }).first().click();
  async function press(...names: string[]) {
    for (const name of names) await app.button(name).last().click();
  }
  /** Sync is paused on Free, so both lengthen the task without seeing the other's edit. */
  async function editApart() {
    await press('Developer panel');
    await chooseTier('Free');
    await press('Developer panel');
    await app.bar('Task 1').tap();
    await press('Duration, one more', 'Save');
    await press('Developer panel', 'The other participant edits', 'Developer panel');
    await chooseTier('Premium');
    await press('Developer panel');
  }
  await app.createKitchen(2);
  await press('Share', 'Share via Drive');
  await page.getByLabel('E-mail address').fill('jonas@example.com');
  await press('Invite', 'Close');
  await editApart();
  await editApart();
  await press('Review');
  await expect(app.button('Keep as it is')).toHaveCount(2);

  await app.button('Keep as it is').first().dblclick();

  await expect(app.button('Keep as it is')).toHaveCount(1);
});
