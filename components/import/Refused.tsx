import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { useClose } from '@/hooks/useAppNavigation';

interface RefusedProps {
  title: string;
  cause: string;
}

export function Refused({ title, cause }: RefusedProps) {
  const close = useClose();
  return (
    <Sheet title="Import">
      <BlankSlate icon="warning" tone="danger" title={title} detail={cause} />
      <ActionButton look="plain" label="Go back" onPress={close} />
    </Sheet>
  );
}
