import { openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

test.each([
  ['2027-05-03', '2027-06-18', '3 May – 18 Jun'],
  ['2027-05-03', '2028-03-18', 'May 2027 – Mar 2028'],
  ['2028-05-03', '2028-06-18', '3 May – 18 Jun 2028'],
])('in 2027, a plan from %s to %s is headed "%s"', async (start, end, dates) => {
  const app = await openProject(aProject({ tasks: [aTask({ start, end })] }));

  expect(app.getByText(`${dates} · 0% done`)).toBeOnTheScreen();
});
