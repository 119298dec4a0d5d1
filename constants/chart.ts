/** The width of one day at each zoom, closest first. */
export const DAY_WIDTHS = { day: 36, week: 14, month: 4 } as const;

export type Zoom = keyof typeof DAY_WIDTHS;
