import type { Feature } from '@/constants/features';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useActions } from '@/hooks/useApp';
import { tierIncludes, type Refusal } from '@/planning/allowance';
import { afterPaint } from '@/utils/afterPaint';

/** Opens Upgrade for a locked feature, and goes ahead with what was tapped once that is unlocked. */
export function useUpgradeThen() {
  const ask = useAsk();
  const { currentTier } = useActions();
  return async function upgradeThen<Result>(feature: Feature, goAhead: () => Result) {
    await ask('Upgrade', { feature });
    if (!tierIncludes(currentTier(), feature)) return undefined;
    // iOS presents no picker or share sheet while a sheet is closing.
    await afterPaint();
    return await goAhead();
  };
}

/** Says why something was refused. A locked feature opens Upgrade, and is tried again if bought. */
export function useShowRefusal() {
  const upgradeThen = useUpgradeThen();
  const { say } = useActions();
  return async function showRefusal<Result>(
    refusal: Refusal,
    tryAgain: () => Result,
    projectId?: string,
  ) {
    if ('feature' in refusal) return upgradeThen(refusal.feature, tryAgain);
    say(refusal.message, { projectId });
    return undefined;
  };
}

/** Does something that may be refused, again after each purchase, and tells whether it went through. */
export function useIfAllowed() {
  const showRefusal = useShowRefusal();
  return async function ifAllowed(action: () => Refusal | null | Promise<Refusal | null>) {
    // Undefined once the user has been shown a refusal and has bought nothing.
    let refusal: Refusal | null | undefined = await action();
    while (refusal) refusal = await showRefusal(refusal, action);
    return refusal === null;
  };
}
