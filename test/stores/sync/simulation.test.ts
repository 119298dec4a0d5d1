import { simulateHistory } from '@/test/support/sync/simulation';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 60);
const FIRST_SEED = Number(process.env.SEED ?? 1);

const seeds = Array.from({ length: HISTORIES }, (_, place) => FIRST_SEED + place);

test.each(seeds)(
  'three phones end with one sound plan and no lost edit (seed %i)',
  async (seed) => {
    const { faults } = await simulateHistory(seed);

    expect(faults).toEqual([]);
  },
);
