import { useEffect, useState } from 'react';

import type { Drag } from '@/hooks/chart/useDragging';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useServices } from '@/hooks/useApp';
import { previewMove, type MovePreview } from '@/planning/edits/moveBar';
import type { Project } from '@/types/project.types';

/**
 * What letting go would do. That may push every task of the plan, so it is worked out after the
 * render, and not at all for a day that the finger has already left.
 */
export function useDragPreview(project: Project, drag: Drag | null): MovePreview | null {
  const { newId } = useServices().device;
  const calendar = useCalendar(project.settings);
  const [preview, setPreview] = useState<MovePreview | null>(null);
  if (preview && !drag) setPreview(null);

  useEffect(() => {
    if (!drag) return;
    const timer = setTimeout(() => setPreview(previewMove(project, drag, { calendar, newId })));
    return () => clearTimeout(timer);
  }, [project, drag, calendar, newId]);

  return preview;
}
