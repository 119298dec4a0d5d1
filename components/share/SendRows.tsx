import { useDeferredValue } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { offerLink } from '@/formats/link';
import { useProject } from '@/hooks/project/useProject';
import { useSending } from '@/hooks/sharing/useSending';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countText } from '@/utils/countText';

const LINK_DETAILS = {
  fine: 'They open it in Spanwise and get their own copy',
  long: 'Chat apps may cut a link this long. A file is safer',
  tooLong: 'This plan is too big for a link, so it goes as a file',
};

export function LinkRow() {
  const { sendLink } = useSending();
  // Measuring the link means packing the plan, so the sheet is drawn first.
  const project = useDeferredValue(useProject(), null);
  const detail = LINK_DETAILS[project ? offerLink(project).fit : 'fine'];
  return (
    <MenuRow
      icon="link"
      label="Send as link"
      detail={detail}
      feature="sendCopy"
      onPress={sendLink}
    />
  );
}

export function SaveRow() {
  const { saveToFiles } = useSending();
  const { images } = useProject();
  return (
    <MenuRow
      icon="folder"
      label="Save to Files"
      detail={
        images.length > 0
          ? `Leaves out ${countText(images.length, 'image')}. To keep images, use “Back up everything” under Projects`
          : 'A .json copy that Spanwise can import again'
      }
      onPress={saveToFiles}
    />
  );
}

export function PdfRows() {
  const navigation = useAppNavigation();
  const projectId = useProject().id;
  const { makePdf } = useSending();
  return (
    <>
      <MenuRow
        icon="document"
        label="Export PDF"
        detail="The chart as pages that anyone can read"
        feature="pdf"
        onPress={() => makePdf('sharePdf')}
      />
      <MenuRow
        icon="print"
        label="Print"
        detail="The same pages on paper"
        feature="pdf"
        onPress={() => makePdf('print')}
      />
      <MenuRow
        icon="settings"
        label="PDF options"
        detail="Choose what it shows, with a preview"
        feature="pdf"
        leadsOn
        onPress={() => navigation.navigate('PdfOptions', { projectId })}
      />
    </>
  );
}
