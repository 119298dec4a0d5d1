import { strToU8, zipSync } from 'fflate';

import { tableOf } from '@/formats/export/table';
import { sheetContents } from '@/formats/export/workbookSheet';
import { XML_DECLARATION } from '@/formats/export/xml';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

// A workbook is a zip file of XML parts (ECMA-376). docs/exporting.md says why no library writes it.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const CONTENT_TYPES = `
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${SPREADSHEET_TYPE}.sheet.main+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${SPREADSHEET_TYPE}.worksheet+xml"/>
<Override PartName="/xl/sharedStrings.xml" ContentType="${SPREADSHEET_TYPE}.sharedStrings+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${SPREADSHEET_TYPE}.styles+xml"/>`;

const WORKBOOK = `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONSHIPS}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="Plan" sheetId="1" r:id="rId1"/></sheets>
</workbook>`;

function part(root: string, content: string, namespace = SPREADSHEET): Uint8Array {
  return strToU8(`${XML_DECLARATION}<${root} xmlns="${namespace}">${content}</${root}>`);
}

function relationshipsPart(pathsByType: Record<string, string>): Uint8Array {
  const elements = Object.entries(pathsByType).map(
    ([type, path], place) =>
      `<Relationship Id="rId${place + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`,
  );
  return part('Relationships', elements.join(''), `${SCHEMAS}/package/2006/relationships`);
}

export function writeWorkbook(project: Project, calendar: WorkCalendar): Uint8Array {
  const { sheet, texts, styles } = sheetContents(tableOf(project, calendar));
  const parts = {
    '[Content_Types].xml': part('Types', CONTENT_TYPES, `${SCHEMAS}/package/2006/content-types`),
    '_rels/.rels': relationshipsPart({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml': strToU8(WORKBOOK),
    'xl/_rels/workbook.xml.rels': relationshipsPart({
      worksheet: 'worksheets/sheet1.xml',
      sharedStrings: 'sharedStrings.xml',
      styles: 'styles.xml',
    }),
    'xl/worksheets/sheet1.xml': part('worksheet', sheet),
    'xl/sharedStrings.xml': part('sst', texts),
    'xl/styles.xml': part('styleSheet', styles),
  };
  // Compressing takes most of the time, so it is done at the quickest level.
  return zipSync(parts, { level: 1 });
}
