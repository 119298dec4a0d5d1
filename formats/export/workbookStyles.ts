import type { Column } from '@/formats/export/table';

/** Excel's own formats, by number. It shows the date in the reader's language. */
const NUMBER_FORMATS = { number: 0, percent: 9, date: 14, text: 49 } as const;

const DEEPEST_INDENT = 15;
const HEADER_FILL = 'FFE8EAF2';

const font = (weight: string) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;

/** Excel keeps the first two fills for itself. */
const FONTS_FILLS_AND_BORDERS = `
<fonts count="2">${font('')}${font('<b/>')}</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="${HEADER_FILL}"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>`;

const PLAIN = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';

function style(numberFormat: number, fontId: number, fillId: number, alignment: string): string {
  const parts = `numFmtId="${numberFormat}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0"`;
  const applied = 'applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1"';
  return `<xf ${parts} ${applied}><alignment ${alignment}/></xf>`;
}

/** Numbers are centred, so that they stand clear of the text in the next column. */
const sideOf = (kind: Column['kind']) => `horizontal="${kind === 'text' ? 'left' : 'center'}"`;

/** A cell names its style by number. This gives out the numbers, and then writes their styles. */
export function createStyles() {
  const styles = [PLAIN];
  const numbers: Record<string, number> = {};
  const add = (xml: string) => styles.push(xml) - 1;

  return {
    ofHeader(kind: Column['kind']): number {
      const alignment = `${sideOf(kind)} vertical="center" wrapText="1"`;
      return (numbers[kind] ??= add(style(NUMBER_FORMATS.text, 1, 2, alignment)));
    },
    ofCell(kind: Column['kind'], isBold: boolean, depth: number): number {
      const indent = Math.min(depth, DEEPEST_INDENT);
      return (numbers[`${kind} ${isBold} ${indent}`] ??= add(
        style(NUMBER_FORMATS[kind], Number(isBold), 0, `${sideOf(kind)} indent="${indent}"`),
      ));
    },
    xml: () => `${FONTS_FILLS_AND_BORDERS}
<cellStyleXfs count="1">${PLAIN}</cellStyleXfs>
<cellXfs count="${styles.length}">${styles.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>`,
  };
}
