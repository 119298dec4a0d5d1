import { includesDay, overallSpan, overlaps } from '@/planning/dates/days';
import { daysWorked, jobsOf, type Job, type Schedule } from '@/planning/people/jobs';
import { peopleOn } from '@/planning/people/names';
import { workloadOf } from '@/planning/people/workload';
import type { Day, Span } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

/** Stops at the first day worked twice, so it is quick enough to ask about everyone. */
export function hasClash(jobs: readonly Job[], today: Day): boolean {
  const taken = new Set<Day>();
  for (const job of jobs) {
    for (const day of daysWorked(job, today)) {
      if (taken.has(day)) return true;
      taken.add(day);
    }
  }
  return false;
}

interface NewClash extends Span {
  person: string;
  otherProjectNames: string[];
}

/** The edited project with only the tasks that the edit changed. */
interface ChangedTasks {
  before: Schedule;
  after: Schedule;
}

function jobsDuring(span: Span, jobs: Job[]): Job[] {
  return jobs
    .map((job) => ({ ...job, tasks: job.tasks.filter((task) => overlaps(task, span)) }))
    .filter(({ tasks }) => tasks.length > 0);
}

/** A person's clashes that have a day on which their changed tasks did not run before. */
function newClashesOf(
  person: string,
  changed: ChangedTasks,
  others: readonly Schedule[],
  today: Day,
): NewClash[] {
  const [job] = jobsOf(person, [changed.after]);
  if (!job) return [];
  const otherJobs = jobsDuring(overallSpan(job.tasks)!, jobsOf(person, others));
  if (otherJobs.length === 0) return [];

  const daysOf = (jobs: Job[]) => new Set(jobs.flatMap((each) => daysWorked(each, today)));
  const daysBefore = daysOf(jobsOf(person, [changed.before]));
  const daysNow = daysWorked(job, today).sort((a, b) => a - b);

  return workloadOf([job, ...otherJobs], today).clashes.flatMap((clash) => {
    const days = daysNow.filter((day) => includesDay(clash, day));
    if (days.every((day) => daysBefore.has(day))) return [];
    const clashDays = new Set(days);
    const otherProjectNames = jobsDuring(clash, otherJobs)
      .filter((other) => daysWorked(other, today).some((day) => clashDays.has(day)))
      .map(({ project }) => project.settings.name);
    return { person, otherProjectNames, start: days[0], end: days.at(-1)! };
  });
}

function projectsText([first, ...rest]: string[]): string {
  if (rest.length === 0) return `“${first}”`;
  return `“${first}” and ${rest.length === 1 ? `“${rest[0]}”` : `${rest.length} other projects`}`;
}

/** Names the first clash that an edit has made or lengthened, and says if there are more. */
export function describeNewClash(
  changes: readonly Change<Task>[],
  { project, calendar }: Schedule,
  others: readonly Schedule[],
  today: Day,
  writeSpan: (span: Span) => string,
): string | null {
  if (others.length === 0) return null;
  const withOnly = (tasks: Task[]) => ({ project: { ...project, tasks }, calendar });
  const changed = {
    before: withOnly(changes.flatMap(({ before }) => before ?? [])),
    after: withOnly(changes.flatMap(({ after }) => after ?? [])),
  };

  const clashes: NewClash[] = [];
  for (const person of peopleOn(changed.after.project.tasks)) {
    clashes.push(...newClashesOf(person, changed, others, today));
    if (clashes.length > 1) break;
  }
  if (clashes.length === 0) return null;

  const [first] = clashes;
  const text = `Clash: ${first.person} is also on ${projectsText(first.otherProjectNames)}, ${writeSpan(first)}`;
  return clashes.length > 1 ? `${text}. See People for more.` : text;
}
