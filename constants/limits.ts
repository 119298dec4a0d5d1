const MEGABYTE = 1024 * 1024;

export const FREE_LIMITS = { projects: 1, tasks: 5 } as const;

/** In characters. */
export const TEXT_LIMITS = {
  projectName: 80,
  taskName: 120,
  phaseName: 120,
  personName: 60,
  notes: 2000,
  checklistItem: 200,
} as const;

export const PLAN_LIMITS = {
  tasks: 20_000,
  images: 10,
  lagDays: 3650,
  /** The longest duration or shift that can be typed as a number. */
  typedDays: 9999,
  firstYear: 1900,
  lastYear: 2200,
} as const;

/** For versions, these are days on which the project was edited. */
export const KEPT_DAYS = { deletedProjects: 30, versions: 30 } as const;

/** `bytes` holds for the zip file and also for all that it unpacks to. */
export const BACKUP_LIMITS = { bytes: 200 * MEGABYTE, files: 20_000 } as const;

export const IMPORT_LIMITS = { fileBytes: 25 * MEGABYTE, inflatedLinkBytes: 5 * MEGABYTE } as const;
