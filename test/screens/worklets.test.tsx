import { GestureDetector } from 'react-native-gesture-handler';

import { openProject, type RunningApp } from '@/test/support/app';
import { aProject, aTask, anImage } from '@/test/support/builders';

// Calling an ordinary function on the UI thread works in Jest and in a browser, and crashes a phone.

/** The names of the ordinary functions that a worklet calls, itself or through other worklets. */
function ordinaryCallsFrom(name: string, callback): string[] {
  if (!callback.__workletHash) return [name];
  const captured = Object.entries(callback.__closure).flatMap(([key, value]) =>
    value?.constructor === Object
      ? Object.entries(value).map(([member, each]) => [`${key}.${member}`, each])
      : [[key, value]],
  );
  return captured
    .filter(
      ([key, value]) => typeof value === 'function' && callback.__initData.code.includes(`${key}(`),
    )
    .filter(([key]) => !/^(scheduleOnRN|cancelAnimation|with[A-Z]\w+|\w+\.(get|set))$/.test(key))
    .flatMap(([key, value]) => ordinaryCallsFrom(key, value));
}

function gestureCallbacks(app: RunningApp) {
  return app
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .flatMap(({ handlers }) => Object.entries(handlers).filter(([name]) => name.startsWith('on')));
}

test('every function that the chart, a sheet or an image reaches from a gesture is a worklet', async () => {
  const app = await openProject(aProject({ tasks: [aTask()], images: [anImage('Task')] }));
  await app.press(/^View/);
  const callbacks = gestureCallbacks(app);
  await app.press('Images', 'Image of Task');
  callbacks.push(...gestureCallbacks(app));

  expect(callbacks.length).toBeGreaterThan(15);
  expect(callbacks.flatMap(([name, callback]) => ordinaryCallsFrom(name, callback))).toEqual([]);
});
