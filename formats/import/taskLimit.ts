import { PLAN_LIMITS } from '@/constants/limits';
import { TASK_LIMIT_MESSAGE } from '@/planning/allowance';
import { PlanError } from '@/planning/planError';

export function checkTaskCount(count: number): void {
  if (count <= PLAN_LIMITS.tasks) return;
  throw new PlanError(`${TASK_LIMIT_MESSAGE} Split this plan into smaller files.`);
}
