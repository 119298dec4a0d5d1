import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

import { writeWorkbook } from '@/formats/export/workbook';
import { pairWithGap, projectWith } from '@/test/formats/export/plans';
import { aLink, aProject, aTask, anOutline, weekdaysOnly } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  isArray: (name) => ['row', 'c'].includes(name),
});

const partsOf = (project: Project) => unzipSync(writeWorkbook(project, weekdaysOnly));

function open(project: Project) {
  const parts = partsOf(project);
  const read = (name: string) => parser.parse(strFromU8(parts[`xl/${name}.xml`]));
  const sheet = read('worksheets/sheet1').worksheet;
  const texts = read('sharedStrings').sst.si;
  const { cellXfs, fonts } = read('styles').styleSheet;
  const rows: { outlineLevel: string; c: Record<string, string>[] }[] = sheet.sheetData.row;

  function cell(address: string) {
    const { t, s, v } = rows.flatMap(({ c }) => c).find(({ r }) => r === address)!;
    const { numFmtId, fontId, alignment } = cellXfs.xf[s];
    return {
      value: t === 's' ? texts[v].t['#text'] : Number(v),
      format: Number(numFmtId),
      isBold: 'b' in fonts.font[fontId],
      indent: Number(alignment.indent),
    };
  }
  return { sheet, cell, groups: rows.slice(1).map(({ outlineLevel }) => Number(outlineLevel)) };
}

const nested = aProject({ outline: anOutline('Build(Roof(A) B) C') });

test('every part is well-formed XML', () => {
  const parts = Object.values(partsOf(projectWith({ name: '<a> & "b"' })));

  expect(parts.map((part) => XMLValidator.validate(strFromU8(part)))).toEqual(Array(7).fill(true));
});

test('the header is bold', () => {
  expect(open(nested).cell('B1')).toMatchObject({ value: 'Task name', isBold: true });
});

test('the header stays in sight', () => {
  expect(open(nested).sheet.sheetViews.sheetView.pane).toMatchObject({
    ySplit: '1',
    state: 'frozen',
  });
});

test.each([
  ['2027-05-14', 46521],
  ['1900-03-01', 61],
  ['1900-02-28', 59],
])('%s is a date cell that holds %d', (start, value) => {
  expect(open(projectWith({ start })).cell('D2')).toMatchObject({ value, format: 14 });
});

test('progress is a percentage', () => {
  expect(open(projectWith({ progress: 40 })).cell('G2')).toMatchObject({ value: 0.4, format: 9 });
});

test('a dependency names its predecessor and its gap', () => {
  expect(open(pairWithGap(-2)).cell('I3').value).toBe('1FS-2d');
});

test('rows are grouped under their phases', () => {
  expect(open(nested).groups).toEqual([0, 1, 2, 1, 0]);
});

test('groups go no deeper than Excel allows', () => {
  const deep = aProject({ outline: anOutline('A(B(C(D(E(F(G(H(I))))))))') });

  expect(open(deep).groups).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 7]);
});

test('a name is indented by its depth', () => {
  expect(open(nested).cell('B4')).toMatchObject({ value: 'A', indent: 2, isBold: false });
});

test('a phase’s name stands in bold above its tasks', () => {
  expect(open(nested).cell('B3')).toMatchObject({ value: 'Roof', isBold: true });
});

test.each(['=1+1', '007', '1/2', ' spaced ', 'two\nlines', '<b>&amp;', '🧱 基礎'])(
  '%j stays text',
  (notes) => {
    expect(open(projectWith({ notes })).cell('J2')).toMatchObject({ value: notes, format: 49 });
  },
);

test.each([
  ['a\u000bb\r', 'a_x000B_b_x000D_'],
  ['_x0041_', '_x005F_x0041_'],
  ['_x0041\u0001', '_x005F_x0041_x0001_'],
])('%j is coded as %s, which Excel reads back as typed', (notes, coded) => {
  expect(open(projectWith({ notes })).cell('J2').value).toBe(coded);
});

test('a list that no cell can hold is refused', () => {
  const tasks = Array.from({ length: 4000 }, (_, place) => aTask({ name: `Job ${place}` }));
  const dependencies = tasks.slice(1).map(({ id }) => aLink(id, 'Job 0', 1));

  expect(() => partsOf(aProject({ tasks, dependencies }))).toThrow('too long for a cell');
});
