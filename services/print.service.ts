import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { outgoingFile, unlessCancelled } from '@/services/files.service';
import type { Printer, Printout } from '@/types/sharing.types';

/** iOS rejects when its print dialog is closed. */
const CANCEL_CODE = 'ERR_PRINT_INCOMPLETE';

/** iOS names a print job after the end of the file's URL, so the name must need no escaping. */
function jobFileName(fileName: string): string {
  const withoutAccents = fileName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = withoutAccents.replace(/\.pdf$/, '').match(/[a-z0-9]+/gi);
  return `${words?.join('-') ?? 'Spanwise'}.pdf`;
}

async function makePdf(printout: Printout, fileName: string): Promise<string> {
  // Without a text zoom, Android applies the system's text size and names outgrow their column.
  const { uri } = await printToFileAsync({ ...printout, textZoom: 100 });
  const named = outgoingFile(fileName);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

export const phonePrinter: Printer = {
  async sharePdf(printout, fileName) {
    const uri = await makePdf(printout, fileName);
    await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },

  async print(printout, fileName) {
    // A finished PDF keeps its page breaks on any paper, and gives the print job its name.
    const uri = await makePdf(printout, jobFileName(fileName));
    const orientation = printout.height > printout.width ? 'portrait' : 'landscape';
    await unlessCancelled(printAsync({ uri, orientation }), CANCEL_CODE);
  },
};
