import * as fc from 'fast-check';

import { IMPORT_LIMITS } from '@/constants/limits';
import { decodeText } from '@/formats/import/decodeText';
import { parsePlan } from '@/formats/import/parsePlan';
import { PlanError } from '@/planning/planError';
import { previewOf } from '@/test/formats/import/previews';

test('UTF-8 is decoded without its byte-order mark', () => {
  expect(decodeText(new TextEncoder().encode('\ufeff基礎工事'))).toBe('基礎工事');
});

test.each([
  ['Windows-1252', [0x63, 0x61, 0x66, 0xe9, 0x2c], /not UTF-8.*CSV UTF-8/],
  ['.mpp', [0xd0, 0xcf, 0x11, 0xe0], /\.mpp.*XML Format/],
])('a %s file is told how to save it', (_, bytes, message) => {
  expect(() => decodeText(Uint8Array.from(bytes))).toThrow(message);
});

test.each([
  ['a calendar file', 'BEGIN:VCALENDAR\r\n'],
  ['a PDF', '%PDF-1.7\n\xe2'],
  ['a picture', '\x89PNG\r\n'],
  ['a picture', '\xff\xd8\xff\xe0'],
])('%s is called what it is', (kind, start) => {
  expect(() => decodeText(Uint8Array.from(start, (byte) => byte.charCodeAt(0)))).toThrow(
    `This is ${kind}`,
  );
});

test('a file over the size limit is refused', () => {
  expect(() => decodeText(new Uint8Array(IMPORT_LIMITS.fileBytes + 1))).toThrow('up to 25 MB');
});

test.each([
  ['an empty file', '', 'No plan was found'],
  ['prose', 'Hello Jo,\nsee you soon', 'No plan was found'],
  ['JSON', '[{"name":"Dig","start":"2027-05-03"}]', 'No plan was found'],
  ['UTF-16', 'T\0a\0s\0k\0', 'not UTF-8'],
  ['an unclosed quote', 'Task,Start\n"Dig,2027-05-03\nPour,2027-05-04', 'Row 2 has a quotation'],
  ['too many rows', `Task,Days\n${'Dig,1\n'.repeat(20_001)}`, 'Up to 20,000 tasks'],
  [
    'too many XML tasks',
    `<project><tasks>${'<task id="1"/>'.repeat(20_001)}</tasks></project>`,
    'Up to 20,000 tasks',
  ],
  [
    'too many tasks, before the XML is parsed',
    `<Project><Tasks>${'<Task>'.repeat(20_001)}`,
    'Up to 20,000 tasks',
  ],
  [
    'XML that nests without end',
    `<project><tasks>${'<task>'.repeat(200)}${'</task>'.repeat(200)}</tasks></project>`,
    'damaged',
  ],
  ['XML that is cut short', '<Project><Tasks><Task><Name>Dig</Name></Task>', 'cut short'],
  ['XML with entities', '<!DOCTYPE p [<!ENTITY a "aa">]><project name="&a;"/>', 'entities'],
  ['XML of another kind', '<?xml version="1.0"?><Workbook/>', 'not a Microsoft Project'],
  ['a plan without tasks', '<Project><Tasks/></Project>', 'holds no tasks'],
])('%s is refused with its cause', (_, text, message) => {
  expect(() => parsePlan(text)).toThrow(message);
});

test.each([
  ['a date', 'Dig,2207-05-03,1'],
  ['a duration', 'Dig,2027-05-03,999999'],
])('%s that passes the year 2200 is named by row', (_, row) => {
  expect(previewOf(['Task,Start,Duration', row]).problem).toBe(
    'Dates must lie between 1900 and 2200. Correct “Dig” in row 2.',
  );
});

test('any jumble of cells gives a sound preview or a refusal for the user', () => {
  const cell = fc.constantFrom(
    ...['Task', 'Start', 'End', 'Phase', 'WBS', 'Parent', 'Predecessors', 'Duration', 'ID'],
    ...[
      '',
      '',
      ' ',
      'Dig',
      '  Pour',
      '1',
      '1.1',
      '2SS-3d',
      '3/5/27',
      '2027-05-14',
      '3-14 May 2027',
    ],
  );
  fc.assert(
    fc.property(fc.array(fc.array(cell)), (rows) => {
      try {
        const { tasks } = previewOf(rows.map((row) => row.join())).project;
        return tasks.every(({ name, start, end }) => name && Number.isInteger(end) && start <= end);
      } catch (error) {
        if (!(error instanceof PlanError)) throw error;
        return true;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
