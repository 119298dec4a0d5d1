import { parsePlan, parseWorkbook } from '@/formats/import/parsePlan';
import { previewPlan } from '@/formats/import/previewPlan';
import { gapOf } from '@/planning/dependencies/gaps';
import { byId } from '@/planning/records';
import { day, isoDates } from '@/test/support/builders';
import type { ImportChoices, ImportPreview } from '@/types/import.types';
import type { Project } from '@/types/project.types';

/** Rows without dates begin on Monday 3 May 2027. */
export function previewOf(
  file: string | string[],
  choices: Partial<ImportChoices> = {},
): ImportPreview {
  return previewPlan(parsePlan([file].flat().join('\n'), 'Loft.csv'), {
    today: day('2027-05-03'),
    ...choices,
  });
}

export async function previewOfWorkbook(zip: Uint8Array, choices: Partial<ImportChoices> = {}) {
  return previewPlan(await parseWorkbook(zip, 'Loft.xlsx'), {
    today: day('2027-05-03'),
    ...choices,
  });
}

/** Such as "Dig 2027-05-03 2027-05-04". */
export function scheduleOf({ tasks }: Project): string[] {
  return tasks.map((task) => [task.name, ...isoDates(task)].join(' '));
}

/** Such as "Dig>Pour", "Pour>Frame+2" and "Frame>Roof-1", sorted. */
export function dependenciesIn({ tasks, dependencies }: Project): string[] {
  const nameOf = (id: string) => byId(tasks).get(id)!.name;
  return dependencies
    .map((dependency) => {
      const gap = gapOf(dependency);
      return `${nameOf(dependency.fromTaskId)}>${nameOf(dependency.toTaskId)}${gap > 0 ? '+' : ''}${gap || ''}`;
    })
    .sort();
}

/** The name of each task's phase. */
export function phaseNamesOf({ tasks, phases }: Project): (string | null)[] {
  return tasks.map((task) => byId(phases).get(task.phaseId ?? '')?.name ?? null);
}
