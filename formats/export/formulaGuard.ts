/**
 * Text that a spreadsheet would run, and which is therefore written after an apostrophe. Text that
 * only looks guarded gets one too, so that taking one off always gives back what was typed.
 */
export const NEEDS_FORMULA_GUARD = /^'*(\s*[=+\-@]|[\t\r])/;

export function withoutFormulaGuard(cell: string): string {
  return cell[0] === "'" && NEEDS_FORMULA_GUARD.test(cell) ? cell.slice(1) : cell;
}
