import { DriveRow } from '@/components/drive/DriveRow';
import { Sheet } from '@/components/layout/Sheet';
import { LinkRow, PdfRows, SaveRow } from '@/components/share/SendRows';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { useProject } from '@/hooks/project/useProject';
import { useSending } from '@/hooks/sharing/useSending';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ShareSheet() {
  const navigation = useAppNavigation();
  const projectId = useProject().id;
  const { sendFile } = useSending();
  return (
    <Sheet title="Share">
      <Panel isFlush>
        <MenuRow
          icon="people"
          label="Send an update"
          detail="Text or a picture, for any chat"
          feature="textUpdates"
          leadsOn
          onPress={() => navigation.navigate('SendUpdate', { projectId })}
        />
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
