import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { phoneClipboard } from '@/services/clipboard.service';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test("reading gives the text on the phone's clipboard", async () => {
  jest.mocked(getStringAsync).mockResolvedValue('Tiling');

  expect(await phoneClipboard.read()).toBe('Tiling');
});

test("writing puts the text on the phone's clipboard", async () => {
  await phoneClipboard.write('Tiling');

  expect(setStringAsync).toHaveBeenCalledWith('Tiling');
});
