import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { useDrive } from '@/hooks/sharing/useSync';
import { useStores } from '@/hooks/useApp';

export function AccountRow() {
  const account = useStore(useStores().sync, (state) => state.account);
  const onDrive = useDrive();
  if (!account) return null;
  return (
    <Line>
      <Label kind="caption" ink="muted" style={fill}>{`Signed in as ${account.email}`}</Label>
      <ActionButton
        look="text"
        label="Sign out"
        onPress={() => onDrive((sync) => sync.signOut())}
      />
    </Line>
  );
}
