import * as fc from 'fast-check';

import { duplicateRows } from '@/planning/edits/duplicate';
import { addTasks } from '@/planning/edits/tasks';
import {
  inOrder,
  insertInOrder,
  isOrder,
  mergeInOrder,
  orderAt,
} from '@/planning/outline/ordering';
import { aProject, aTask, edited } from '@/test/support/builders';

test('duplicating a task 16 times changes no other task', () => {
  const before = aProject({ tasks: [aTask({ name: 'A' }), aTask({ name: 'B' })] });
  let after = before;

  for (let copy = 0; copy < 16; copy++) after = edited(after, duplicateRows(['A']));

  expect([after.tasks[0], after.tasks[17]]).toEqual(before.tasks);
});

test('orders stay short when a thousand tasks are added one by one', () => {
  let project = aProject();

  for (let number = 0; number < 1000; number++) {
    project = edited(project, addTasks([aTask({ name: `Task ${number}` })]));
  }

  expect(Math.max(...project.tasks.map(({ order }) => order.length))).toBeLessThan(50);
});

test('numbers give orders that sort as they do', () => {
  const orders = [-65_536, -1.5, -1, 0, 0.25, 1, 9, 10, 1.8e12].map(orderAt);

  expect(orders.slice().sort()).toEqual(orders);
  expect(orders.every(isOrder)).toBe(true);
});

test('rows land where they are put, whoever puts them and also between equal orders', () => {
  const insertion = fc.tuple(fc.nat(), fc.integer({ min: 1, max: 4 }), fc.constantFrom('x', 'y-0'));
  const holds = fc.property(fc.array(insertion, { maxLength: 60, size: 'max' }), (insertions) => {
    let rows = ['a', 'b'].map((id) => ({ id, order: orderAt(0) }));
    for (const [place, count, author] of insertions) {
      const added = Array.from({ length: count }, (_, n) => ({
        id: `${rows.length + n}`,
        order: '',
      }));
      rows = insertInOrder(rows, place % (rows.length + 1), added, author);
    }
    return inOrder(rows) === rows && rows.every(({ order }) => isOrder(order));
  });

  fc.assert(holds, { seed: 3, numRuns: 200 });
});

test('merging rows into a sorted list gives what sorting them all would', () => {
  const places = fc.array(fc.nat(20));
  const holds = fc.property(places, places, (oldPlaces, newPlaces) => {
    const [old, added] = [oldPlaces, newPlaces].map((list, side) =>
      list.map((place, number) => ({ id: `${number} ${side}`, order: orderAt(place) })),
    );

    expect(mergeInOrder(inOrder(old), added)).toEqual(inOrder([...old, ...added]));
  });

  fc.assert(holds, { seed: 1 });
});
