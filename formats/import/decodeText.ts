import { checkFileSize } from '@/formats/envelope/size';
import { PlanError } from '@/planning/planError';

const SAVE_AS_CSV = 'choose Save As, then “CSV UTF-8”';

const WHAT_IS_READ =
  'Spanwise reads Excel, CSV, Microsoft Project XML and GanttProject files, so ask for the plan as one of those.';
const SIGNATURE_BYTES = 24;

/** Each is known by how it begins, with a character for each byte. */
const OTHER_FORMATS = [
  {
    signature: /^\xd0\xcf\x11\xe0/,
    message:
      'This is a Microsoft Project (.mpp) file, an older Excel (.xls) file or a workbook with a password. In Project choose Save As, then “XML Format”. In Excel save it as .xlsx, without a password.',
  },
  { signature: /^%PDF-/, message: `This is a PDF. ${WHAT_IS_READ}` },
  {
    signature: /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avif))/,
    message: `This is a picture. ${WHAT_IS_READ}`,
  },
  { signature: /^\s*BEGIN:VCALENDAR/i, message: `This is a calendar file (.ics). ${WHAT_IS_READ}` },
];

export const NOT_UTF8_MESSAGE = `This file is not UTF-8 text. Save it again as UTF-8: in a spreadsheet app ${SAVE_AS_CSV}.`;

const beginningOf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));

export function isZip(bytes: Uint8Array): boolean {
  return beginningOf(bytes).startsWith('PK\x03\x04');
}

export function checkFormat(text: string): void {
  const format = OTHER_FORMATS.find(({ signature }) => signature.test(text));
  if (format) throw new PlanError(format.message);
}

export function decodeText(bytes: Uint8Array): string {
  checkFileSize(bytes.length);
  checkFormat(beginningOf(bytes));
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new PlanError(NOT_UTF8_MESSAGE, { cause: error });
  }
}
