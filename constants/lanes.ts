/** The measures of the People screen. A phone shows two weeks. */
export const LANE = { dayWidth: 24, barHeight: 32, rowGap: 6 } as const;
