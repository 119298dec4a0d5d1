import { initialsAmong, initialsOf } from '@/planning/people/initials';
import { isSamePerson, peopleOn, spelledAsKnown } from '@/planning/people/names';
import { aTask } from '@/test/support/builders';

test.each([
  ['Sam Jones', '  sam   JONES '],
  ['Strauß', 'STRAUSS'],
  ['Νίκος', 'ΝΊΚΟΣ'],
  ['İlker', 'ilker'],
  ['Ren\u00e9', 'Rene\u0301'],
])('%s and %s are one person', (a, b) => {
  expect(isSamePerson(a, b)).toBe(true);
});

test('an accent makes another person', () => {
  expect(isSamePerson('René', 'Rene')).toBe(false);
});

test('typed names take the spelling already in use, once each', () => {
  expect(spelledAsKnown(['tiler', ' Ann  Lee', 'TILER', ' '], ['Tiler'])).toEqual([
    'Tiler',
    'Ann Lee',
  ]);
});

test('the people of a plan are listed once, in alphabetical order', () => {
  const tasks = [aTask({ people: ['Zoe', 'Émile'] }), aTask({ people: ['zoe', 'bob'] })];
  expect(peopleOn(tasks)).toEqual(['bob', 'Émile', 'Zoe']);
});

test.each([
  ['Electrician', 'EL'],
  ['sam van der Berg', 'SB'],
  ['Sam (tiler)', 'ST'],
  ['E\u0301mile', 'E\u0301M'],
  ['Q', 'Q'],
  ['田中 太郎', '田'],
  ['محمد علي', 'مع'],
  ['किरण', 'किर'],
  ['👷🏽‍♀️ Crew', '👷🏽‍♀️'],
  ['<b>&', 'B'],
  ['?', '?'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('people who would share initials get different ones', () => {
  const initials = initialsAmong(['Painter', 'Plasterer', 'Plumber']);
  expect([...initials.values()]).toEqual(['PA', 'PS', 'PM']);
});
