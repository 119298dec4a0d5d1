import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';

/**
 * Makes a double tap act once. The control is busy while a press's promise is pending, and ignores
 * taps once a press has closed or covered its route.
 */
export function useBusyPress(onPress: () => unknown) {
  const navigation = useContext(NavigationContext);
  const [isBusy, setBusy] = useState(false);
  // A second tap can arrive before the busy state has rendered.
  const isRunning = useRef(false);

  function press() {
    if (isRunning.current || navigation?.isFocused() === false) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isRunning.current = true;
    setBusy(true);
    void work.finally(() => {
      isRunning.current = false;
      setBusy(false);
    });
  }

  return { isBusy, press };
}
