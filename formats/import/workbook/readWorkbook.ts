import { strFromU8 } from 'fflate';

import { IMPORT_LIMITS, PLAN_LIMITS } from '@/constants/limits';
import { megabytesText } from '@/formats/envelope/size';
import { TOO_MANY_TASKS } from '@/formats/import/taskLimit';
import { readCellStyles } from '@/formats/import/workbook/cellStyles';
import { readRows, readText, type Shared } from '@/formats/import/workbook/worksheet';
import {
  child,
  children,
  flagOf,
  parseXml,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { unzipWithinLimits } from '@/formats/unzip';
import { PlanError } from '@/planning/planError';
import type { SheetRow } from '@/types/import.types';

export interface Tab {
  name: string;
  isHidden: boolean;
  /** Null when there are more than a plan can have. */
  rows: SheetRow[] | null;
}

const DAMAGED =
  'This workbook is damaged or was cut short. Save it again from the app that made it.';
const NO_WORKBOOK =
  'This is a zipped file, but not an Excel workbook or a Spanwise backup. If it is a spreadsheet, save it as Excel (.xlsx).';
/** A painted timeline is mostly cells with a colour and no value, which are slow to parse. */
const EMPTY_CELL = /<c r="\w+"(?: s="\d+")?\/>/g;

function checkWorkbookSize(bytes: number): void {
  if (bytes <= IMPORT_LIMITS.fileBytes) return;
  throw new PlanError(
    `A workbook can unpack to ${megabytesText(IMPORT_LIMITS.fileBytes)}, and this one is larger. Save the sheet with the plan by itself.`,
  );
}

/** The attribute is usually `r:id`, but each app may choose its own prefix. */
function relationIdOf({ attributes = {} }: XmlElement): string {
  return Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1] ?? '';
}

function rootOf(xml: string, name: string): XmlElement {
  return xml ? child(parseXml(xml), name) : {};
}

/** Counts the rows besides a header in the text itself, to spare such a sheet the slow parsing. */
function isTooLong(xml: string): boolean {
  return (xml.match(/<\/c><\/row>/g)?.length ?? 0) - 1 > PLAN_LIMITS.tasks;
}

function tabsIn(files: Map<string, Uint8Array>): Tab[] {
  /** Takes a path from the workbook's folder, or from the top if it begins with a slash. */
  function xmlAt(path: string): string {
    const bytes = files.get(path.startsWith('/') ? path.slice(1) : `xl/${path}`);
    return bytes ? strFromU8(bytes) : '';
  }
  const part = (path: string, rootName: string) => rootOf(xmlAt(path), rootName);
  if (!files.has('xl/workbook.xml')) throw new PlanError(NO_WORKBOOK);

  const workbook = part('workbook.xml', 'workbook');
  const relations = children(part('_rels/workbook.xml.rels', 'Relationships'), 'Relationship');
  const paths = new Map(
    relations.map((relation) => [textOf(relation, 'Id'), textOf(relation, 'Target')]),
  );
  const tabs = children(child(workbook, 'sheets'), 'sheet');
  // By path, so that a sheet which is listed many times is still read once.
  const byPath = new Map(tabs.map((tab) => [paths.get(relationIdOf(tab)) ?? '', tab]));
  const sheets = [...byPath].map(([path, tab]) => ({
    tab,
    xml: xmlAt(path).replace(EMPTY_CELL, ''),
  }));
  if (sheets.length === 1 && isTooLong(sheets[0].xml)) throw new PlanError(TOO_MANY_TASKS);

  const pathOf = (type: string) =>
    textOf(relations.find((relation) => textOf(relation, 'Type').endsWith(type)) ?? {}, 'Target');
  const shared: Shared = {
    texts: children(part(pathOf('/sharedStrings'), 'sst'), 'si').map(readText),
    styles: readCellStyles(part(pathOf('/styles'), 'styleSheet')),
    countsFrom1904: flagOf(child(workbook, 'workbookPr'), 'date1904'),
  };
  return sheets.map(({ tab, xml }) => ({
    name: textOf(tab, 'name'),
    isHidden: /hidden/i.test(textOf(tab, 'state')),
    rows: isTooLong(xml) ? null : readRows(rootOf(xml, 'worksheet'), shared),
  }));
}

/** The sheets of an .xlsx file, in the order of their tabs. A formula gives its saved result. */
export async function readWorkbook(zip: Uint8Array): Promise<Tab[]> {
  const files = await unzipWithinLimits(zip, checkWorkbookSize).catch((cause: unknown) => {
    throw cause instanceof PlanError ? cause : new PlanError(DAMAGED, { cause });
  });
  return tabsIn(files);
}
