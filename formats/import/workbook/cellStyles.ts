import {
  child,
  children,
  hasChild,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import type { CellLook } from '@/types/import.types';

export interface CellStyle extends CellLook {
  /** A cell holds only a number. Its format tells what that stands for. */
  shows: 'date' | 'percent' | 'number';
  isWhiteOnWhite: boolean;
}

/** The ids of the formats that a workbook need not spell out, from ECMA-376, 18.8.30. */
const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8])$/;
const BUILT_IN_PERCENT = /^(9|10)$/;
/** Quoted or escaped text, colours and locales. */
const LITERALS = /"[^"]*"|[\\_*].|\[[^[\]]*\]/g;

function meaningOf(id: string, code: string | undefined): CellStyle['shows'] {
  const marks = code?.replace(LITERALS, '');
  if (marks === undefined ? BUILT_IN_DATE.test(id) : /[dy]|mmm/i.test(marks)) return 'date';
  return (marks?.includes('%') ?? BUILT_IN_PERCENT.test(id)) ? 'percent' : 'number';
}

function isBold(font: XmlElement): boolean {
  return hasChild(font, 'b') && !/^(0|false)$/.test(textOf(child(font, 'b'), 'val'));
}

function isWhite(font: XmlElement): boolean {
  const colour = child(font, 'color');
  return textOf(colour, 'theme') === '0' || textOf(colour, 'rgb').endsWith('FFFFFF');
}

/** In the order in which cells refer to them. */
export function readCellStyles(styleSheet: XmlElement): CellStyle[] {
  const formats = children(child(styleSheet, 'numFmts'), 'numFmt');
  const codes = new Map(
    formats.map((format) => [textOf(format, 'numFmtId'), textOf(format, 'formatCode')]),
  );
  const fonts = children(child(styleSheet, 'fonts'), 'font');
  return children(child(styleSheet, 'cellXfs'), 'xf').map((style) => {
    const id = textOf(style, 'numFmtId');
    const font = fonts[numberOf(style, 'fontId') ?? 0] ?? {};
    return {
      shows: meaningOf(id, codes.get(id)),
      indent: numberOf(child(style, 'alignment'), 'indent') ?? 0,
      isBold: isBold(font),
      isWhiteOnWhite: isWhite(font) && !numberOf(style, 'fillId'),
    };
  });
}
