import { cutToLength } from '@/utils/characters';

test.each([
  ['an emoji', 'Home🏠', 5],
  ['a flag', 'Home🇵🇱', 6],
  ['a family', 'Home👨‍👩‍👧', 9],
  ['a skin tone', 'Home👍🏽', 6],
  ['a letter and its accent', 'Homee\u0301', 5],
])('text is not cut inside %s', (_what, text, limit) => {
  expect(cutToLength(text, limit)).toBe('Home');
});

test('text that is cut keeps its line breaks', () => {
  expect(cutToLength('One\nTwo\nThree', 7)).toBe('One\nTwo');
});
