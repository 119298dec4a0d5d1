import { draftToProject } from '@/formats/import/draft/toProject';
import { readSheet } from '@/formats/import/sheet/readSheet';
import { oneLine } from '@/formats/import/text';
import type { ImportChoices, ImportPreview, ParsedPlan } from '@/types/import.types';

/** The quick step, run again after each choice. It never throws, so the user can choose again. */
export function previewPlan(plan: ParsedPlan, choices: ImportChoices): ImportPreview {
  const fallbackName = oneLine(plan.fileName.replace(/\.[a-z]{2,4}$/i, '')) || 'Imported plan';
  if (plan.format !== 'sheet') {
    return { ...draftToProject(plan.draft, fallbackName, choices), sheet: null };
  }

  const sheet = plan.sheets.find(({ name }) => name === choices.sheetName) ?? plan.sheets[0];
  const { draft, reading, problem } = readSheet(sheet, choices);
  const outcome = draftToProject(draft, fallbackName, choices);
  return { ...outcome, problem: problem ?? outcome.problem, sheet: reading };
}
