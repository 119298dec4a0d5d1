import { createFakeBilling } from '@/dev/fakeBilling';
import { unconnectedBilling } from '@/services/billing.service';
import { launchApp, openProject, wait, type RunningApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const tierOf = (app: RunningApp) => app.stores.entitlement.getState().tier;

async function openUpgrade(preset: Parameters<typeof createFakeBilling>[0] = {}) {
  const app = await launchApp({ billing: createFakeBilling(preset) });
  await app.press('Upgrade or restore purchases');
  return app;
}

test('a second free project opens Upgrade, which names what was tapped', async () => {
  const app = await launchApp({ projects: [aProject()], tier: 'free' });

  await app.press('New project');

  expect(app.getByText('Premium unlocks: More than 1 project')).toBeOnTheScreen();
});

test('after a purchase the user is back in the editor with the draft intact', async () => {
  const app = await openProject(aProject({ tasks: [aTask({ name: 'Tiling' })] }), { tier: 'free' });
  await app.press('Tiling');
  await app.type('Notes', 'Grey grout');

  await app.press('Add checklist item', 'Buy Premium');

  expect(tierOf(app)).toBe('premium');
  expect(app.getByLabelText('Notes')).toHaveDisplayValue('Grey grout');
});

test('a Premium owner is offered Pro at the reduced price', async () => {
  const app = await openUpgrade({ tier: 'premium' });

  expect(app.getByText('£9.99')).toBeOnTheScreen();
  expect(app.getByText('Reduced from £16.99 because you own Premium')).toBeOnTheScreen();
});

test('a cancelled purchase changes nothing', async () => {
  const app = await openUpgrade({ behaviour: 'cancel' });

  await app.press('Buy Pro');

  expect(app.getByText('Purchase cancelled')).toBeOnTheScreen();
  expect(tierOf(app)).toBe('free');
});

async function buyingSlowly() {
  const app = await openUpgrade();
  app.services.billing.controls.setState({ behaviour: 'slow' });

  await app.press('Buy Pro');
  return app;
}

test('a slow purchase shows that it is working', async () => {
  const app = await buyingSlowly();

  expect(app.control('Buy Pro')).toBeBusy();
});

test('a slow purchase goes through in the end', async () => {
  const app = await buyingSlowly();

  await wait(3000);

  expect(tierOf(app)).toBe('pro');
});

test('Restore on a fresh install unlocks a tier bought elsewhere', async () => {
  const app = await openUpgrade({ boughtElsewhere: 'pro' });

  await app.press('Restore purchases');

  expect(tierOf(app)).toBe('pro');
});

test('Restore says so when there is no purchase', async () => {
  const app = await openUpgrade();

  await app.press('Restore purchases');

  expect(app.getByText('No purchase was found')).toBeOnTheScreen();
});

test('Restore says so when Pro is wanted and only Premium was bought', async () => {
  const app = await openProject(aProject({ tasks: [aTask()] }), { tier: 'premium' });

  await app.press('Share', 'Export PDF', 'Restore purchases');

  expect(app.getByText('No Pro purchase was found')).toBeOnTheScreen();
});

test('the release billing shows "Try again later" and sells nothing', async () => {
  const app = await launchApp({ billing: unconnectedBilling });

  await app.press('Upgrade or restore purchases');

  expect(app.getByText('Try again later')).toBeOnTheScreen();
  expect(app.control('Buy Pro')).toBeDisabled();
});

test.each([
  ['unreachable', 'pro'],
  ['success', 'free'],
] as const)(
  'a cached Pro meets a store that knows no purchase (%s) and ends as %s',
  async (behaviour, tier) => {
    const first = await launchApp({ tier: 'pro' });
    await first.quit();

    const app = await launchApp({
      keyValue: first.services.keyValue,
      billing: createFakeBilling({ behaviour }),
    });

    expect(tierOf(app)).toBe(tier);
  },
);
