import { SETTINGS_ID, patchRecord } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { ProjectSettings } from '@/types/records.types';

export function updateSettings(fields: Partial<ProjectSettings>): Edit {
  return (project) => {
    const [settings] = patchRecord([project.settings], SETTINGS_ID, fields);
    return { ...project, settings };
  };
}
