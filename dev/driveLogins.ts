import type { DriveAccount } from '@/types/drive.types';

/** The accounts of the in-memory Drive. Signing in chooses the first. */
export const DRIVE_LOGINS: DriveAccount[] = [
  { email: 'maya@example.com', name: 'Maya Okafor' },
  { email: 'jonas@example.com', name: 'Jonas Lindqvist' },
];
