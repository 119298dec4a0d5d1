import { DriveRow } from '@/components/drive/DriveRow';
import { Sheet } from '@/components/layout/Sheet';
import { LinkRow, PdfRows, SaveRow } from '@/components/share/SendRows';
import { UpdateRow } from '@/components/share/UpdateRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { useSending } from '@/hooks/sharing/useSending';

export function ShareSheet() {
  const { sendFile } = useSending();
  return (
    <Sheet title="Share">
      <Panel isFlush>
        <UpdateRow />
      </Panel>
      <Section title="Send a copy">
        <Panel isFlush>
          <LinkRow />
          <MenuRow
            icon="share"
            label="Send as file (.json)"
            detail="Their own copy, without images. Best for a big plan"
            feature="sendCopy"
            onPress={() => sendFile('json')}
          />
          <SaveRow />
          <PdfRows />
        </Panel>
      </Section>
      <Section title="Edit together, live">
        <DriveRow />
      </Section>
    </Sheet>
  );
}
