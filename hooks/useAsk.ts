import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Answers, Routes } from '@/constants/routes';
import { useRuntime } from '@/hooks/useApp';
import { useAppNavigation, useClose } from '@/hooks/useAppNavigation';

/** Opens a sheet that asks something. The answer is undefined when it is closed without one. */
export function useAsk() {
  const navigation = useAppNavigation();
  const { askers } = useRuntime();
  return function ask<Name extends keyof Answers>(name: Name, params: Routes[Name]) {
    const answer = new Promise((resolve) => askers.set(name, resolve));
    navigation.dispatch(CommonActions.navigate(name, params));
    return answer as Promise<Answers[Name] | undefined>;
  };
}

/** For the sheet that asks: closes it and hands over the answer. */
export function useAnswer<Name extends keyof Answers>(name: Name): (answer: Answers[Name]) => void {
  const { askers } = useRuntime();
  const close = useClose();
  useEffect(() => () => askers.get(name)?.(undefined), [askers, name]);
  return (answer) => {
    askers.get(name)?.(answer);
    close();
  };
}
