import { hasJoinLink, readJoinLink, writeJoinLink } from '@/formats/drive/joinLink';

const files = { fileId: '1Ab-c_D', packId: '1Ef_g-H' };

test('a join link holds the ids of both files', () => {
  expect(writeJoinLink(files)).toBe('spanwise://join#1Ab-c_D.1Ef_g-H.v1');
});

test('a join link is found inside a message and across line breaks', () => {
  const message = 'Hello!\nspanwise://join#1Ab-\r\nc_D.1Ef_g-H.v1\n10 am suits me.';

  expect(readJoinLink(message)).toEqual(files);
});

test('a cut join link is recognised and refused', () => {
  const cut = writeJoinLink(files).slice(0, -5);

  expect(hasJoinLink(cut)).toBe(true);
  expect(() => readJoinLink(cut)).toThrow("This link can't be opened.");
});

test.each(['spanwise://import#H4sI', 'app.spanwise:/oauthredirect?code=1'])(
  '%s is no join link',
  (url) => {
    expect(hasJoinLink(url)).toBe(false);
  },
);
