const TWO_FRAMES_MS = 32;

/** Lets a spinner be drawn before work that blocks the JavaScript thread. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, TWO_FRAMES_MS));
}
