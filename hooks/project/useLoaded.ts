import { useEffect, useEffectEvent, useState } from 'react';

import { useAttempt } from '@/hooks/feedback/useAttempt';

/** Loads something once, after the sheet has had a chance to say that it is working. */
export function useLoaded<Value>(load: () => Promise<Value>, failure: string) {
  const [loaded, setLoaded] = useState<Value>();
  const [problem, setProblem] = useState<string>();
  const attempt = useAttempt(setProblem);
  const start = useEffectEvent(() => attempt(load, failure));
  useEffect(() => void start().then(setLoaded), []);
  return { loaded, problem };
}
