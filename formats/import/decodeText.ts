import { refuseLargeFile } from '@/formats/envelope/size';
import { PlanError } from '@/planning/planError';

const SAVE_AS_CSV = 'choose Save As, then “CSV UTF-8”';

const BINARY_FILES = [
  {
    signature: [0x50, 0x4b, 0x03, 0x04],
    message: `This is a workbook (.xlsx) or another zipped file. In your spreadsheet app ${SAVE_AS_CSV}, or copy the cells and paste them here.`,
  },
  {
    signature: [0xd0, 0xcf, 0x11, 0xe0],
    message: `This is a Microsoft Project (.mpp) or older Excel (.xls) file. In Project choose Save As, then “XML Format”. In Excel ${SAVE_AS_CSV}.`,
  },
];

export const NOT_UTF8_MESSAGE = `This file is not UTF-8 text. Save it again as UTF-8: in a spreadsheet app ${SAVE_AS_CSV}.`;

export function decodeText(bytes: Uint8Array): string {
  refuseLargeFile(bytes.length);
  for (const { signature, message } of BINARY_FILES) {
    if (signature.every((byte, place) => bytes[place] === byte)) throw new PlanError(message);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new PlanError(NOT_UTF8_MESSAGE, { cause: error });
  }
}
