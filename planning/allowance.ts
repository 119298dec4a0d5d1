import { FEATURES, TIERS, type Feature } from '@/constants/features';
import { FREE_LIMITS, PLAN_LIMITS } from '@/constants/limits';
import { addsAny } from '@/planning/changes';
import { ALLOWED_DAYS } from '@/planning/dates/days';
import { summarize } from '@/planning/progress/summary';
import type { Tier } from '@/types/billing.types';
import type { Change, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** Why something was not done: it needs a higher tier, or it breaks a rule. */
export type Refusal = { feature: Feature } | { message: string };

export const IMAGE_LIMIT_MESSAGE = `Up to ${PLAN_LIMITS.images} images per project.`;
export const TASK_LIMIT_MESSAGE = `Up to ${countText(PLAN_LIMITS.tasks, 'task')} per project.`;
export const YEAR_LIMIT_MESSAGE = `Dates must lie between ${PLAN_LIMITS.firstYear} and ${PLAN_LIMITS.lastYear}.`;

export function isAtLeast(tier: Tier, wanted: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(wanted);
}

export function tierIncludes(tier: Tier, feature: Feature): boolean {
  return isAtLeast(tier, FEATURES[feature].tier);
}

export function allowsTasks(tier: Tier, count: number): boolean {
  return count <= FREE_LIMITS.tasks || tierIncludes(tier, 'moreTasks');
}

export function allowsProjects(tier: Tier, count: number): boolean {
  return count <= FREE_LIMITS.projects || tierIncludes(tier, 'moreProjects');
}

function refuseTaskCount(tier: Tier, project: Project): Refusal | null {
  if (project.tasks.length > PLAN_LIMITS.tasks) return { message: TASK_LIMIT_MESSAGE };
  return allowsTasks(tier, project.tasks.length) ? null : { feature: 'moreTasks' };
}

function refuseDates(project: Project): Refusal | null {
  const { span } = summarize(project);
  const isOutside = span && (span.start < ALLOWED_DAYS.start || span.end > ALLOWED_DAYS.end);
  return isOutside ? { message: YEAR_LIMIT_MESSAGE } : null;
}

/** Judges a plan by its number of tasks and its dates. */
export function refusePlan(tier: Tier, project: Project): Refusal | null {
  return refuseTaskCount(tier, project) ?? refuseDates(project);
}

/** Judges a new, copied or imported project. Its dependencies and checklists need no tier. */
export function refuseProject(tier: Tier, projectCount: number, project: Project): Refusal | null {
  if (!allowsProjects(tier, projectCount + 1)) return { feature: 'moreProjects' };
  return refusePlan(tier, project);
}

function addsPerson({ before, after }: Change<Task>): boolean {
  return (after?.people.length ?? 0) > (before?.people.length ?? 0);
}

/** Judges only what an edit adds, so that all that exists stays editable after a drop in tier. */
export function refuseEdit(tier: Tier, { project, changes }: EditOutcome): Refusal | null {
  const uses: [Feature, () => boolean][] = [
    ['checklists', () => addsAny(changes.checklist)],
    ['reminders', () => addsAny(changes.reminders)],
    ['images', () => addsAny(changes.images)],
    ['dependencies', () => addsAny(changes.dependencies)],
    ['people', () => changes.tasks.some(addsPerson)],
    ['baseline', () => changes.baselines.some(({ after }) => after)],
    [
      'fixedDates',
      () => changes.tasks.some(({ before, after }) => after?.isFixed && !before?.isFixed),
    ],
  ];
  for (const [feature, isUsed] of uses) {
    if (!tierIncludes(tier, feature) && isUsed()) return { feature };
  }
  if (project.images.length > PLAN_LIMITS.images && addsAny(changes.images)) {
    return { message: IMAGE_LIMIT_MESSAGE };
  }
  const tooMany = refuseTaskCount(tier, project);
  return tooMany && addsAny(changes.tasks) ? tooMany : refuseDates(project);
}
