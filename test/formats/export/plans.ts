import { gapFields } from '@/planning/dependencies/gaps';
import { saveBaseline } from '@/planning/progress/baseline';
import { aLink, aProject, aTask, day, edited } from '@/test/support/builders';

export const projectWith = (task: Parameters<typeof aTask>[0]) =>
  aProject({ tasks: [aTask(task)] });

/** From a Friday to the Monday after it. */
export const overTheWeekend = projectWith({
  start: '2027-05-07',
  end: '2027-05-10',
  runsOnDaysOff: true,
});

export function pairWithGap(gap: number) {
  return aProject({
    tasks: [aTask({ name: 'Plaster' }), aTask({ name: 'Paint', start: '2027-05-17' })],
    dependencies: [{ ...aLink('Plaster', 'Paint'), ...gapFields(gap) }],
  });
}

/** Planned for 3 to 4 May, and now on the 10th. */
export const slipped = {
  ...projectWith({ start: '2027-05-10' }),
  baselines: edited(projectWith({ end: '2027-05-04' }), saveBaseline(day('2027-05-03'))).baselines,
};
