import { layoutOf, planOf } from '@/planning/geometry/layout';
import { startingPosition } from '@/planning/geometry/places';
import { anchorOf, windowAround } from '@/planning/geometry/viewport';
import { aProject, aTask, day } from '@/test/support/builders';

const TODAY = day('2030-01-01');
const tasks = Array.from({ length: 60 }, (_, row) =>
  aTask({ name: `Task ${row}`, start: row < 59 ? '2027-05-03' : '2027-08-02' }),
);
const plan = planOf(aProject({ tasks }), TODAY);
const frame = { width: 390, height: 672, textScale: 1, origin: TODAY };
const layout = layoutOf(frame, { zoom: 'fit', pinchedWidth: null }, plan);

test('a long plan that is over first opens at its top in Fit', () => {
  expect(startingPosition(layout, plan).topRow).toBe(0);
});

test('a scroll that overshoots the top mounts the same rows as the top', () => {
  const windowAt = (topRow: number) =>
    windowAround(layout, anchorOf(layout, { middleDay: TODAY, topRow }));

  expect(windowAt(-80)).toEqual(windowAt(0));
});
