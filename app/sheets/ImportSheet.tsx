import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { DriveProjectsRow } from '@/components/drive/DriveProjectsRow';
import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { FILE_REFUSAL } from '@/formats/received';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useOpenText } from '@/hooks/sharing/useIncoming';
import { useServices } from '@/hooks/useApp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { logError } from '@/utils/log';

export function ImportSheet({ navigation }: ScreenProps<'Import'>) {
  const { files, clipboard } = useServices();
  const openText = useOpenText();
  const { isShort } = useWindowLayout();
  const [text, setText] = useState('');
  const [pasteProblem, setPasteProblem] = useState<string | null>(null);
  const [fileProblem, setFileProblem] = useState<string | null>(null);
  const attempt = useAttempt(setFileProblem);
  const isFocused = useIsFocused();
  // Under its preview the text has done its work, and adding the project may close this sheet.
  useDiscardGuard(isFocused && text.trim() !== '');

  async function pickFile() {
    setFileProblem(null);
    const file = await files.pick();
    if (file) navigation.navigate('ImportPreview', { fileUrl: file.url, fileName: file.name });
  }

  async function paste() {
    const pasted = await clipboard.read().catch((error) => {
      logError('clipboard', error);
      return '';
    });
    if (pasted.trim()) openText(pasted);
    else setPasteProblem('There is nothing to paste. Copy a link or some cells first.');
  }

  return (
    <Sheet
      title="Import"
      isTall={isShort}
      status={fileProblem && <Notice tone="danger" title={FILE_REFUSAL} detail={fileProblem} />}
    >
      <Panel isFlush>
        <MenuRow
          icon="folder"
          label="Choose a file"
          detail="A Spanwise file or backup, Excel, CSV, Microsoft Project XML or GanttProject"
          onPress={() => attempt(pickFile, 'Save it to this device and try again.')}
        />
        <DriveProjectsRow />
      </Panel>
      <Section title="Link, or cells from a spreadsheet">
        <TextField
          label="Link"
          placeholder="Paste here"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          error={text ? null : pasteProblem}
          onChangeText={setText}
        />
        {text.trim() ? (
          <ActionButton label="Continue" onPress={() => openText(text)} />
        ) : (
          <ActionButton look="plain" icon="copy" label="Paste" onPress={paste} />
        )}
      </Section>
    </Sheet>
  );
}
