import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAsk } from '@/hooks/feedback/useAsk';
import { useAppNavigation, useClose } from '@/hooks/useAppNavigation';

const QUESTION = {
  title: 'Discard your changes?',
  detail: 'What you entered has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
};

/**
 * Asks before a form with changes is left, by whatever way. Returns a way to leave without being
 * asked, for after a save: by closing the form, or by the navigation that it is given.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const close = useClose();
  const ask = useAsk();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await ask('Confirm', QUESTION))) navigation.dispatch(data.action);
  });

  return function leave(go?: () => void) {
    isSaved.current = true;
    (go ?? close)();
  };
}
