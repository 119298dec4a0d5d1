import type { Project } from '@/types/project.types';

export interface ReceivedPlan {
  /** With the sender's ids. An import gives it fresh ones. */
  project: Project;
  /** What had to be left out or changed, a sentence each. */
  notes: string[];
}
