import { strToU8, zipSync } from 'fflate';

import { day } from '@/test/support/builders';

const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0 &quot;days&quot;"/></numFmts>
<fonts><font/><font><b/></font><font><color theme="0"/></font></fonts><cellXfs>
  <xf/><xf numFmtId="14"/><xf numFmtId="9"/><xf><alignment indent="1"/></xf><xf numFmtId="164"/><xf fontId="1"/><xf fontId="2"/>
</cellXfs></styleSheet>`;

type Cell = string | number | { style: number; value: string | number };

export const dateCell = (iso: string) => ({ style: 1, value: day(iso) + 25_569 });
export const percentCell = (value: number) => ({ style: 2, value });
export const indentedCell = (value: string) => ({ style: 3, value });
export const daysCell = (value: number) => ({ style: 4, value });
export const boldCell = (value: string) => ({ style: 5, value });
export const whiteCell = (value: string) => ({ style: 6, value });

/** An .xlsx file with these sheets, by name. */
export function aWorkbook(
  sheets: Record<string, Cell[][]>,
  { hidden = '', date1904 = false, merged = '' } = {},
): Uint8Array {
  const texts: string[] = [];
  function cellXml(cell: Cell, address: string) {
    const { style, value } = typeof cell === 'object' ? cell : { style: 0, value: cell };
    if (value === '') return '';
    if (typeof value === 'number') return `<c r="${address}" s="${style}"><v>${value}</v></c>`;
    return `<c r="${address}" s="${style}" t="s"><v>${texts.push(value) - 1}</v></c>`;
  }
  const rowXml = (cells: Cell[], row: number) =>
    `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, `${'ABCDEFGHIJ'[column]}${row + 1}`)).join('')}</row>`;

  const parts = Object.values(sheets).map((rows) => [
    'worksheet',
    `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData><mergeCells><mergeCell ref="${merged}"/></mergeCells></worksheet>`,
  ]);
  parts.push(
    ['styles', STYLES],
    ['sharedStrings', `<sst>${texts.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`],
  );
  const tabs = Object.keys(sheets).map(
    (name, id) =>
      `<sheet name="${name}" r:id="r${id}" state="${name === hidden ? 'hidden' : 'visible'}"/>`,
  );
  const relations = parts.map(
    ([type], id) =>
      `<Relationship Id="r${id}" Type="relationships/${type}" Target="part${id}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook><workbookPr date1904="${date1904}"/><sheets>${tabs.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relations.join('')}</Relationships>`),
    ...Object.fromEntries(parts.map(([, xml], id) => [`xl/part${id}.xml`, strToU8(xml)])),
  });
}
