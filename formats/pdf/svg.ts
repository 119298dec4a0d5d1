import { LIGHT } from '@/constants/theme';
import { escapeText } from '@/formats/escaping';
import { LARGE_SIZE, LONG_TITLE_SIZE, TEXT_SIZE, TITLE_SIZE } from '@/formats/pdf/paper';
import type { Box } from '@/planning/geometry/bars';
import type { Drawing } from '@/types/sharing.types';

// react-native-svg shows these drawings too, so they use no style sheet and no nested `svg`.
// Paper is always light, whatever the theme.

const TEXT_STYLES = {
  bold: 'font-weight="700"',
  centred: 'text-anchor="middle"',
  right: 'text-anchor="end"',
  large: `font-size="${LARGE_SIZE}"`,
  longTitle: `font-size="${LONG_TITLE_SIZE}"`,
  title: `font-size="${TITLE_SIZE}"`,
  muted: `fill="${LIGHT.muted}"`,
  danger: `fill="${LIGHT.danger}"`,
};
export type TextStyle = keyof typeof TEXT_STYLES;

const LINE_STYLES = {
  rule: `stroke="${LIGHT.border}" stroke-width=".5"`,
  frame: `stroke="${LIGHT.outline}" stroke-width=".6"`,
  today: `stroke="${LIGHT.alert}"`,
};
type LineStyle = keyof typeof LINE_STYLES;

const BASE_TEXT_STYLE = `font-family="Helvetica,Arial,sans-serif" font-size="${TEXT_SIZE}" fill="${LIGHT.text}"`;

const round = (value: number) => Math.round(value * 100) / 100;

/** `y` is the middle of a line of ordinary text. */
export function text(x: number, y: number, content: string, ...styles: TextStyle[]): string {
  const attributes = styles.map((style) => TEXT_STYLES[style]).join(' ');
  const baseline = round(y + TEXT_SIZE * 0.35);
  return `<text x="${round(x)}" y="${baseline}" ${attributes}>${escapeText(content)}</text>`;
}

function boxAttributes({ left, top, width, height }: Box, radius: number): string {
  return `x="${round(left)}" y="${round(top)}" width="${round(width)}" height="${round(height)}" rx="${radius}"`;
}

export function rectangle(box: Box, fill: string, radius = 0, outline?: string): string {
  const stroke = outline ? ` stroke="${escapeText(outline)}" stroke-width=".5"` : '';
  return `<rect ${boxAttributes(box, radius)} fill="${escapeText(fill)}"${stroke}/>`;
}

/** Takes each corner's x and y in turn. */
export function polygon(corners: number[], fill: string): string {
  return `<polygon points="${corners.map(round).join(' ')}" fill="${escapeText(fill)}"/>`;
}

export function horizontalLine(x: number, y: number, length: number, style: LineStyle): string {
  return `<path d="M${round(x)} ${round(y)}h${round(length)}" ${LINE_STYLES[style]}/>`;
}

export function verticalLine(x: number, y: number, length: number, style: LineStyle): string {
  return `<path d="M${round(x)} ${round(y)}v${round(length)}" ${LINE_STYLES[style]}/>`;
}

export function moved(x: number, y: number, shapes: string): string {
  return `<g transform="translate(${round(x)} ${round(y)})">${shapes}</g>`;
}

export function zoomed(zoom: number, shapes: string): string {
  return `<g transform="scale(${zoom})">${shapes}</g>`;
}

/** Draws shapes from a box's corner, and cuts off whatever leaves the box. */
export function clipped(box: Box, shapes: string): string {
  // All pages are in one document. An id made of the size is safe to repeat on each of them.
  const id = `clip-${round(box.width)}-${round(box.height)}`;
  const outline = `<clipPath id="${id}"><rect ${boxAttributes({ ...box, left: 0, top: 0 }, 0)}/></clipPath>`;
  return moved(
    box.left,
    box.top,
    `<defs>${outline}</defs><g clip-path="url(#${id})">${shapes}</g>`,
  );
}

/** The white background is larger than the box, so that rounding leaves no transparent edge. */
export function drawingOf({ left, top, width, height }: Box, shapes: string): Drawing {
  const background = { left: left - 1, top: top - 1, width: width + 2, height: height + 2 };
  const content = `<g ${BASE_TEXT_STYLE}>${rectangle(background, LIGHT.card)}${shapes}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${width} ${height}">${content}</svg>`;
  return { svg, width, height };
}
