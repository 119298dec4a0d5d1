/** None is red, because red means late. A task stores `light`; dark mode draws `dark`. */
export const TASK_COLOURS = [
  { name: 'Blue', light: '#3B82F6', dark: '#6FA5FA' },
  { name: 'Sky', light: '#0284C7', dark: '#3DB6F2' },
  { name: 'Green', light: '#1D9E75', dark: '#43C79D' },
  { name: 'Olive', light: '#6B9A1F', dark: '#96C74A' },
  { name: 'Gold', light: '#C99700', dark: '#E8BC3A' },
  { name: 'Violet', light: '#8B3FD1', dark: '#B784EE' },
  { name: 'Plum', light: '#A63B9E', dark: '#D67BCF' },
  { name: 'Grey', light: '#6B6A80', dark: '#A09FB6' },
] as const;

export const DEFAULT_COLOUR: string = TASK_COLOURS[0].light;
