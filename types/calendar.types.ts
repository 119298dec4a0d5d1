/** A calendar date as whole days since 1 January 1970, the same in every time zone. */
export type Day = number;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

/** Both ends are included. */
export interface Span {
  start: Day;
  end: Day;
}

export interface Holiday {
  day: Day;
  name: string;
}

/** Ascending whole numbers, indexed so that counting those below a limit needs no search. */
export interface Tally {
  values: number[];
  first: number;
  /** For each number from `first` to the last value, how many values come before it. */
  counts: number[];
}

/**
 * Which days count towards a duration. Plain data, so that a gesture can snap with it on the UI
 * thread. Its weeks begin on day 0, a Thursday.
 */
export interface WorkCalendar {
  /** The places in a week, 0 to 6, that are worked. */
  workedPlaces: number[];
  /** For each place in a week, how many worked places come before it. */
  workedBefore: number[];
  /** Holidays and extra days off that would otherwise be worked. */
  daysOff: Tally;
  /** For each of those, the number of the next working day. */
  daysOffNumbers: Tally;
}

/** What keeping durations through a change of calendar does to a plan. */
export interface CalendarEffect {
  taskCount: number;
  oldEnd: Day;
  newEnd: Day;
}
