import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';

import { readDate } from '@/formats/import/dates/readDate';
import { folded } from '@/formats/import/text';
import { PlanError } from '@/planning/planError';
import type { Day } from '@/types/calendar.types';

/** `{}` stands in for an element that is missing. */
export interface XmlElement {
  /** As written, with their entities. */
  attributes?: Record<string, string>;
  /** By name, without a namespace prefix. */
  children?: Map<string, XmlElement[]>;
  text?: string;
}

const SAVE_AGAIN = 'Save it again from the app that made it.';
/** No plan nests this deep, and the readers could not follow one that did. */
const DEEPEST_LEVEL = 100;

function treeOf(xml: string): XmlElement {
  const around: XmlElement[] = [];
  let current: XmlElement = {};
  new Parser()
    .on('openTag', (fullName, getAttributes) => {
      const name = fullName.slice(fullName.indexOf(':') + 1);
      const element = { attributes: getAttributes(), text: '' };
      current.children ??= new Map();
      const namesakes = current.children.get(name);
      if (namesakes) namesakes.push(element);
      else current.children.set(name, [element]);
      if (around.push(current) > DEEPEST_LEVEL) throw new Error('The elements nest too deeply');
      current = element;
    })
    .on('closeTag', () => (current = around.pop()!))
    .on('text', (text) => {
      // Between elements there are only line breaks and indents.
      if (!current.children) current.text += withoutEntities(text);
    })
    .on('cdata', (text) => (current.text += text))
    .parse(xml);
  return current;
}

/** Returns the document, whose one child is the root. */
export function parseXml(text: string): XmlElement {
  if (text.includes('<!ENTITY')) {
    throw new PlanError(
      `This file declares XML entities of its own, which are not read. ${SAVE_AGAIN}`,
    );
  }
  try {
    return treeOf(text.replaceAll('\r\n', '\n'));
  } catch (cause) {
    throw new PlanError(`This file is damaged or was cut short. ${SAVE_AGAIN}`, { cause });
  }
}

function withoutEntities(text: string): string {
  return text.includes('&') ? decodeXML(text) : text;
}

export function children(element: XmlElement, name: string): XmlElement[] {
  return element.children?.get(name) ?? [];
}

export function hasChild(element: XmlElement, name: string): boolean {
  return children(element, name).length > 0;
}

export function child(element: XmlElement, name: string): XmlElement {
  return children(element, name)[0] ?? {};
}

/** The attribute of this name, or else the text of the child of this name. */
export function textOf(element: XmlElement, name: string): string {
  const attribute = element.attributes?.[name];
  const text = attribute ? withoutEntities(attribute) : element.children?.get(name)?.[0].text;
  return text?.trim() ?? '';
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
