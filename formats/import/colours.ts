import { TASK_COLOURS } from '@/constants/taskColours';

/** Channels closer together than this, out of 255, make a grey. */
const LEAST_CHROMA = 24;

/** In degrees, or null for a grey. */
function hueOf(hex: string): number | null {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < LEAST_CHROMA) return null;
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

const TASK_HUES = TASK_COLOURS.map(({ light }) => hueOf(light));

function degreesBetween(a: number | null, b: number | null): number {
  if (a === null || b === null) return a === b ? 0 : 360;
  return Math.min(Math.abs(a - b), 360 - Math.abs(a - b));
}

/**
 * The task colour with this name, or the nearest to a `#RRGGBB`. A colour outside the palette might
 * be unreadable in one theme, or be mistaken for the red of a late task.
 */
export function readColour(text: string): string | null {
  if (!/^#[\da-f]{6}$/i.test(text)) {
    return (
      TASK_COLOURS.find(({ name }) => name.toLowerCase() === text.toLowerCase())?.light ?? null
    );
  }
  const hue = hueOf(text);
  const distances = TASK_HUES.map((taskHue) => degreesBetween(hue, taskHue));
  return TASK_COLOURS[distances.indexOf(Math.min(...distances))].light;
}
