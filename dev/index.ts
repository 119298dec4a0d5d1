import { getLinkingURL } from 'expo-linking';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { register } from '@/app/register';
import { TIERS } from '@/constants/features';
import { DevPanel } from '@/dev/DevPanel';
import { createBrowserStandIns } from '@/dev/browser/standIns';
import { DRIVE_LOGINS } from '@/dev/driveLogins';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createRuntime } from '@/hooks/useApp';
import { createPhoneServices } from '@/services/phoneServices';
import { createFakeDrive } from '@/test/fakes/drive';

const tier = TIERS.find((name) => getLinkingURL()?.includes(`tier=${name}`)) ?? 'free';
const billing = createFakeBilling({ tier });
const fakeDrive = createFakeDrive(DRIVE_LOGINS);
const phone = createPhoneServices();

const runtime = createRuntime({
  ...phone,
  ...(Platform.OS === 'web' && createBrowserStandIns()),
  billing,
  drive: phone.drive ?? fakeDrive.connect(),
});

register(() => createElement(App, { runtime }, createElement(DevPanel, { billing, fakeDrive })));
