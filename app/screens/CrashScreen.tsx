import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { expo } from '@/app.json';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useServices } from '@/hooks/useApp';
import { recentErrors } from '@/utils/log';

export function CrashScreen({ onLeave }: { onLeave(): void }) {
  const { clipboard } = useServices();
  const [note, setNote] = useState('The details hold nothing from your plans.');
  const attempt = useAttempt(setNote);

  async function copyDetails() {
    const build = `${expo.name} ${expo.version} on ${Platform.OS} ${Platform.Version}`;
    await clipboard.write(`${build}\n\n${recentErrors()}`);
    setNote('Copied. Paste them into your report.');
  }

  return (
    <BlankSlate
      icon="warning"
      tone="warning"
      title="Something went wrong"
      detail="This screen couldn't be shown. Your projects are safe."
    >
      <ActionButton label="Back to projects" onPress={onLeave} />
      <ActionButton
        look="text"
        label="Copy details"
        onPress={() => attempt(copyDetails, "The details couldn't be copied.")}
      />
      <Label kind="caption" ink="muted" aria-live="polite" style={styles.note}>
        {note}
      </Label>
    </BlankSlate>
  );
}

const styles = StyleSheet.create({
  // A set width keeps the buttons still when the note changes.
  note: { width: 260, textAlign: 'center' },
});
