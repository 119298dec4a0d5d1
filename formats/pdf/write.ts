import { escapeText } from '@/formats/escaping';
import { layOutChart } from '@/formats/pdf/chart';
import { drawHeading } from '@/formats/pdf/heading';
import type { PrintOptions } from '@/formats/pdf/options';
import { paperFor, type Paper } from '@/formats/pdf/paper';
import { drawingOf, horizontalLine, moved, text } from '@/formats/pdf/svg';
import { partFor, rowsDuring } from '@/planning/outline/excerpt';
import { isPhaseRow } from '@/planning/outline/rows';
import type { Project } from '@/types/project.types';
import type { Drawing, Printout } from '@/types/sharing.types';

const MARGIN = 30;
const HEADING_HEIGHT = 72;
const FOOTER_HEIGHT = 43;
const FOOTER_Y = 29;

/** A drawing as tall as its paper can spill over by a rounding error and add a blank page. */
const SPARE_HEIGHT = 8;

/** On Android a preview is one bitmap, so it shows no more of a long page than this. */
const TALLEST_PREVIEW = 1600;

/** Each page is one drawing at full width, because iOS and Android size CSS pixels differently. */
function pageStyle({ width, height }: Paper): string {
  return `
@page{size:${width}pt ${height}pt;margin:0}
html{color-scheme:only light;-webkit-print-color-adjust:exact;-webkit-text-size-adjust:none}
body{margin:0;background:#fff;text-rendering:geometricPrecision}
section{page-break-inside:avoid}
section+section{page-break-before:always}
section>svg{display:block;width:100%}`;
}

function emptyChart({ width, height }: Paper, { period }: PrintOptions) {
  const words = period ? 'Nothing is planned for this period.' : 'This project has no tasks yet.';
  const message = text(width / 2, height / 2, words, 'large', 'centred', 'muted');
  const drawPage = () => horizontalLine(0, 0, width, 'frame') + message;
  return { legend: '', height, cutIntoPages: () => ({ pageCount: 1, drawPage }) };
}

/** The plan as pages. Each is drawn when it is asked for, since a preview needs only one. */
export function layOutPages(whole: Project, options: PrintOptions) {
  const project = partFor(whole, options.person);
  const rows = rowsDuring(project, options.period);
  const usual = paperFor(options.country);
  const width = usual.width - MARGIN * 2;
  const room = { width, height: usual.height - HEADING_HEIGHT - FOOTER_HEIGHT };
  const heading = drawHeading(project, options, width);
  const chart = rows.every(isPhaseRow)
    ? emptyChart(room, options)
    : layOutChart(project, rows, options, room);
  const pages = chart.cutIntoPages(chart.height);
  const { pageCount } = pages;
  const paper = { ...usual, height: HEADING_HEIGHT + chart.height + FOOTER_HEIGHT };
  const sheet = { left: -MARGIN, top: 0, width: paper.width, height: paper.height - SPARE_HEIGHT };

  function drawPage(index: number): Drawing {
    const number = text(width, 0, `Page ${index + 1} of ${pageCount}`, 'right', 'muted');
    const footer = moved(0, paper.height - FOOTER_Y, chart.legend + number);
    return drawingOf(sheet, heading + moved(0, HEADING_HEIGHT, pages.drawPage(index)) + footer);
  }

  const isPreviewCut = chart.height > TALLEST_PREVIEW;
  function drawPreview(): Drawing {
    if (!isPreviewCut) return drawPage(0);
    const top = moved(0, HEADING_HEIGHT, chart.cutIntoPages(TALLEST_PREVIEW).drawPage(0));
    return drawingOf({ ...sheet, height: HEADING_HEIGHT + TALLEST_PREVIEW }, heading + top);
  }
  return { paper, pageCount, drawPage, drawPreview, isPreviewCut };
}

/** All the pages, ready for the system to turn into a PDF. */
export function writePrintout(project: Project, options: PrintOptions): Printout {
  const { paper, pageCount, drawPage } = layOutPages(project, options);
  const sections = Array.from(
    { length: pageCount },
    (_, index) => `<section>${drawPage(index).svg}</section>`,
  );
  const html = [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escapeText(project.settings.name)}</title>`,
    `<style>${pageStyle(paper)}</style></head><body>`,
    ...sections,
    '</body></html>',
  ].join('');
  return { html, ...paper };
}
