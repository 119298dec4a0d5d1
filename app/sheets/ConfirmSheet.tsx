import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Pair } from '@/components/ui/Pair';
import { useAnswer } from '@/hooks/feedback/useAsk';
import { useClose, type ScreenProps } from '@/hooks/useAppNavigation';

export function ConfirmSheet({ route }: ScreenProps<'Confirm'>) {
  const { title, detail, action, cancel = 'Cancel' } = route.params;
  const answer = useAnswer<'Confirm'>();
  const close = useClose();
  return (
    <Sheet title={title}>
      <Label ink="muted">{detail}</Label>
      <Pair>
        <ActionButton look="plain" label={cancel} onPress={close} />
        <ActionButton look="danger" label={action} onPress={() => answer(true)} />
      </Pair>
    </Sheet>
  );
}
