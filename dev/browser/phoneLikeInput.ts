import { TOUCH } from '@/constants/chart';

let swipes = 0;

function swipeEvent(deltaX: number, deltaY: number): WheelEvent {
  // Gesture Handler takes a wheel for a trackpad unless it turns in notches of 120.
  const trackpad = { deltaX, deltaY, wheelDeltaY: 1 };
  // A browser brings its own momentum, so the swipes are dated too far apart to make a fling.
  return Object.defineProperty(new WheelEvent('wheel', trackpad), 'timeStamp', {
    value: ++swipes * 1000,
  });
}

function chartUnder({ target }: Event) {
  return target instanceof Element ? target.closest('[data-testid="chart"]') : null;
}

function keepFromBrowser(event: TouchEvent) {
  if (event.cancelable && chartUnder(event)) event.preventDefault();
}

/** A browser ends a swipe with a click, and a hold with one on the sheet that the hold opened. */
function dropStrayClicks() {
  let start = { x: 0, y: 0, path: [] as EventTarget[] };
  let wasSwipe = false;
  addEventListener(
    'pointerdown',
    (event) => (start = { x: event.x, y: event.y, path: event.composedPath() }),
    true,
  );
  addEventListener(
    'pointerup',
    ({ x, y }) => (wasSwipe = Math.hypot(x - start.x, y - start.y) > TOUCH.slop),
    true,
  );
  addEventListener(
    'click',
    (event) => {
      const isFromKeyboard = event.detail === 0;
      const isElsewhere = !start.path.includes(event.target!);
      if ((wasSwipe || isElsewhere) && !isFromKeyboard) event.stopPropagation();
    },
    true,
  );
}

/** Makes a browser's input reach the app as a phone's or an iPad's does. */
export function makeInputPhoneLike() {
  dropStrayClicks();

  // A browser follows a touch with a click, which would land on the sheet that the touch opened.
  addEventListener('touchend', keepFromBrowser);
  // It follows a flick with an unseen fling of its own, and takes the next tap for stopping that.
  addEventListener('touchmove', keepFromBrowser, { passive: false });

  // A browser reports how far to scroll, where an iPad reports how far the fingers moved.
  addEventListener(
    'wheel',
    (event) => {
      const chart = event.isTrusted && chartUnder(event);
      if (!chart) return;
      event.preventDefault();
      event.stopPropagation();
      chart.dispatchEvent(swipeEvent(0, 0));
      chart.dispatchEvent(swipeEvent(-event.deltaX, -event.deltaY));
    },
    { capture: true, passive: false },
  );
}
