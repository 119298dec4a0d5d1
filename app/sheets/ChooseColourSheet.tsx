import { Sheet } from '@/components/layout/Sheet';
import { ColourChoice } from '@/components/ui/ColourChoice';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAnswer } from '@/hooks/useAsk';

export function ChooseColourSheet({ route }: ScreenProps<'ChooseColour'>) {
  const answer = useAnswer<'ChooseColour'>();
  return (
    <Sheet title="Colour">
      <ColourChoice value={route.params.chosen ?? ''} onChange={answer} />
    </Sheet>
  );
}
