import { nameForCopy } from '@/planning/names';

test('a second copy gets a name of its own', () => {
  expect(nameForCopy('Kitchen', ['Kitchen', 'Kitchen copy'], 80)).toBe('Kitchen copy 2');
});

test('a copy of a copy is numbered', () => {
  expect(nameForCopy('Kitchen copy', ['Kitchen copy'], 80)).toBe('Kitchen copy 2');
});

test('the copy of an 80-character name that ends in emoji keeps them whole', () => {
  const name = `${'a'.repeat(72)}🏠🏠🏠🏠`;

  expect(nameForCopy(name, [name], 80)).toBe(`${'a'.repeat(72)}🏠 copy`);
});
