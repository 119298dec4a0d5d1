import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice, NoticeDock } from '@/components/ui/Notice';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useActions, useStores } from '@/hooks/useApp';
import { usePalette } from '@/hooks/useTheme';

export function SaveNotice() {
  const { saving } = useStores();
  const { saveNow } = useActions();
  const hasFailed = useStore(saving, (state) => state.hasFailed);
  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      title="Changes are not saved yet"
      detail="Free some space on this device, and keep Spanwise open until this goes away."
    >
      <ActionButton look="text" label="Try again" onPress={saveNow} />
    </Notice>
  );
}

/** The warning as a strip along the bottom of a screen or sheet that has no notices of its own. */
export function DockedSaveNotice({ bottomInset = 0 }: { bottomInset?: number }) {
  const palette = usePalette();
  const isFocused = useIsFocused();
  const hasFailed = useStore(useStores().saving, (state) => state.hasFailed);
  if (!hasFailed || !isFocused) return null;
  return (
    <View style={{ paddingBottom: bottomInset, backgroundColor: palette.card }}>
      <NoticeDock>
        <SaveNotice />
      </NoticeDock>
    </View>
  );
}

export function UnreadableNotices() {
  const { loading } = useStores();
  const { loadProject, discardUnreadable, say } = useActions();
  const ask = useAsk();
  const attempt = useAttempt();
  const unreadable = useStore(loading, (state) => state.unreadable);

  async function retry(id: string) {
    if (!(await loadProject(id))) {
      say("It still can't be read.");
    }
  }

  async function discard(id: string) {
    const question = {
      title: 'Delete the unreadable project?',
      detail: 'This cannot be undone.',
      action: 'Delete',
    };
    if (await ask('Confirm', question)) {
      await attempt(() => discardUnreadable(id), "It couldn't be deleted.");
    }
  }

  return unreadable.map(({ id, name }) => (
    <Notice
      key={id}
      title={name ? `“${name}” can't be read` : "A project can't be read"}
      detail="It has been set aside unchanged. A newer version of Spanwise may open it."
    >
      <ActionButton look="text" label="Delete" onPress={() => void discard(id)} />
      <ActionButton look="text" label="Try again" onPress={() => retry(id)} />
    </Notice>
  ));
}
