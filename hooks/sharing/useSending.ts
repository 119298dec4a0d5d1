import { writeOwnFile } from '@/formats/envelope/write';
import { writeCalendarFile } from '@/formats/export/calendarFile';
import { writeCsv } from '@/formats/export/csv';
import { writeMsProject } from '@/formats/export/msProject';
import { writeWorkbook } from '@/formats/export/workbook';
import { fileNameFor } from '@/formats/fileName';
import { offerLink } from '@/formats/link';
import { copyMessage } from '@/formats/linkMessage';
import { titleOf } from '@/formats/pdf/heading';
import type { PrintChoices } from '@/formats/pdf/options';
import { writePrintout } from '@/formats/pdf/write';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useSay } from '@/hooks/feedback/useSay';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useProject } from '@/hooks/project/useProject';
import { usePrintOptions } from '@/hooks/sharing/usePrintOptions';
import { useServices } from '@/hooks/useApp';
import type { OutgoingFile, Printer } from '@/types/sharing.types';

const MIME_TYPES = {
  json: 'application/json',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  ics: 'text/calendar',
  xml: 'application/xml',
};

const FILE_FAILURE = "The file couldn't be made. Check that the device has free space.";

type Extension = keyof typeof MIME_TYPES;

/** Every way that the route's project leaves the app as a copy. */
export function useSending() {
  const project = useProject();
  const { files, printer, links, device } = useServices();
  const say = useSay();
  const attempt = useAttempt();
  const { settings } = project;
  const calendar = useCalendar(settings);
  const printOptions = usePrintOptions(settings);

  const writers: Record<Extension, () => OutgoingFile['content']> = {
    json: () => writeOwnFile(project),
    xlsx: () => writeWorkbook(project, calendar),
    csv: () => writeCsv(project, calendar, device.locale),
    ics: () => writeCalendarFile(project, device.now()),
    xml: () => writeMsProject(project, calendar),
  };
  const fileOf = (extension: Extension) => ({
    name: fileNameFor(settings.name, extension),
    mimeType: MIME_TYPES[extension],
    content: writers[extension](),
  });

  function printOut(way: keyof Printer, choices: PrintChoices) {
    const printout = writePrintout(project, { ...printOptions, ...choices });
    return printer[way](printout, fileNameFor(titleOf(project, choices), 'pdf'));
  }

  async function shareLink() {
    const offer = offerLink(project);
    if (offer.fit === 'tooLong') await files.share(fileOf('json'));
    else await links.shareText(copyMessage(settings.name, offer.link));
  }

  async function save() {
    const name = await files.save(fileOf('json'));
    if (!name) return;
    say(project.images.length > 0 ? `Saved as “${name}”, without images` : `Saved as “${name}”`);
  }

  return {
    sendLink: () => attempt(shareLink, "The link couldn't be sent. Try a file instead."),
    sendFile: (extension: Extension) => attempt(() => files.share(fileOf(extension)), FILE_FAILURE),
    saveToFiles: () => attempt(save, "The file couldn't be saved there. Try another place."),
    makePdf: (way: keyof Printer, choices: PrintChoices = {}) =>
      attempt(() => printOut(way, choices), FILE_FAILURE),
  };
}
