import { ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { exactAlarms } from '@/services/exactAlarms.service';

const mockStored = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockStored.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockStored.set(key, value),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  ResultCode: { Success: -1, Canceled: 0 },
  startActivityAsync: jest.fn(),
}));

const version = jest.spyOn(Platform, 'Version', 'get');
const isAndroid = Platform.OS === 'android';

async function leaveSettingWith(resultCode: ResultCode) {
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode });
  await exactAlarms.requestRingingOnTime();
}

beforeEach(() => {
  mockStored.clear();
  version.mockReturnValue(34);
});

test('before Android 14 there is nothing to allow', async () => {
  version.mockReturnValue(33);

  expect(await exactAlarms.ringsOnTime()).toBe(true);
});

test("the request opens this app's own alarm setting", async () => {
  await leaveSettingWith(ResultCode.Canceled);

  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:app.spanwise.planner' },
  );
});

test('with the setting left off, Android alone is late', async () => {
  await leaveSettingWith(ResultCode.Canceled);

  expect(await exactAlarms.ringsOnTime()).toBe(!isAndroid);
});

test('turning the setting on is remembered', async () => {
  await leaveSettingWith(ResultCode.Success);

  expect(await exactAlarms.ringsOnTime()).toBe(true);
});
