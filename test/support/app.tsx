import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { Dimensions, View } from 'react-native';

import { App } from '@/app/App';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createRuntime } from '@/hooks/useApp';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';
import { NOW, datesOf } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';
import type { Tier } from '@/types/billing.types';
import type { Project } from '@/types/project.types';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const CONTROL = /button|radio|checkbox|switch/;

/** Testing Library drives one tree at a time, so every running app is a branch of it. */
let running: ReactElement[] = [];
let launches = 0;

beforeEach(() => {
  running = [];
  jest.useFakeTimers({ now: NOW });
});

afterEach(async () => {
  cleanup();
  await wait();
});

export async function wait(ms = 400) {
  // In steps, so that React renders between one timer and the next.
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
}

export async function resizeWindow(window: Partial<typeof PHONE>) {
  act(() => Dimensions.set({ window: { ...PHONE, ...window } }));
  await wait(0);
}

interface LaunchOptions extends Partial<FakeServices> {
  projects?: Project[];
  tier?: Tier;
  window?: Partial<typeof PHONE>;
}

export type RunningApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts the whole app on fakes, at `NOW`. Each action waits for all that follows from it. */
export async function launchApp({
  projects = [],
  tier = 'pro',
  window = {},
  ...given
}: LaunchOptions = {}) {
  const services = {
    ...createFakeServices(),
    keyValue: await aDiskWith(projects),
    billing: createFakeBilling({ tier }),
    ...given,
  };
  const runtime = createRuntime(services);
  const id = `app-${++launches}`;
  const onCommit = jest.fn();

  await resizeWindow(window);
  const show = running.length === 0 ? render : screen.rerender;
  running.push(
    <View key={id} testID={id}>
      <Profiler id={id} onRender={onCommit}>
        <App runtime={runtime} />
      </Profiler>
    </View>,
  );
  show(<View>{[...running]}</View>);
  await wait();

  const queries = within(screen.getByTestId(id));
  const control = (name: string | RegExp) => queries.getByRole(CONTROL, { name });

  async function fire(...event: Parameters<typeof fireEvent>) {
    fireEvent(...event);
    await wait();
  }

  /** The newest project, or the one with a name. */
  function project(name?: string): Project {
    const { summaries, loaded } = runtime.stores.projects.getState();
    return loaded[summaries.find((summary) => !name || summary.name === name)!.id];
  }

  const app = {
    ...queries,
    services,
    stores: runtime.stores,
    onCommit,
    control,
    fire,
    project,
    datesOf: (taskName: string) => datesOf(project(), taskName),
    taskNames: () => project().tasks.map(({ name }) => name),
    /** A task's bar, or its row in a list. */
    bar: (name: string) => control(new RegExp(`^${name}, .*% done`)),
    type: (label: string, text: string) => fire(queries.getByLabelText(label), 'changeText', text),
    /** As a screen reader would. */
    perform: (name: string | RegExp, actionName: string) =>
      fire(control(name), 'accessibilityAction', { nativeEvent: { actionName } }),

    /** Presses each control in turn. The chart's names have no press of their own, only an action. */
    async press(...names: (string | RegExp)[]) {
      for (const name of names) {
        const element = control(name);
        await fire(element, element.props.onAccessibilityTap ? 'accessibilityTap' : 'press');
      }
    },

    /** Opens a date or time field and picks a local moment, such as `2027-05-06` or `2027-05-06T18:30`. */
    async pick(label: string, moment: string) {
      await app.press(new RegExp(`^${label}, `));
      const picker = queries.getByTestId('moment-picker');
      fireEvent(picker, 'pick', new Date(moment.includes('T') ? moment : `${moment}T12:00`));
      await fire(picker, 'close');
    },

    async returnToApp() {
      act(() => services.device.setForeground(true));
      await wait();
    },

    /** Ends the app. Launching with its `services` again finds what it stored. */
    async quit() {
      running = running.filter(({ key }) => key !== id);
      screen.rerender(<View>{[...running]}</View>);
      await wait();
    },
  };
  return app;
}

/** Starts the app with one project and opens it. */
export async function openProject(project: Project, options: LaunchOptions = {}) {
  const app = await launchApp({ projects: [project], ...options });
  await app.press(new RegExp(`^${project.settings.name}, `));
  return app;
}
