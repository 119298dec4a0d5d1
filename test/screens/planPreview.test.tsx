import { offerLink } from '@/formats/link';
import { createFakeLinks } from '@/test/fakes/links';
import { launchApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';
import { numberedTasks } from '@/test/support/drawings';
import type { Task } from '@/types/records.types';

const HIDDEN = { includeHiddenElements: true };

async function previewImport(tasks: Task[]) {
  const links = createFakeLinks();
  links.open(offerLink(aProject({ tasks })).link);
  const app = await launchApp({ links });
  await app.fire(app.getByTestId('plan-preview', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  return app;
}

test('the preview of a long plan shows the rest of its rows when asked', async () => {
  const app = await previewImport(numberedTasks(12));

  await app.press('and 2 more rows');

  expect(app.getByText('Job 12', HIDDEN)).toBeOnTheScreen();
});

test('the preview of an old plan marks nothing as overdue', async () => {
  const app = await previewImport([aTask({ name: 'Dig', start: '2020-01-06' })]);

  expect(app.getByLabelText(/^Dig, .* 0% done$/, HIDDEN)).toBeOnTheScreen();
});
