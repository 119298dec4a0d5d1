/** Drops the control characters that text pasted from elsewhere can carry and no file format allows. */
export function printable(text: string): string {
  return text.replace(/[^\t\n\r -~\u0080-\ufffd]/g, '');
}
