import { Sheet } from '@/components/layout/Sheet';
import { ColourChoice } from '@/components/ui/ColourChoice';
import { useAnswer } from '@/hooks/feedback/useAsk';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function ChooseColourSheet({ route }: ScreenProps<'ChooseColour'>) {
  const answer = useAnswer<'ChooseColour'>();
  return (
    <Sheet title="Colour">
      <ColourChoice value={route.params.chosen ?? ''} onChange={answer} />
    </Sheet>
  );
}
