import { useEffect, useEffectEvent } from 'react';

import { hasJoinLink } from '@/formats/drive/joinLink';
import { isFileUrl } from '@/formats/fileName';
import { useReminderTaps } from '@/hooks/tasks/useReminderTaps';
import { useServices } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Opens the preview of pasted text or a link, or the invitation that it holds. */
export function useOpenText(): (text: string) => void {
  const navigation = useAppNavigation();
  return (text) => navigation.push(hasJoinLink(text) ? 'Join' : 'ImportPreview', { text });
}

/** Answers links, files and tapped reminders. Each opens on top, so a form underneath keeps its draft. */
export function useIncoming() {
  const navigation = useAppNavigation();
  const { links } = useServices();
  const openText = useOpenText();

  // Google's sign-in returns through here too, under a scheme of its own.
  const openUrl = useEffectEvent((url: string) => {
    // The URL that launches the app can arrive twice.
    const { routes } = navigation.getState();
    if (routes.some(({ params }) => Object.values(params ?? {}).includes(url))) return;
    if (isFileUrl(url)) navigation.push('ImportPreview', { fileUrl: url });
    else if (/^spanwise:\/*(import|join)/i.test(url)) openText(url);
  });

  useEffect(() => links.watch((url) => openUrl(url)), [links]);
  useReminderTaps();
}
