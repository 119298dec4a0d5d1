import { matchingTasks } from '@/planning/outline/find';
import { aTask } from '@/test/support/builders';

test.each([
  ["mum's", 'Mum’s dress'],
  ['mum’s', "Mum's dress"],
  ['lodz', 'Łódź'],
  ['strasse', 'Hauptstraße'],
  ['soren', 'Call Søren'],
  ['9-5', 'Open 9–5'],
  ['20 m2', 'Tile 20 m²'],
])('%s finds %s', (query, name) => {
  const wanted = aTask({ name });

  expect(matchingTasks([aTask({ name: 'Other' }), wanted], query)).toEqual([wanted]);
});
