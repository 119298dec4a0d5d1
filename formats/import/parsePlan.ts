import { checkFileSize } from '@/formats/envelope/size';
import { NOT_UTF8_MESSAGE, checkFormat } from '@/formats/import/decodeText';
import { parseSheet } from '@/formats/import/sheet/parseSheet';
import { splitRows } from '@/formats/import/sheet/splitRows';
import { checkTaskCount } from '@/formats/import/taskLimit';
import { planSheetsOf } from '@/formats/import/workbook/planSheets';
import { readWorkbook } from '@/formats/import/workbook/readWorkbook';
import { child, hasChild, parseXml } from '@/formats/import/xml/elements';
import { readGanttProject } from '@/formats/import/xml/ganttProject';
import { countMsProjectTasks, readMsProject } from '@/formats/import/xml/msProject';
import { PlanError } from '@/planning/planError';
import type { Draft, ParsedPlan, Sheet } from '@/types/import.types';

const NO_PLAN_MESSAGE =
  'No plan was found. A sheet needs a row for each task, with a column of names and columns of dates or durations, under headers such as Task, Start and End.';

function planOfSheets(sheets: Sheet[], fileName: string): ParsedPlan {
  if (sheets.length === 0) throw new PlanError(NO_PLAN_MESSAGE);
  for (const { rows } of sheets) checkTaskCount(rows.length);
  return { fileName, format: 'sheet', sheets };
}

function checked(draft: Draft): Draft {
  if (draft.rows.length === 0) {
    throw new PlanError('This plan holds no tasks. Add some and save it again.');
  }
  const groups = new Set(draft.rows.map((row) => row.parent));
  checkTaskCount(draft.rows.filter((row) => !groups.has(row)).length);
  return draft;
}

export async function parseWorkbook(zip: Uint8Array, fileName = ''): Promise<ParsedPlan> {
  return planOfSheets(planSheetsOf(await readWorkbook(zip)), fileName);
}

/** The slow step, done once. The file's name only names the project, and pasted text has none. */
export function parsePlan(text: string, fileName = ''): ParsedPlan {
  checkFileSize(text.length);
  checkFormat(text);
  // JSON has commas and dates enough to pass for a sheet.
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) throw new PlanError(NO_PLAN_MESSAGE);
  // UTF-16 without a byte-order mark decodes as UTF-8, with a null beside each letter.
  if (text.includes('\0')) throw new PlanError(NOT_UTF8_MESSAGE);
  if (!/^\s*<([?!]|(\w+:)?(project|workbook|html)(>\s*<|\s+[\w:-]+\s*=))/i.test(text)) {
    const sheet = parseSheet(splitRows(text));
    return planOfSheets(sheet ? [sheet] : [], fileName);
  }

  checkTaskCount(countMsProjectTasks(text));
  const root = parseXml(text.trim());
  if (hasChild(root, 'Project')) {
    return { fileName, format: 'msProject', draft: checked(readMsProject(child(root, 'Project'))) };
  }
  if (hasChild(root, 'project')) {
    const draft = checked(readGanttProject(child(root, 'project')));
    return { fileName, format: 'ganttProject', draft };
  }
  throw new PlanError(
    'This is not a Microsoft Project or GanttProject file. If it is a spreadsheet, save it as Excel (.xlsx).',
  );
}
