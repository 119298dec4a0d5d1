import { LIGHT } from '@/constants/theme';
import { LARGE_SIZE, LONG_TITLE_SIZE, TEXT_SIZE, TITLE_SIZE } from '@/formats/pdf/paper';
import type { Box } from '@/planning/geometry/bars';

/** The classes that the shapes below can be given. Paper is always light. */
export const DRAWING_STYLE = `
text{font-family:Helvetica,Arial,sans-serif;font-size:${TEXT_SIZE}px;fill:${LIGHT.text}}
.bold{font-weight:700}
.centred{text-anchor:middle}
.right{text-anchor:end}
.large{font-size:${LARGE_SIZE}px}
.long-title{font-size:${LONG_TITLE_SIZE}px}
.title{font-size:${TITLE_SIZE}px}
.muted{fill:${LIGHT.muted}}
.danger{fill:${LIGHT.danger}}
.rule{stroke:${LIGHT.border};stroke-width:.5}
.frame{stroke:${LIGHT.outline};stroke-width:.6;fill:none}
.today{stroke:${LIGHT.alert};stroke-width:1}`;

export function escapeText(content: string): string {
  return content.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

const round = (value: number) => Math.round(value * 100) / 100;

/** `y` is the middle of a line of ordinary text. */
export function text(x: number, y: number, content: string, classes = ''): string {
  const baseline = round(y + TEXT_SIZE * 0.35);
  return `<text x="${round(x)}" y="${baseline}" class="${classes}">${escapeText(content)}</text>`;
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

export function levelLine(x: number, y: number, length: number, classes: string): string {
  return `<path d="M${round(x)} ${round(y)}h${round(length)}" class="${classes}"/>`;
}

export function uprightLine(x: number, y: number, length: number, classes: string): string {
  return `<path d="M${round(x)} ${round(y)}v${round(length)}" class="${classes}"/>`;
}

export function moved(x: number, y: number, shapes: string): string {
  return `<g transform="translate(${round(x)} ${round(y)})">${shapes}</g>`;
}

/** Draws shapes from a box's corner, and cuts off whatever leaves the box. */
export function clipped({ left, top, width, height }: Box, shapes: string): string {
  return `<svg x="${left}" y="${top}" width="${width}" height="${height}">${shapes}</svg>`;
}
