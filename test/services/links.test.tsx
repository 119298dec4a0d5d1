import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Linking, Share } from 'react-native';

import { phoneLinks } from '@/services/links.service';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const LINK = 'spanwise://import#H4sI-_';

// Like the native module, which keeps the latest URL until it is cleared.
let latestUrl: string | null = null;
jest.mocked(getLinkingURL).mockImplementation(() => latestUrl);
jest.mocked(clearInitialURL).mockImplementation(() => void (latestUrl = null));
jest
  .spyOn(Linking, 'addEventListener')
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

function systemOpens(url: string) {
  latestUrl = url;
  DeviceEventEmitter.emit('url', { url });
}

function urlsHeard(whileWatching?: () => void): string[] {
  const heard: string[] = [];
  const stop = phoneLinks.watch((url) => heard.push(url));
  whileWatching?.();
  stop();
  return heard;
}

test('the URL that launched the app is heard whole, and once', () => {
  systemOpens(LINK);

  expect(urlsHeard()).toEqual([LINK]);
  expect(urlsHeard()).toEqual([]);
});

test('a URL that reaches the running app is heard whole, and once', () => {
  expect(urlsHeard(() => systemOpens(LINK))).toEqual([LINK]);
  expect(urlsHeard()).toEqual([]);
});

test('a watcher that has stopped leaves a URL for the next', () => {
  const earlier = urlsHeard();
  systemOpens(LINK);

  expect(earlier).toEqual([]);
  expect(urlsHeard()).toEqual([LINK]);
});

test('a link is shared as the message, which both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneLinks.shareText(LINK);

  expect(share).toHaveBeenCalledWith({ message: LINK });
});

test('closing the share sheet on iOS counts as not sent', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  expect(await phoneLinks.shareText(LINK)).toBe(false);
});
