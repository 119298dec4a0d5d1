import { useEffect, useState } from 'react';

import { TIER_NAMES } from '@/constants/features';
import { useAnswer } from '@/hooks/feedback/useAsk';
import { useActions, useServices } from '@/hooks/useApp';
import { isAtLeast } from '@/planning/allowance';
import type { StoreAnswer } from '@/stores/entitlement.store';
import type { Offer, PaidTier } from '@/types/billing.types';
import { logError } from '@/utils/log';

type Problem = 'unreachable' | 'cancelled' | 'nothingToRestore';

/** Prices, buying and restoring. It closes the Upgrade sheet once the tier asked for is owned. */
export function useCheckout() {
  const { billing, device } = useServices();
  const { say, buyTier, restorePurchases, currentTier } = useActions();
  const finish = useAnswer<'Upgrade'>();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [isBusy, setBusy] = useState(false);
  const isAwaitingOffers = offers === null && problem === null;

  useEffect(() => {
    if (!isAwaitingOffers) return;
    billing.getOffers().then(setOffers, (error) => {
      logError('billing offers', error);
      setProblem('unreachable');
    });
  }, [billing, isAwaitingOffers]);

  async function follow(request: Promise<StoreAnswer>, wanted: PaidTier, whenNotOwned: Problem) {
    setBusy(true);
    setProblem(null);
    const answer = await request;
    setBusy(false);
    if (answer === 'unreachable') return setProblem(answer);
    const tier = currentTier();
    const isOwned = answer === 'unlocked' && isAtLeast(tier, wanted);
    if (!isOwned) return setProblem(whenNotOwned);
    device.haptic('success');
    say(`${TIER_NAMES[tier]} is unlocked`);
    finish(true);
  }

  return {
    offers,
    problem,
    isBusy,
    isAwaitingOffers,
    retry: () => setProblem(null),
    buy: (tier: PaidTier) => follow(buyTier(tier), tier, 'cancelled'),
    restore: (tier: PaidTier) => follow(restorePurchases(), tier, 'nothingToRestore'),
  };
}
