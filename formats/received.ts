import { readEnvelope } from '@/formats/envelope/read';
import { decodeText, isZip } from '@/formats/import/decodeText';
import { parsePlan, parseWorkbook } from '@/formats/import/parsePlan';
import { hasImportLink, readLink } from '@/formats/link';
import type { ParsedPlan } from '@/types/import.types';
import type { IncomingFile, ReceivedPlan } from '@/types/sharing.types';

/** Pasted text has no file name. */
export interface ReceivedText {
  text: string;
  fileName?: string;
}

/** A plan of Spanwise's own is ready to add. Another tool's still needs the user's choices. */
export type Received = { own: ReceivedPlan } | { foreign: ParsedPlan };

export const LINK_REFUSAL = "This link can't be opened.";
export const FILE_REFUSAL = "This file can't be opened.";

const JSON_START = /^\s*\{/;
const LINK_START = /^\s*spanwise:/i;
const CELL_BREAK = /[\t\r\n]/;

export function isMeantAsLink({ text, fileName }: ReceivedText): boolean {
  // In a file, a link further in is just a note that mentions one.
  if (fileName !== undefined || JSON_START.test(text)) return LINK_START.test(text);
  return hasImportLink(text) || !CELL_BREAK.test(text.trim());
}

/** Lets the content decide the format. Throws a `PlanError` that gives the cause. */
export function readReceived(received: ReceivedText): Received {
  const { text, fileName } = received;
  const isLink = isMeantAsLink(received);
  if (!isLink && !JSON_START.test(text)) return { foreign: parsePlan(text, fileName) };
  const { project, notes } = isLink ? readLink(text) : readEnvelope(text);
  // A file taken from Drive by hand names images whose files did not come with it.
  return { own: { project: { ...project, images: [] }, notes } };
}

/** Takes any file but a backup. */
export async function readReceivedFile({ name, bytes }: IncomingFile): Promise<Received> {
  if (isZip(bytes)) return { foreign: await parseWorkbook(bytes, name) };
  return readReceived({ text: decodeText(bytes), fileName: name });
}
