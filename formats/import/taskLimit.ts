import { PLAN_LIMITS } from '@/constants/limits';
import { TASK_LIMIT_MESSAGE } from '@/planning/allowance';
import { PlanError } from '@/planning/planError';

export const TOO_MANY_TASKS = `${TASK_LIMIT_MESSAGE} Split this plan into smaller files.`;

export function checkTaskCount(count: number): void {
  if (count > PLAN_LIMITS.tasks) throw new PlanError(TOO_MANY_TASKS);
}
