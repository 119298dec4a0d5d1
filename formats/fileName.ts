import { cutToLength } from '@/utils/characters';

/** In code points of up to four bytes, which leaves room in the 255 bytes that a name can have. */
const LONGEST_TITLE = 60;

/** What a file system or a file's URL refuses, and marks that would disguise the extension. */
const UNSAFE = /[\u0000-\u001f\u007f/\\:*?"<>|[\]^\u202a-\u202e\u2066-\u2069]/g;

/** A name that people recognise and every file system takes, such as `Kitchen 2027.pdf`. */
export function fileNameFor(title: string, extension: string): string {
  const words = title
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const longestLength = [...words].slice(0, LONGEST_TITLE).join('').length;
  const shortened = cutToLength(words, longestLength).replace(/[. ]+$/, '');
  return `${shortened || 'Project'}.${extension}`;
}

/** True of the URLs that "Open with" hands to the app. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):/i.test(url);
}
