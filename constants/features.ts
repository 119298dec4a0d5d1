import type { Tier } from '@/types/billing.types';

/** The tier that each paid feature needs, and its name on the Upgrade screen. The rest is free. */
export const FEATURES = {
  moreProjects: { tier: 'premium', name: 'More than 1 project' },
  moreTasks: { tier: 'premium', name: 'More than 5 tasks' },
  checklists: { tier: 'premium', name: 'Checklists' },
  reminders: { tier: 'premium', name: 'Reminders' },
  images: { tier: 'premium', name: 'Images' },
  people: { tier: 'premium', name: 'People' },
  lateWarnings: { tier: 'premium', name: 'Late warnings' },
  workingDays: { tier: 'premium', name: 'Working days and holidays' },
  sendCopy: { tier: 'premium', name: 'Sending a link or file' },
  textUpdates: { tier: 'premium', name: 'Updates as text' },
  drive: { tier: 'premium', name: 'Drive sharing' },
  calendarFile: { tier: 'premium', name: 'Calendar export' },
  dependencies: { tier: 'pro', name: 'Dependencies' },
  templates: { tier: 'pro', name: 'Templates' },
  pdf: { tier: 'pro', name: 'PDF export and printing' },
  pictures: { tier: 'pro', name: 'Updates as pictures' },
  fixedDates: { tier: 'pro', name: 'Fixed dates' },
  criticalPath: { tier: 'pro', name: 'Critical path' },
  baseline: { tier: 'pro', name: 'Baseline' },
  msProjectExport: { tier: 'pro', name: 'Microsoft Project export' },
} as const satisfies Record<string, { tier: Tier; name: string }>;

export type Feature = keyof typeof FEATURES;

/** Each tier includes those before it. */
export const TIERS: readonly Tier[] = ['free', 'premium', 'pro'];

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', premium: 'Premium', pro: 'Pro' };
