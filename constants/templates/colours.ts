import { TASK_COLOURS } from '@/constants/taskColours';

type ColourName = (typeof TASK_COLOURS)[number]['name'];

export const COLOURS = Object.fromEntries(
  TASK_COLOURS.map(({ name, light }) => [name, light]),
) as Record<ColourName, string>;
