import { useMemo, useRef } from 'react';
import type Svg from 'react-native-svg';

import { fileNameFor } from '@/formats/fileName';
import { titleOf } from '@/formats/pdf/heading';
import { drawPicture } from '@/formats/pdf/picture';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { usePrintOptions } from '@/hooks/sharing/usePrintOptions';
import type { SentUpdates } from '@/hooks/sharing/useSentUpdates';
import { useServices } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import { periodOf } from '@/planning/outline/excerpt';
import { afterPicture, afterText } from '@/planning/updates/sent';
import { writeUpdate } from '@/planning/updates/text';
import type { Project } from '@/types/project.types';
import type { Recipient } from '@/types/sharing.types';

/** An update as text and as a picture, and the ways to send it. `viewRef` is for the preview. */
export function useUpdate(
  project: Project,
  person: Recipient,
  weeks: number | undefined,
  sent: SentUpdates,
) {
  const { links, files, pictures } = useServices();
  const attempt = useAttempt();
  const today = useToday();
  const writeDay = useDateText().day;
  const viewRef = useRef<Svg>(null);
  const printOptions = usePrintOptions(project.settings);
  const { weekStart } = project.settings;
  const { lastAtOpening } = sent;
  const period = useMemo(() => periodOf(weeks, today, weekStart), [weeks, today, weekStart]);
  const { text, leftOut } = useMemo(
    () => writeUpdate(project, { person, period, today, writeDay, last: lastAtOpening }),
    [project, person, period, today, writeDay, lastAtOpening],
  );
  const { drawing, tasks } = useMemo(
    () => drawPicture(project, { ...printOptions, person, period }),
    [project, printOptions, person, period],
  );

  async function shareText() {
    if (await links.shareText(text)) {
      await sent.markAsSent(afterText(project, person, today, leftOut));
    }
  }

  async function sharePicture() {
    // The sheet may have been closed since the tap.
    if (!viewRef.current) return;
    const content = await pictures.makePng(drawing, viewRef.current);
    const name = fileNameFor(titleOf(project, { person, period }), 'png');
    await files.share({ name, mimeType: 'image/png', content });
    // A first update starts from the plan as it is, or the tasks not shown would count as new.
    const last = sent.last ?? afterText(project, person, today);
    await sent.markAsSent(afterPicture(last, tasks, today));
  }

  return {
    text,
    drawing,
    viewRef,
    sendText: () => attempt(shareText, "The text couldn't be sent. Try again."),
    sendPicture: () => attempt(sharePicture, "The picture couldn't be made. Try the text instead."),
  };
}
