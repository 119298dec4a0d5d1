// Prints what the app would import from another tool's file.
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { decodeText, isZip } from '@/formats/import/decodeText';
import { parsePlan, parseWorkbook } from '@/formats/import/parsePlan';
import { previewPlan } from '@/formats/import/previewPlan';
import { quoted } from '@/formats/import/text';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { dayFromIso, isoFromDay, localDay } from '@/planning/dates/days';
import { slackByTask } from '@/planning/dependencies/slack';
import { ancestorsOf } from '@/planning/outline/outline';
import { PlanError } from '@/planning/planError';
import { byId } from '@/planning/records';

const USAGE =
  'Usage: npm run -s read-plan -- FILE [--start YYYY-MM-DD] [--order dayFirst|monthFirst|yearFirst] [--year YYYY] [--sheet NAME]';

const optionsSchema = z.strictObject({
  start: z.iso.date().transform(dayFromIso).optional(),
  order: z.enum(['dayFirst', 'monthFirst', 'yearFirst']).optional(),
  year: z.coerce.number().int().min(1000).max(9999).optional(),
  sheet: z.string().optional(),
});

async function readPlan() {
  const {
    values,
    positionals: [path],
  } = parseArgs({
    strict: false,
    options: {
      start: { type: 'string' },
      order: { type: 'string' },
      year: { type: 'string' },
      sheet: { type: 'string' },
    },
  });
  const options = optionsSchema.safeParse(values).data;
  if (!path || !options) throw new PlanError(USAGE);
  if (!existsSync(path)) throw new PlanError(`There is no file at ${path}.`);

  const bytes = readFileSync(path);
  const plan = isZip(bytes)
    ? await parseWorkbook(bytes, basename(path))
    : parsePlan(decodeText(bytes), basename(path));
  const { project, problem, notes, unread, sheet } = previewPlan(plan, {
    today: localDay(new Date()),
    start: options.start,
    dateOrder: options.order,
    year: options.year,
    sheetName: options.sheet,
  });
  if (options.sheet && options.sheet !== sheet?.name) {
    throw new PlanError(`No sheet named ${options.sheet} holds a plan.`);
  }
  if (problem) throw new PlanError(problem);

  const slack = slackByTask(project, schedulingCalendar(project.settings, []));
  const nameOf = (taskId: string) => byId(project.tasks).get(taskId)?.name;
  const tasks = project.tasks.map((task) => ({
    name: task.name,
    start: isoFromDay(task.start),
    end: isoFromDay(task.end),
    critical: slack.get(task.id) === 0,
    phases: ancestorsOf(project, task)
      .map(({ name }) => name)
      .reverse(),
    people: task.people,
    isMilestone: task.isMilestone,
    progress: task.progress,
    notes: task.notes,
  }));
  const links = project.dependencies.map(({ fromTaskId, toTaskId, lagDays, overlapDays }) => ({
    from: nameOf(fromTaskId),
    to: nameOf(toTaskId),
    lagDays,
    overlapDays,
  }));
  const unreadColumns = sheet?.unreadColumns.map(({ header }) => quoted(header)) ?? [];
  return {
    name: project.settings.name,
    tasks,
    links,
    unread: [...unreadColumns, ...unread],
    notes,
  };
}

readPlan().then(
  (plan) => console.log(JSON.stringify(plan, null, 2)),
  (error: unknown) => {
    if (!(error instanceof PlanError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  },
);
