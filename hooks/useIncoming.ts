import { useEffect, useEffectEvent } from 'react';

import { hasJoinLink } from '@/formats/drive/joinLink';
import { isFileUrl } from '@/formats/fileName';
import { useServices, useStores } from '@/hooks/useApp';
import { useAppNavigation, useOpenProject } from '@/hooks/useAppNavigation';
import { useReveal } from '@/hooks/useProject';
import type { NotificationTarget } from '@/types/notifications.types';

/** Opens the preview of pasted text or a link, or the invitation that it holds. */
export function useOpenText(): (text: string) => void {
  const navigation = useAppNavigation();
  return (text) => navigation.push(hasJoinLink(text) ? 'Join' : 'ImportPreview', { text });
}

/** Answers links, files and tapped reminders. Each opens on top, so a form underneath keeps its draft. */
export function useIncoming() {
  const navigation = useAppNavigation();
  const { links, notifier } = useServices();
  const { loading, messages } = useStores();
  const openProject = useOpenProject();
  const openText = useOpenText();
  const reveal = useReveal();

  // Google's sign-in returns through here too, under a scheme of its own.
  const openUrl = useEffectEvent((url: string) => {
    // The URL that launches the app can arrive twice.
    const { routes } = navigation.getState();
    if (routes.some(({ params }) => Object.values(params ?? {}).includes(url))) return;
    if (isFileUrl(url)) navigation.push('ImportPreview', { fileUrl: url });
    else if (/^spanwise:\/*(import|join)/i.test(url)) openText(url);
  });

  const openTask = useEffectEvent(async ({ projectId, taskId }: NotificationTarget) => {
    const project = await loading.getState().loadProject(projectId);
    const { routes } = navigation.getState();
    const hasSheetOpen = routes.some(({ name }) => name !== 'Projects' && name !== 'Project');
    const isOpen = routes.some(
      ({ params }) => params && 'taskId' in params && params.taskId === taskId,
    );
    if (isOpen) return;
    if (project && !hasSheetOpen) openProject(projectId);
    if (!project?.tasks.some(({ id }) => id === taskId)) {
      return messages.getState().say('That task has been deleted.');
    }
    reveal(projectId, taskId);
    navigation.push('TaskEditor', { projectId, taskId });
  });

  useEffect(() => links.watch((url) => openUrl(url)), [links]);
  useEffect(() => notifier.watchTaps((target) => void openTask(target)), [notifier]);
}
