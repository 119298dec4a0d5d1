import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { DAY_WIDTHS, TOUCH } from '@/constants/chart';
import { wait, type RunningApp } from '@/test/support/app';

type Point = { x: number; y: number };

/** How far the grid is scrolled, in points. */
export function scrollOf(app: RunningApp): Point {
  const [{ translateX }, { translateY }] = getAnimatedStyle(app.getByTestId('bars')).transform;
  return { x: 0 - translateX, y: 0 - translateY };
}

/** What the name column and the header take, which depends on the zoom. */
function gridCorner(app: RunningApp): Point {
  let clip = app.getByTestId('bars').parent!;
  while (typeof clip.type !== 'string') clip = clip.parent!;
  const { left, top } = StyleSheet.flatten(clip.props.style);
  return { x: left, y: top };
}

/** Where something that is drawn among the bars lies on the chart. */
export function placeOf(app: RunningApp, element: ReturnType<RunningApp['bar']>) {
  const { left, top, width, height } = StyleSheet.flatten(element.props.style);
  const scroll = scrollOf(app);
  const x = gridCorner(app).x + left - scroll.x;
  const y = gridCorner(app).y + top + height / 2 - scroll.y;
  return { start: { x, y }, middle: { x: x + width / 2, y }, end: { x: x + width, y }, width };
}

export const barAt = (app: RunningApp, name: string) => placeOf(app, app.bar(name));

/** The chart on the tests' phone, where nothing is measured. */
const CHART_SIZE = { width: 390, height: 673 };

export function isBarInSight(app: RunningApp, name: string): boolean {
  const { start, end } = barAt(app, name);
  const corner = gridCorner(app);
  return (
    end.x > corner.x &&
    start.x < CHART_SIZE.width &&
    start.y > corner.y &&
    start.y < CHART_SIZE.height
  );
}

/** As a trackpad reports it. The browser tests pinch with fingers. */
export async function pinch(focalX: number, scale: number) {
  const events = [1, 1, scale].map((each) => ({ focalX, scale: each }));
  act(() => fireGestureHandler(getByGestureTestId('chart-pinch'), events));
  await wait(800);
}

/**
 * A finger on the chart, as the events that the native recognisers would send. The library's own
 * `fireGestureHandler` sends a whole gesture at once, with no time passing and no look in between.
 */
export function touchDown(at: Point, pointerType = PointerType.TOUCH) {
  const states = new Map<string, number>();
  let point = at;

  function send(gesture: 'pan' | 'hold' | 'tap', state: number) {
    const oldState = states.get(gesture) ?? State.UNDETERMINED;
    if (![State.UNDETERMINED, State.BEGAN, State.ACTIVE].includes(oldState)) return;
    states.set(gesture, state);
    const { handlerTag } = getByGestureTestId(`chart-${gesture}`);
    const event = {
      handlerTag,
      state,
      pointerType,
      ...point,
      translationX: point.x - at.x,
      translationY: point.y - at.y,
      velocityX: 0,
      velocityY: 0,
    };
    act(() => {
      if (state === oldState) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
      else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState });
    });
  }

  const sendAll = (state: number) =>
    (['pan', 'hold', 'tap'] as const).forEach((gesture) => send(gesture, state));
  sendAll(State.BEGAN);

  return {
    async hold() {
      await wait(TOUCH.holdMs);
      send('tap', State.FAILED);
      send('hold', State.ACTIVE);
      await wait(0);
    },

    async moveBy(x: number, y = 0) {
      send('pan', State.ACTIVE);
      point = { x: point.x + x, y: point.y + y };
      send('pan', State.ACTIVE);
      if (Math.hypot(point.x - at.x, point.y - at.y) > TOUCH.slop) {
        send('hold', State.CANCELLED);
        send('tap', State.FAILED);
      }
      await wait(16);
    },

    async lift(waitMs?: number) {
      for (const gesture of ['pan', 'hold'] as const) {
        send(gesture, states.get(gesture) === State.ACTIVE ? State.END : State.FAILED);
      }
      send('tap', State.ACTIVE);
      send('tap', State.END);
      await wait(waitMs);
    },

    async interrupt() {
      sendAll(State.CANCELLED);
      await wait();
    },
  };
}

export const days = (count: number) => count * DAY_WIDTHS.day;

export async function holdAndDrag(from: Point, x: number) {
  const finger = touchDown(from);
  await finger.hold();
  if (x !== 0) await finger.moveBy(x);
  await finger.lift();
}

/** Sets off after resting for a while, or at once. */
export async function swipe(from: Point, x: number, { y = 0, restMs = 0 } = {}) {
  const finger = touchDown(from);
  await wait(restMs);
  await finger.moveBy(x, y);
  await finger.lift();
}

export const dragEnd = (from: Point, x: number) => swipe(from, x, { restMs: 120 });
