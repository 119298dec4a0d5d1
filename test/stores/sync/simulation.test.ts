import { simulateHistory } from '@/test/support/sync/simulation';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 60);
const FIRST_SEED = Number(process.env.SEED ?? 1);

const seeds = Array.from({ length: HISTORIES }, (_, place) => FIRST_SEED + place);

test.each(seeds)(
  'three people end with one sound plan and lose nothing (seed %i)',
  async (seed) => {
    const story: string[] = [];

    const faults = await simulateHistory(seed, { tell: (line) => story.push(line) });

    expect(faults.length > 0 ? { faults, story } : 'no faults').toBe('no faults');
  },
);
