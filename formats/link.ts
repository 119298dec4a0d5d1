import { fromUint8Array, toUint8Array } from 'js-base64';

import { IMPORT_LIMITS } from '@/constants/limits';
import { gunzipWithin, gzipWithin } from '@/formats/compression';
import { readEnvelope } from '@/formats/envelope/read';
import { megabytesText } from '@/formats/envelope/size';
import { writeEnvelope } from '@/formats/envelope/write';
import { PlanError } from '@/planning/planError';
import type { Project } from '@/types/project.types';
import type { LinkOffer, ReceivedPlan } from '@/types/sharing.types';
import { memoize } from '@/utils/memoize';

const PREFIX = 'spanwise://import#';
const LINK_PATTERN = /spanwise:\/\/import\/?(?:#([\w-]*))?/i;

/** What mail and chat apps put into a long line: breaks, quote marks and invisible hyphens. */
const WRAPPING = /[\s>\u00ad\u200b-\u200f\u2060]+/g;

/** In characters. Several chat apps cut a message soon after the first. */
const COMFORTABLE_LENGTH = 4000;
const GREATEST_LENGTH = 60 * 1024;

const UNPACKING_PROBLEMS = {
  cut: 'It was cut short on the way. Ask for it again, or for a file.',
  damaged: 'Part of it was changed or lost on the way. Ask for it again, or for a file.',
  tooLarge: `It holds more than ${megabytesText(IMPORT_LIMITS.inflatedLinkBytes)}. Ask for a file instead.`,
};

/** The project's link and how well it will travel. Worked out once for each state of a project. */
export const offerLink = memoize((project: Project): LinkOffer => {
  const envelope = new TextEncoder().encode(writeEnvelope(project, 'link'));
  if (envelope.length > IMPORT_LIMITS.inflatedLinkBytes) return { fit: 'tooLong' };

  // Base64 spends four characters on three bytes.
  const packed = gzipWithin(envelope, Math.floor(((GREATEST_LENGTH - PREFIX.length) * 3) / 4));
  if (!packed) return { fit: 'tooLong' };
  const link = PREFIX + fromUint8Array(packed, true);
  return { fit: link.length > COMFORTABLE_LENGTH ? 'long' : 'fine', link };
});

function findLink(text: string): RegExpExecArray | null {
  return LINK_PATTERN.exec(text.replace(WRAPPING, ''));
}

export function hasImportLink(text: string): boolean {
  return findLink(text) !== null;
}

/** Reads the first link in the text. Throws a `PlanError` that says why it cannot be opened. */
export function readLink(text: string): ReceivedPlan {
  const found = findLink(text);
  if (!found) throw new PlanError(`A Spanwise link begins with ${PREFIX}`);

  // Words after the link run on into its payload, harmlessly, since gzip knows where it ends.
  // One character left over is not a byte, and base64 would refuse it.
  const [, payload = ''] = found;
  const packed = toUint8Array(payload.length % 4 === 1 ? payload.slice(0, -1) : payload);
  const unpacked = gunzipWithin(packed, IMPORT_LIMITS.inflatedLinkBytes);
  if (typeof unpacked === 'string') throw new PlanError(UNPACKING_PROBLEMS[unpacked]);
  return readEnvelope(new TextDecoder().decode(unpacked));
}
