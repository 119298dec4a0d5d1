/** Who is put on some tasks and who is taken off. Everyone else stays as they are. */
export interface PeopleChange {
  added: string[];
  removed: string[];
}

/**
 * Shows one person's tasks. It hides only rows that were not theirs when it was chosen, so a row
 * that is added, or handed to someone else, stays in sight.
 */
export interface PersonFilter {
  person: string;
  hiddenIds: ReadonlySet<string>;
}
