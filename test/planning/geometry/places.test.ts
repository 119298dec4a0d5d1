import { layoutOf, planOf } from '@/planning/geometry/layout';
import { positionShowingBars } from '@/planning/geometry/places';
import { aProject, aTask, day } from '@/test/support/builders';

test('a bar in a row that is partly scrolled away does not keep the dates from the other bars', () => {
  const [may, september] = [day('2027-05-03'), day('2027-09-01')];
  const later = [...'BCDEFGH'].map((name) => aTask({ name, start: '2027-09-01' }));
  const plan = planOf(aProject({ tasks: [aTask({ name: 'A' }), ...later] }), may);
  const frame = { width: 844, height: 260, textScale: 1, origin: may };
  const layout = layoutOf(frame, { zoom: 'day', pinchedWidth: null }, plan);

  const { middleDay } = positionShowingBars(layout, plan, { middleDay: may, topRow: 0.45 });

  expect(Math.floor(middleDay)).toBe(september);
});
