import { useEffect, useState } from 'react';

import { TIER_NAMES } from '@/constants/features';
import { useServices, useStores } from '@/hooks/useApp';
import { useClose } from '@/hooks/useAppNavigation';
import type { StoreAnswer } from '@/stores/entitlement.store';
import type { Offer, PaidTier } from '@/types/billing.types';
import { logError } from '@/utils/log';

export type Setback = 'unreachable' | 'cancelled' | 'nothingToRestore';

/** The Upgrade sheet's talk with the store. It closes the sheet once a tier is unlocked. */
export function useCheckout() {
  const { billing, device } = useServices();
  const { entitlement, messages } = useStores();
  const close = useClose();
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

  async function follow(request: Promise<StoreAnswer>, whenNothing: Setback) {
    setBusy(true);
    setSetback(null);
    const answer = await request;
    setBusy(false);
    if (answer !== 'unlocked') return setSetback(answer === 'nothing' ? whenNothing : answer);
    device.haptic('success');
    messages.getState().say(`${TIER_NAMES[entitlement.getState().tier]} is unlocked`);
    close();
  }

  return {
    offers,
    setback,
    isBusy,
    isAwaitingOffers,
    retry: () => setSetback(null),
    buy: (tier: PaidTier) => follow(entitlement.getState().buy(tier), 'cancelled'),
    restore: () => follow(entitlement.getState().restore(), 'nothingToRestore'),
  };
}
