import { useActions } from '@/hooks/useApp';
import { PlanError } from '@/planning/planError';
import { afterPaint } from '@/utils/afterPaint';
import { logError } from '@/utils/log';

/**
 * Runs work that may fail, and gives undefined if it does. A `PlanError` is reported by its own
 * message and any other error by `failure`, to `report` or else in a toast.
 */
export function useAttempt(report?: (message: string) => void) {
  const { say } = useActions();
  return async function attempt<Result>(work: () => Result | Promise<Result>, failure: string) {
    await afterPaint();
    return Promise.resolve()
      .then(work)
      .catch((error: unknown) => {
        logError('action', error);
        (report ?? say)(error instanceof PlanError ? error.message : failure);
        return undefined;
      });
  };
}
