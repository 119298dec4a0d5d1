import { writeOwnFile } from '@/formats/envelope/write';
import { writeCalendarFile } from '@/formats/export/calendarFile';
import { writeCsv } from '@/formats/export/csv';
import { writeMsProject } from '@/formats/export/msProject';
import { fileNameFor } from '@/formats/fileName';
import { offerLink } from '@/formats/link';
import { copyMessage } from '@/formats/linkMessage';
import { writePrintout } from '@/formats/pdf/write';
import { useServices, useStores } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useCalendar, useHolidays } from '@/hooks/useCalendar';
import { useDateText, useToday } from '@/hooks/useDateText';
import { useProject } from '@/hooks/useProject';
import { useSay } from '@/hooks/useSay';
import { tierIncludes } from '@/planning/allowance';
import { calendarWithDaysOff } from '@/planning/calendar';

const MIME_TYPES = {
  json: 'application/json',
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
  const { entitlement } = useStores();
  const say = useSay();
  const attempt = useAttempt();
  const { settings } = project;
  const calendar = useCalendar(settings);
  const holidays = useHolidays(settings);
  const printOptions = {
    today: useToday(),
    dateText: useDateText(),
    country: device.country,
    calendar,
  };

  const writers: Record<Extension, () => string> = {
    json: () => writeOwnFile(project),
    csv: () => writeCsv(project, calendar, device.locale),
    ics: () => writeCalendarFile(project, device.now()),
    xml: () => writeMsProject(project, calendar),
  };
  const fileOf = (extension: Extension) => ({
    name: fileNameFor(settings.name, extension),
    mimeType: MIME_TYPES[extension],
    content: writers[extension](),
  });

  function printout() {
    const shadingCalendar = calendarWithDaysOff(settings, holidays);
    // Read now, since the tier may have been bought after the tap.
    const showsLateness = tierIncludes(entitlement.getState().tier, 'lateWarnings');
    return writePrintout(project, { ...printOptions, shadingCalendar, showsLateness });
  }

  function shareLink() {
    const offer = offerLink(project);
    return offer.fit === 'tooLong'
      ? files.share(fileOf('json'))
      : links.shareText(copyMessage(settings.name, offer.link));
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
    makePdf: (way: 'sharePdf' | 'print') =>
      attempt(() => printer[way](printout(), fileNameFor(settings.name, 'pdf')), FILE_FAILURE),
  };
}
