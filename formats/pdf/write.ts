import { drawChart } from '@/formats/pdf/chart';
import { drawHeading } from '@/formats/pdf/heading';
import type { PrintOptions } from '@/formats/pdf/options';
import { paperFor, type Paper } from '@/formats/pdf/paper';
import { DRAWING_STYLE, escapeText, levelLine, moved, text } from '@/formats/pdf/svg';
import type { Project } from '@/types/project.types';
import type { Printout } from '@/types/sharing.types';

const MARGIN = 30;
const HEADING_HEIGHT = 72;
const FOOTER_HEIGHT = 43;
const FOOTER_Y = 29;

/** A drawing as tall as its paper can spill over by a rounding error and add a blank page. */
const SPARE_HEIGHT = 8;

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

function drawEmptyChart(width: number, height: number) {
  const message = text(
    width / 2,
    height / 2,
    'This project has no tasks yet.',
    'large centred muted',
  );
  return { legend: '', pages: [levelLine(0, 0, width, 'frame') + message] };
}

/** The whole plan as landscape pages, ready for the system to turn into a PDF. */
export function writePrintout(project: Project, options: PrintOptions): Printout {
  const paper = paperFor(options.country);
  const width = paper.width - MARGIN * 2;
  const height = paper.height - HEADING_HEIGHT - FOOTER_HEIGHT;
  const heading = drawHeading(project, options, width);
  const { pages, legend } =
    project.tasks.length > 0
      ? drawChart(project, options, width, height)
      : drawEmptyChart(width, height);

  const viewBox = `${-MARGIN} 0 ${paper.width} ${paper.height - SPARE_HEIGHT}`;
  const sections = pages.map((chart, index) => {
    const number = text(width, 0, `Page ${index + 1} of ${pages.length}`, 'right muted');
    const footer = moved(0, paper.height - FOOTER_Y, legend + number);
    return `<section><svg viewBox="${viewBox}">${heading}${moved(0, HEADING_HEIGHT, chart)}${footer}</svg></section>`;
  });
  const html = [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escapeText(project.settings.name)}</title>`,
    `<style>${pageStyle(paper)}${DRAWING_STYLE}</style></head><body>`,
    ...sections,
    '</body></html>',
  ].join('');
  return { html, ...paper };
}
