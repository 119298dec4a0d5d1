import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { phonePrinter } from '@/services/print.service';
import { newId } from '@/test/support/builders';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const printout = { html: '<p>Kitchen</p>', width: 842, height: 595 };

jest.mocked(printToFileAsync).mockImplementation(async (options) => {
  const file = new File(Paths.cache, `${newId()}.pdf`);
  file.write(`PDF of ${options?.html}`);
  return { uri: file.uri, numberOfPages: 1 };
});

test('pages are rendered at their paper size, whatever the system text size', async () => {
  await phonePrinter.sharePdf(printout, 'Kitchen.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...printout, textZoom: 100 });
});

test('the latest PDF is shared under a readable name', async () => {
  await phonePrinter.sharePdf({ ...printout, html: 'earlier' }, 'Kitchen.pdf');
  await phonePrinter.sharePdf(printout, 'Kitchen.pdf');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/^file:.*\/Kitchen\.pdf$/);
  expect(await new File(uri).text()).toBe('PDF of <p>Kitchen</p>');
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
});

test('the print dialog gets the PDF in landscape', async () => {
  await phonePrinter.print(printout, 'Kitchen.pdf');

  expect(printAsync).toHaveBeenLastCalledWith({
    uri: expect.stringMatching(/\/Kitchen\.pdf$/),
    orientation: 'landscape',
  });
});

test('a long page is printed upright', async () => {
  await phonePrinter.print({ ...printout, height: 1200 }, 'Kitchen.pdf');

  expect(printAsync).toHaveBeenLastCalledWith(expect.objectContaining({ orientation: 'portrait' }));
});

test.each([
  ['My plan.pdf', 'My-plan.pdf'],
  ['Café #2.pdf', 'Cafe-2.pdf'],
  ['基礎.pdf', 'Spanwise.pdf'],
])('the print job of %s is named %s, with nothing escaped', async (fileName, jobName) => {
  await phonePrinter.print(printout, fileName);

  const [{ uri }] = jest.mocked(printAsync).mock.lastCall!;
  expect(uri!.split('/').pop()).toBe(jobName);
});

test('closing the print dialog is not a failure', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(phonePrinter.print(printout, 'Kitchen.pdf')).resolves.toBeUndefined();
});

test('a print job that fails is passed on', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('The printer is offline'));

  await expect(phonePrinter.print(printout, 'Kitchen.pdf')).rejects.toThrow('offline');
});
