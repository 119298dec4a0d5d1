import { gunzipSync, gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { generatedPlan } from '@/dev/samples/generatedPlan';
import { writeEnvelope } from '@/formats/envelope/write';
import { hasImportLink, offerLink, readLink } from '@/formats/link';
import { PlanError } from '@/planning/planError';
import { arbitraryProject, asImported } from '@/test/formats/envelope/arbitraryProject';
import { aProject, aTask } from '@/test/support/builders';

const PREFIX = 'spanwise://import#';
const NAMES = ['基礎工事', '검수', 'تسليم', 'Tile <b>& grout', '=SUM(A1)'];
const kitchen = aProject({ tasks: NAMES.map((name) => aTask({ name })) });
const writeLink = (project) => offerLink(project).link;
const link = writeLink(kitchen);

const linkOf = (content: string | Buffer) => PREFIX + gzipSync(content).toString('base64url');
const namesIn = (text: string) => readLink(text).project.tasks.map(({ name }) => name);

describe('writing', () => {
  test('any project survives a link unchanged but for ids', () => {
    const survives = fc.property(arbitraryProject, (project) => {
      expect(asImported(readLink(writeLink(project)).project)).toEqual(asImported(project));
    });
    fc.assert(survives, { seed: 5, numRuns: 150 });
  });

  test('names in any script come through as typed', () => {
    expect(namesIn(link)).toEqual(NAMES);
  });

  test('the fragment is ordinary gzip in base64url', () => {
    const json = gunzipSync(Buffer.from(link.slice(PREFIX.length), 'base64url')).toString();

    expect(link).toMatch(/^spanwise:\/\/import#[\w-]+$/);
    expect(JSON.parse(json)).toMatchObject({ formatVersion: 2, project: { name: 'Kitchen' } });
  });

  test('60 tasks without notes make a link under 4,000 characters', () => {
    expect(writeLink(generatedPlan(60)).length).toBeLessThan(4000);
  });

  test.each([
    [60, 'fine'],
    [500, 'long'],
    [5000, 'tooLong'],
  ])('the link of %i tasks is %s', (size, fit) => {
    expect(offerLink(generatedPlan(size)).fit).toBe(fit);
  });

  test('a plan that packs small but would inflate past 5 MB must go as a file', () => {
    const notes = '基'.repeat(2000);
    const tasks = Array.from({ length: 900 }, (_, index) => aTask({ name: `T${index}`, notes }));

    expect(offerLink(aProject({ tasks })).fit).toBe('tooLong');
  });
});

describe('finding a link in pasted text', () => {
  test.each([
    ['after other words', `Here is the plan: ${link}`],
    ['in brackets', `(<${link}>).`],
    ['broken across lines', link.replace(/.{12}/g, '$&\r\n')],
    ['quoted in a reply', link.replace(/.{1,60}/g, '> $&\n')],
    ['with invisible breaks', link.replace(/.{30}/g, '$&\u200b')],
    ['with a capital from autocorrect', link.replace('s', 'S')],
    ['pasted twice', link + link],
  ])('%s', (_, text) => {
    expect(hasImportLink(text)).toBe(true);
    expect(namesIn(text)).toEqual(NAMES);
  });

  test('any words may follow any link', () => {
    const opens = fc.property(arbitraryProject, fc.lorem(), (project, words) => {
      const received = readLink(`${writeLink(project)}\n${words}`);

      expect(received.project.settings.name).toBe(project.settings.name);
    });
    fc.assert(opens, { seed: 5, numRuns: 60 });
  });

  test.each(['See you on Monday', 'spanwise://join#abc'])('"%s" holds none', (text) => {
    expect(hasImportLink(text)).toBe(false);
    expect(() => readLink(text)).toThrow(PlanError);
  });
});

describe('refusals', () => {
  test('a link less its last 10 characters is said to be cut short', () => {
    expect(() => readLink(link.slice(0, -10))).toThrow('It was cut short on the way.');
  });

  test('a link cut anywhere is refused', () => {
    for (let length = 0; length < link.length; length++) {
      expect(() => readLink(link.slice(0, length))).toThrow(PlanError);
    }
  });

  test('a link changed anywhere is refused, unless the change leaves the plan as it was', () => {
    const intact = readLink(link);
    for (let place = PREFIX.length; place < link.length; place++) {
      const other = link[place] === 'A' ? '_' : 'A';
      let outcome: unknown;
      try {
        outcome = readLink(link.slice(0, place) + other + link.slice(place + 1));
      } catch (error) {
        outcome = error instanceof PlanError ? 'refused' : error;
      }

      expect(['refused', intact]).toContainEqual(outcome);
    }
  });

  test('a link that inflates to 45 MB is refused', () => {
    const bomb = linkOf(Buffer.alloc(45_000_000, ' '));

    expect(() => readLink(bomb)).toThrow('It holds more than 5 MB.');
  });

  test('a link that inflates to exactly 5 MB opens', () => {
    const envelope = Buffer.alloc(5 * 2 ** 20, ' ');
    envelope.write(writeEnvelope(kitchen, 'file'));

    expect(namesIn(linkOf(envelope))).toEqual(NAMES);
  });

  test('a link of a newer format asks for an update', () => {
    expect(() => readLink(linkOf('{"formatVersion":3}'))).toThrow('Update the app');
  });
});
