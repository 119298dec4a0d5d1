import { PLAN_LIMITS } from '@/constants/limits';
import { describeProblem, valueAt } from '@/formats/envelope/problems';
import { repairNotes } from '@/formats/envelope/repairNotes';
import { FORMAT_VERSION, envelopeSchema, type Envelope } from '@/formats/envelope/schema';
import { checkFileSize } from '@/formats/envelope/size';
import { toProject } from '@/formats/envelope/toProject';
import { envelopeFromVersion1 } from '@/formats/version1/envelope';
import { tidy } from '@/planning/dependencies/settle';
import { PlanError } from '@/planning/planError';
import { repair } from '@/planning/repair';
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

/** Refuses what it can without checking a single record, and gives the rest in today's version. */
function upToDate(json: unknown): unknown {
  const version = valueAt(json, 'formatVersion');
  if (version === undefined) throw new PlanError('This is not a Spanwise plan.');
  if (typeof version === 'number' && version > FORMAT_VERSION) throw new NewerFormatError();

  const envelope = { ...(json as Record<string, unknown>) };
  if (Array.isArray(envelope.tasks)) {
    // Another program may list its deleted tasks among the others.
    const tasks = envelope.tasks.filter((task) => task?.deleted !== true);
    if (tasks.length > PLAN_LIMITS.tasks) {
      throw new PlanError(
        `A project can have up to ${countText(PLAN_LIMITS.tasks, 'task')}, and this one has more.`,
      );
    }
    envelope.tasks = tasks;
  }
  return version === 1 ? envelopeFromVersion1(envelope) : envelope;
}

function checkIds(envelope: Envelope): void {
  for (const list of LISTS) {
    const used = new Set<string>();
    envelope[list].forEach(({ id }, place) => {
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
  checkFileSize(text.length);
  const json = upToDate(parseJson(text));
  const result = envelopeSchema.safeParse(json);
  if (!result.success) throw new PlanError(describeProblem(json, result.error.issues[0]));
  checkIds(result.data);
  const written = toProject(result.data);
  const project = tidy(repair(written));
  return { project, notes: repairNotes(written, project) };
}
