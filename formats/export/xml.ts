import { escapeText, printable } from '@/formats/escaping';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** By name, in order. A list repeats its element, and `undefined` leaves it out. */
export interface Elements {
  [name: string]: string | number | Elements | Elements[] | undefined;
}

/** docs/exporting.md says why no library does this. */
export function xmlOf(elements: Elements): string {
  let xml = '';
  for (const name in elements) {
    const value = elements[name];
    if (value === undefined) continue;
    if (Array.isArray(value)) xml += value.map((each) => element(name, each)).join('');
    else xml += element(name, value);
  }
  return xml;
}

function element(name: string, value: string | number | Elements): string {
  if (typeof value === 'object') return `<${name}>\n${xmlOf(value)}</${name}>\n`;
  return `<${name}>${typeof value === 'string' ? escapeText(printable(value)) : value}</${name}>\n`;
}
