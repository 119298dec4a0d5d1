// Chat apps often do not make a `spanwise://` link tappable, so each says how else to open it.
// The link comes last and on its own line, where no punctuation can cling to it.

export function copyMessage(projectName: string, link: string): string {
  return `To open “${projectName}” in Spanwise, tap the link or paste this message under Import.\n${link}`;
}

export function joinMessage(projectName: string, link: string): string {
  return `To join “${projectName}” in Spanwise, tap the link or paste this message under Import.\n${link}`;
}
