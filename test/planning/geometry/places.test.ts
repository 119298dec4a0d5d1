import { layoutOf, planOf } from '@/planning/geometry/layout';
import { startingPosition } from '@/planning/geometry/places';
import { aProject, aTask, day } from '@/test/support/builders';

test('a long plan that is over first opens at its top in Fit', () => {
  const today = day('2030-01-01');
  const tasks = Array.from({ length: 60 }, (_, row) =>
    aTask({ name: `Task ${row}`, start: row < 59 ? '2027-05-03' : '2027-08-02' }),
  );
  const plan = planOf(aProject({ tasks }), today);
  const frame = { width: 390, height: 672, textScale: 1, origin: today };
  const layout = layoutOf(frame, { zoom: 'fit', pinchedWidth: null }, plan);

  expect(startingPosition(layout, plan).topRow).toBe(0);
});
