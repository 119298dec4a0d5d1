import { CommonActions, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Answers, Routes } from '@/constants/routes';
import { useRuntime } from '@/hooks/useApp';
import { useAppNavigation, useClose } from '@/hooks/useAppNavigation';

/** Opens a sheet that asks something. The answer is undefined when it is closed without one. */
export function useAsk() {
  const navigation = useAppNavigation();
  const { askers, services } = useRuntime();
  return function ask<Name extends keyof Answers>(name: Name, params: Routes[Name]) {
    const askId = services.device.newId();
    const answer = new Promise((resolve) => askers.set(askId, resolve)).finally(() =>
      askers.delete(askId),
    );
    navigation.dispatch(CommonActions.navigate(name, { ...params, askId }));
    return answer as Promise<Answers[Name] | undefined>;
  };
}

/** For the sheet that asks: closes it and hands over the answer. */
export function useAnswer<Name extends keyof Answers>(): (answer: Answers[Name]) => void {
  const { askers } = useRuntime();
  const { askId = '' }: { askId?: string } = useRoute().params ?? {};
  const close = useClose();
  useEffect(() => () => askers.get(askId)?.(undefined), [askers, askId]);
  return (answer) => {
    askers.get(askId)?.(answer);
    close();
  };
}
