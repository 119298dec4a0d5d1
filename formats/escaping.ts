/** Makes text safe inside XML, SVG or HTML, as content or as an attribute's value. */
export function escapeText(content: string): string {
  return content.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function unescapeText(content: string): string {
  return content.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}

/** Drops the control characters that text pasted from elsewhere can carry and no file format allows. */
export function printable(text: string): string {
  return text.replace(/[^\t\n\r -~\u0080-\ufffd]/g, '');
}
