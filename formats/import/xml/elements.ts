import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { readDate } from '@/formats/import/dates/readDate';
import { checkTaskCount } from '@/formats/import/taskLimit';
import { folded } from '@/formats/import/text';
import { PlanError } from '@/planning/planError';
import type { Day } from '@/types/calendar.types';

/** Holds an element's attributes and its direct children alike, by name. */
export type XmlElement = Record<string, unknown>;

const SAVE_AGAIN = 'Save it again from the app that made it.';
/** Often most of a file, and nothing in them is read. */
const SKIPPED = [
  'Project.Assignments.Assignment.TimephasedData',
  'Project.Views',
  'Project.Tables',
];

/** Spaces around a text are dropped, unless they matter as they do in a workbook's cells. */
export function parseXml(text: string, { keepsSpaces = false } = {}): XmlElement {
  // Neither tool declares entities, so refusing them all leaves nothing that could expand.
  if (text.includes('<!ENTITY')) {
    throw new PlanError(
      `This XML file declares entities of its own, which are not read. ${SAVE_AGAIN}`,
    );
  }
  // A count made before the slow work, which allows for half of the rows being groups.
  checkTaskCount(Math.floor((text.match(/<task[\s>]/gi)?.length ?? 0) / 2));

  const verdict = XMLValidator.validate(text);
  if (verdict !== true) throw new PlanError(`This XML file is damaged or cut short. ${SAVE_AGAIN}`);
  try {
    return new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
      parseTagValue: false,
      trimValues: !keepsSpaces,
      alwaysCreateTextNode: keepsSpaces,
      // Without this, character references such as &#233; stay as they are written.
      htmlEntities: true,
      jPath: false,
      stopNodes: SKIPPED,
    }).parse(text);
  } catch (error) {
    throw new PlanError(`This XML file is nested too deeply or is not a plan. ${SAVE_AGAIN}`, {
      cause: error,
    });
  }
}

function isElement(value: unknown): value is XmlElement {
  return typeof value === 'object' && value !== null;
}

export function children(element: XmlElement, name: string): XmlElement[] {
  return [element[name]].flat().filter(isElement);
}

/** An empty element when there is none. */
export function child(element: XmlElement, name: string): XmlElement {
  return children(element, name)[0] ?? {};
}

export function textOf(element: XmlElement, name: string): string {
  const value = element[name];
  if (isElement(value)) return textOf(value, '#text');
  return typeof value === 'string' ? value.trim() : '';
}

export function numberOf(element: XmlElement, name: string): number | null {
  const text = textOf(element, name);
  return /^[+-]?\d{1,12}(\.\d+)?$/.test(text) ? Number(text) : null;
}

export function flagOf(element: XmlElement, name: string): boolean {
  return /^(1|true)$/i.test(textOf(element, name));
}

/** Null unless the text can mean only one date. */
export function dayIn(element: XmlElement, name: string): Day | null {
  const readings = readDate(folded(textOf(element, name)));
  return readings && readings.dayFirst === readings.monthFirst ? readings.dayFirst : null;
}
