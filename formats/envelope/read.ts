import { PLAN_LIMITS } from '@/constants/limits';
import { describeProblem, valueAt } from '@/formats/envelope/problems';
import { repair } from '@/formats/envelope/repair';
import { FORMAT_VERSION, envelopeSchema, type Envelope } from '@/formats/envelope/schema';
import { refuseLargeFile } from '@/formats/envelope/size';
import { toProject } from '@/formats/envelope/toProject';
import { PlanError } from '@/planning/planError';
import type { ReceivedPlan } from '@/types/sharing.types';
import { countText } from '@/utils/countText';

const LISTS = ['tasks', 'phases', 'checklist', 'dependencies', 'reminders', 'images'] as const;

export class NewerFormatError extends PlanError {
  constructor() {
    super('This plan was made by a newer version of Spanwise. Update the app to open it.');
  }
}

function parseJson(text: string): unknown {
  if (!text.trim()) throw new PlanError('There is nothing in it.');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PlanError('It is not valid JSON. It may have been edited or cut short.', {
      cause: error,
    });
  }
}

/** What can be refused without checking a single record. */
function checkOutline(json: unknown): void {
  const version = valueAt(json, 'formatVersion');
  if (version === undefined) throw new PlanError('This is not a Spanwise plan.');
  if (typeof version === 'number' && version > FORMAT_VERSION) throw new NewerFormatError();

  const tasks = valueAt(json, 'tasks');
  if (!Array.isArray(tasks)) return;
  let live = 0;
  for (const task of tasks) {
    if (task?.deleted === true || ++live <= PLAN_LIMITS.tasks) continue;
    throw new PlanError(
      `A project can have up to ${countText(PLAN_LIMITS.tasks, 'task')}, and this one has more.`,
    );
  }
}

function checkIds(envelope: Envelope): void {
  for (const list of LISTS) {
    const used = new Set<string>();
    envelope[list]?.forEach(({ id }, place) => {
      if (!id) return;
      if (used.has(id)) {
        const problem = { path: [list, place, 'id'], message: 'is used twice' };
        throw new PlanError(describeProblem(envelope, problem));
      }
      used.add(id);
    });
  }
}

/** Keeps the ids and stamps that are written. Throws a `PlanError` that gives the cause. */
export function readEnvelope(text: string): ReceivedPlan {
  refuseLargeFile(text.length);
  const json = parseJson(text);
  checkOutline(json);
  const result = envelopeSchema.safeParse(json);
  if (!result.success) throw new PlanError(describeProblem(json, result.error.issues[0]));
  checkIds(result.data);
  return repair(toProject(result.data));
}
