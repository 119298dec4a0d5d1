import { useActions } from '@/hooks/useApp';
import { PlanError } from '@/planning/planError';
import { afterPaint } from '@/utils/afterPaint';
import { logError } from '@/utils/log';

/**
 * Runs work that the outside world can refuse, and reports why it did: in the refusal's own words
 * when those are for the user, and otherwise in `failure`. Reports go to a toast unless told.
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
