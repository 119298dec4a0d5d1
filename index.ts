import { createElement } from 'react';

import { App } from '@/app/App';
import { register } from '@/app/register';
import { createRuntime } from '@/hooks/useApp';
import { createPhoneServices } from '@/services/phoneServices';

const runtime = createRuntime(createPhoneServices());

register(() => createElement(App, { runtime }));
