import { useEffect, useState } from 'react';

import { TIERS, TIER_NAMES } from '@/constants/features';
import { useAnswer } from '@/hooks/feedback/useAsk';
import { useActions, useServices } from '@/hooks/useApp';
import type { StoreAnswer } from '@/stores/entitlement.store';
import type { Offer, PaidTier } from '@/types/billing.types';
import { logError } from '@/utils/log';

type Setback = 'unreachable' | 'cancelled' | 'nothingToRestore';

/** The Upgrade sheet's talk with the store. It closes the sheet once the tier asked for is owned. */
export function useCheckout() {
  const { billing, device } = useServices();
  const { say, buyTier, restorePurchases, currentTier } = useActions();
  const finish = useAnswer<'Upgrade'>();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);
  const [isBusy, setBusy] = useState(false);
  const isAwaitingOffers = offers === null && setback === null;

  useEffect(() => {
    if (!isAwaitingOffers) return;
    billing.getOffers().then(setOffers, (error) => {
      logError('billing offers', error);
      setSetback('unreachable');
    });
  }, [billing, isAwaitingOffers]);

  async function follow(request: Promise<StoreAnswer>, wanted: PaidTier, whenNotOwned: Setback) {
    setBusy(true);
    setSetback(null);
    const answer = await request;
    setBusy(false);
    if (answer === 'unreachable') return setSetback(answer);
    const tier = currentTier();
    const isOwned = answer === 'unlocked' && TIERS.indexOf(tier) >= TIERS.indexOf(wanted);
    if (!isOwned) return setSetback(whenNotOwned);
    device.haptic('success');
    say(`${TIER_NAMES[tier]} is unlocked`);
    finish(true);
  }

  return {
    offers,
    setback,
    isBusy,
    isAwaitingOffers,
    retry: () => setSetback(null),
    buy: (tier: PaidTier) => follow(buyTier(tier), tier, 'cancelled'),
    restore: (tier: PaidTier) => follow(restorePurchases(), tier, 'nothingToRestore'),
  };
}
