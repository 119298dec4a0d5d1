import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { updateSettings } from '@/planning/edits/settings';
import type { ProjectSettings } from '@/types/records.types';

/** The settings of the route's project. Each change is saved at once, as one Undo step. */
export function useSettings() {
  const { id, settings } = useProject();
  const { edit } = useEditing(id);
  return { settings, change: (fields: Partial<ProjectSettings>) => edit(updateSettings(fields)) };
}
