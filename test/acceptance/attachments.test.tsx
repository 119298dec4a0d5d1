import { openProject } from '@/test/support/app';
import { aProject, aTask, anImage } from '@/test/support/builders';
import { barAt, days, holdAndDrag } from '@/test/support/finger';

const tasks = [aTask({ name: 'Tiling', start: '2027-05-06', end: '2027-05-07' })];

test('7: a reminder for the day before the start moves a week along with its task', async () => {
  const app = await openProject(aProject({ tasks }), { tier: 'premium' });
  const pending = () => app.services.notifier.scheduled().map(({ fireAt }) => new Date(fireAt));
  await app.press('Tiling', 'Add reminder', 'Day before start', 'Save');
  expect(pending()).toEqual([new Date('2027-05-05T09:00')]);

  await holdAndDrag(barAt(app, 'Tiling').middle, days(7));

  expect(pending()).toEqual([new Date('2027-05-12T09:00')]);
});

test('8: an eleventh image is refused with the limit message', async () => {
  const images = Array.from({ length: 10 }, () => anImage('Tiling'));
  const app = await openProject(aProject({ tasks, images }), { tier: 'premium' });

  await holdAndDrag(barAt(app, 'Tiling').middle, 0);
  await app.press('Attach image');

  expect(app.getByText('Up to 10 images per project.')).toBeOnTheScreen();
  expect(app.project().images).toHaveLength(10);
});
