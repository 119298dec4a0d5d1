import { createStore } from 'zustand/vanilla';

import type { Billing, Entitlement, Tier } from '@/types/billing.types';

const SLOW_MS = 3000;

export const STORE_SWITCHES = ['success', 'cancel', 'slow', 'unreachable'] as const;

interface FakeStoreState {
  behaviour: (typeof STORE_SWITCHES)[number];
  /** What the store reports on this device. */
  tier: Tier;
  /** What the same account bought on another device, which only Restore finds. */
  boughtElsewhere: Tier;
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;

export function createFakeBilling(preset: Partial<FakeStoreState> = {}) {
  const controls = createStore<FakeStoreState>(() => ({
    behaviour: 'success',
    tier: 'free',
    boughtElsewhere: 'free',
    ...preset,
  }));

  async function reach(): Promise<FakeStoreState> {
    const { behaviour } = controls.getState();
    if (behaviour === 'unreachable') throw new Error('The store cannot be reached');
    if (behaviour === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return controls.getState();
  }

  function grant(tier: Tier): Entitlement {
    controls.setState({ tier });
    return { tier, source: 'store', verifiedAt: new Date().toISOString() };
  }

  const billing: Billing = {
    async getOffers() {
      const ownsPremium = (await reach()).tier === 'premium';
      return [
        { tier: 'premium', price: '£7.99' },
        ownsPremium
          ? { tier: 'pro', price: '£9.99', fullPrice: '£16.99' }
          : { tier: 'pro', price: '£16.99' },
      ];
    },
    purchase: async (tier) => ((await reach()).behaviour === 'cancel' ? null : grant(tier)),
    async restore() {
      const { tier, boughtElsewhere } = await reach();
      const owned = boughtElsewhere === 'free' ? tier : boughtElsewhere;
      return owned === 'free' ? null : grant(owned);
    },
    currentEntitlement: async () => grant((await reach()).tier),
  };

  return { ...billing, controls };
}
