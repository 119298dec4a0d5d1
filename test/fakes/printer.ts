import type { Printer, Printout } from '@/types/sharing.types';

type Job = Printout & { fileName: string };

export function createFakePrinter() {
  const shared: Job[] = [];
  const printed: Job[] = [];
  let failure: Error | null = null;

  const recordIn = (jobs: Job[]) => async (printout: Printout, fileName: string) => {
    if (failure) throw failure;
    jobs.push({ ...printout, fileName });
  };
  const printer: Printer = { sharePdf: recordIn(shared), print: recordIn(printed) };

  return {
    ...printer,
    shared,
    printed,
    /** Every call throws this until it is set to null. */
    failWith(error: Error | null) {
      failure = error;
    },
  };
}
