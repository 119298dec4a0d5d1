import { useEffect, useEffectEvent, useState } from 'react';

import { useEditingOfAny } from '@/hooks/project/useEditing';
import { useReveal } from '@/hooks/project/useProject';
import { useActions, useServices } from '@/hooks/useApp';
import { useAppNavigation, useOpenProject } from '@/hooks/useAppNavigation';
import { localDay } from '@/planning/dates/days';
import { oneMoreDay } from '@/planning/edits/catchUp';
import { setDone } from '@/planning/edits/saveDraft';
import { byId } from '@/planning/records';
import { createAnsweredRings } from '@/services/answeredRings.service';
import type { NotificationTap, ReminderAnswer } from '@/types/notifications.types';
import type { Task } from '@/types/records.types';

/** A tapped reminder opens its task, and its buttons change the task and show the result. */
export function useReminderTaps() {
  const navigation = useAppNavigation();
  const { notifier, keyValue, device } = useServices();
  const { loadProject, say, requestHolidaysBriefly } = useActions();
  const [answeredRings] = useState(() => createAnsweredRings(keyValue));
  const openProject = useOpenProject();
  const editingOf = useEditingOfAny();
  const reveal = useReveal();

  /** The editor opens on top, so a form underneath keeps its draft. */
  function openEditor(projectId: string, taskId: string) {
    const { routes } = navigation.getState();
    const isOpen = routes.some(
      ({ params }) => params && 'taskId' in params && params.taskId === taskId,
    );
    if (!isOpen) navigation.push('TaskEditor', { projectId, taskId });
  }

  function applyAnswer(projectId: string, { id, name, done }: Task, answer: ReminderAnswer) {
    if (done) return say(`“${name}” is already done.`, { projectId });
    // A tap can arrive before the app learns that it is in the foreground on a new day.
    const today = localDay(new Date(device.now()));
    const { edit } = editingOf(projectId);
    if (answer === 'done') edit(setDone(id, true), `“${name}” is done`);
    else edit(oneMoreDay(id, today), `“${name}” has one more day`);
  }

  const handleTap = useEffectEvent(async ({ projectId, taskId, button }: NotificationTap) => {
    if (button && !(await answeredRings.add(button.ringId))) return;
    const project = await loadProject(projectId);
    const country = project?.settings.holidayCountry;
    // On a cold start the holidays are not read yet, and one more day must not land on one.
    if (button && country) await requestHolidaysBriefly(country);

    const { routes } = navigation.getState();
    const hasSheetOpen = routes.some(({ name }) => name !== 'Projects' && name !== 'Project');
    if (project && (button || !hasSheetOpen)) openProject(projectId);
    const task = project && byId(project.tasks).get(taskId);
    if (!task) return say('That task has been deleted.');
    if (button) applyAnswer(projectId, task, button.answer);
    else openEditor(projectId, taskId);
    reveal(projectId, taskId);
  });

  useEffect(() => notifier.watchTaps((tap) => void handleTap(tap)), [notifier]);
}
