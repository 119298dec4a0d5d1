import { TASK_COLOURS } from '@/constants/taskColours';
import type { Palette } from '@/constants/theme';

/** A solid colour that looks like `share` of one `#RRGGBB` colour over another. */
export function blend(colour: string, ground: string, share: number): string {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(colour, at) * share + channel(ground, at) * (1 - share)),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** A stored colour as the palette draws it. Dark mode lightens imported colours too. */
export function shadeFor(palette: Palette, colour: string): string {
  if (!palette.isDark) return colour;
  return (
    TASK_COLOURS.find(({ light }) => light === colour)?.dark ?? blend(colour, palette.text, 0.55)
  );
}
