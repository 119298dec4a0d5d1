import { useRef, useState } from 'react';

import type { ReportProgress } from '@/types/storage.types';
import { afterPaint } from '@/utils/afterPaint';

/** Each update pauses the work so that it can be drawn, so they are spaced out. */
const UPDATE_EVERY_MS = 200;

/** Follows long work on the JavaScript thread. `percent` is null while none is under way. */
export function useProgress() {
  const [percent, setPercent] = useState<number | null>(null);
  const shownAt = useRef(0);

  async function report(share: number) {
    if (Date.now() - shownAt.current < UPDATE_EVERY_MS) return;
    setPercent(Math.floor(share * 100));
    await afterPaint();
    shownAt.current = Date.now();
  }

  function track<Result>(work: (report: ReportProgress) => Promise<Result>): Promise<Result> {
    shownAt.current = 0;
    return report(0)
      .then(() => work(report))
      .finally(() => setPercent(null));
  }

  return { percent, track };
}
