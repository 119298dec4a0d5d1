import { noteSentences } from '@/formats/import/noteSentences';
import { previewOf } from '@/test/formats/import/previews';

const sentencesFor = (progress: string[]) =>
  noteSentences(
    previewOf(['Task,Days,Progress', ...progress.map((cell) => `Dig,1,${cell}`)]).notes,
  );

test('two notes of a kind are each spelled out', () => {
  expect(sentencesFor(['soon', 'later'])).toHaveLength(2);
});

test('many notes of a kind are said once, with their rows', () => {
  expect(sentencesFor(['soon', 'soon', 'later', '50', 'soon'])).toEqual([
    'Row 2: “Dig” has “soon” as its progress, so it is at 0%. Likewise rows 3–4, 6.',
  ]);
});
