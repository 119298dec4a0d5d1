import { LIGHT } from '@/constants/theme';
import { barMark } from '@/formats/pdf/marks';
import type { PrintChoices, PrintOptions } from '@/formats/pdf/options';
import { LONG_TITLE_SIZE, TITLE_SIZE } from '@/formats/pdf/paper';
import { text } from '@/formats/pdf/svg';
import { boldSize, textWidth, wrapText } from '@/formats/pdf/wrapping';
import { durationOf } from '@/planning/dates/calendar';
import { summarize } from '@/planning/progress/summary';
import type { Project } from '@/types/project.types';
import { countText, durationText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

const TITLE_Y = 41;
const TITLE_LINE = 15;
const DETAILS_Y = 57;
const PROGRESS_WIDTH = 90;
const PROGRESS_ROOM = 160;

function drawTitle(name: string, room: number): string {
  if (textWidth(name, boldSize(TITLE_SIZE)) <= room) return text(0, TITLE_Y, name, 'title', 'bold');
  const lines = wrapText(name, room, boldSize(LONG_TITLE_SIZE));
  const first = TITLE_Y - (lines.length - 1) * TITLE_LINE;
  return lines
    .map((line, index) => text(0, first + index * TITLE_LINE, line, 'longTitle', 'bold'))
    .join('');
}

export function titleOf({ settings }: Project, { person }: PrintChoices): string {
  return person ? `${settings.name} – ${person}` : settings.name;
}

/** The project's name, dates and progress, at the top of every page. */
export function drawHeading(project: Project, options: PrintOptions, width: number): string {
  const { span, taskCount, progress } = summarize(project);
  const { today, dateText, calendar, period, isPlain } = options;
  const title = drawTitle(titleOf(project, options), width - PROGRESS_ROOM);
  const asOf = isPlain
    ? ''
    : text(width, DETAILS_Y, `As of ${dateText.withYear(today)}`, 'right', 'muted');
  if (!span) return title + asOf;

  const details = [
    spanText(span, dateText.withYear),
    durationText(durationOf(calendar, span), project.settings.workingDaysOnly),
    countText(taskCount, 'task'),
  ];
  if (period) details.push(`showing ${spanText(period, dateText.withYear)}`);
  const plain = title + text(0, DETAILS_Y, details.join(' · '), 'large', 'muted');
  if (isPlain) return plain;

  const bar = { left: width - PROGRESS_WIDTH, top: TITLE_Y - 4, width: PROGRESS_WIDTH, height: 6 };
  return [
    plain,
    text(bar.left - 7, TITLE_Y, `${progress}% done`, 'large', 'bold', 'right'),
    barMark(bar, LIGHT.action, progress, 3),
    asOf,
  ].join('');
}
