// Chat apps often do not make a `spanwise://` link tappable, so each says how else to open it.
// The link comes last and on its own line, where no punctuation can cling to it.

const HOW = 'tap the link or paste this message under Import.';

export function copyMessage(projectName: string, link: string): string {
  return `To open “${projectName}” in Spanwise, ${HOW}\n${link}`;
}

export function joinMessage(projectName: string, link: string): string {
  return `To join “${projectName}” in Spanwise, ${HOW}\n${link}`;
}
