import { Sheet } from '@/components/layout/Sheet';
import { PdfRows, SaveRow } from '@/components/share/SendRows';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useSending } from '@/hooks/sharing/useSending';

export function ExportSheet() {
  const { sendFile } = useSending();
  return (
    <Sheet title="Export">
      <Panel isFlush>
        <PdfRows />
      </Panel>
      <Panel isFlush>
        <MenuRow
          icon="table"
          label="Excel workbook (.xlsx)"
          detail="Dates, phases, people and dependencies"
          onPress={() => sendFile('xlsx')}
        />
        <MenuRow
          icon="list"
          label="Spreadsheet (.csv)"
          detail="The same rows as plain text, for any tool"
          onPress={() => sendFile('csv')}
        />
        <MenuRow
          icon="calendar"
          label="Calendar (.ics)"
          detail="An all-day event for each task"
          feature="calendarFile"
          onPress={() => sendFile('ics')}
        />
        <MenuRow
          icon="gantt"
          label="Microsoft Project (.xml)"
          detail="The schedule, with its work week"
          feature="msProjectExport"
          onPress={() => sendFile('xml')}
        />
        <SaveRow />
      </Panel>
    </Sheet>
  );
}
