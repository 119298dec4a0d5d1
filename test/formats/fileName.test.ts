import { fileNameFor, isFileUrl } from '@/formats/fileName';

test.each([
  ['Kitchen 2027', 'Kitchen 2027.json'],
  ['基礎工事', '基礎工事.json'],
  ['Flat 3/4: "phase" 2?', 'Flat 3 4 phase 2.json'],
  ['../../secrets', 'secrets.json'],
  ['Two\nlines.', 'Two lines.json'],
  ['???', 'Project.json'],
])('the project %j is saved as %j', (title, name) => {
  expect(fileNameFor(title, 'json')).toBe(name);
});

test('a long name is cut between characters, to fit in 255 bytes', () => {
  expect(fileNameFor('🏠'.repeat(80), 'json')).toBe(`${'🏠'.repeat(60)}.json`);
});

test.each([
  ['file:///Inbox/Kitchen.json', true],
  ['content://mail/attachments/7', true],
  ['spanwise://import#file:', false],
])('%s is the URL of a file: %s', (url, isFile) => {
  expect(isFileUrl(url)).toBe(isFile);
});
