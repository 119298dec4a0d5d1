import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { TIERS } from '@/constants/features';
import { readCached, writeCached } from '@/services/cache.service';
import type { Billing, Entitlement, PaidTier, Tier } from '@/types/billing.types';
import type { KeyValueStore } from '@/types/storage.types';
import { logError } from '@/utils/log';

const KEY = 'entitlement';

const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  source: z.literal('store'),
  verifiedAt: z.string(),
});

export type StoreAnswer = 'unlocked' | 'nothing' | 'unreachable';

interface EntitlementState {
  tier: Tier;
  readCache(): Promise<void>;
  /** Asks the store again. While it cannot be reached, the cached tier stays in force. */
  verify(): Promise<void>;
  buy(tier: PaidTier): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
}

export function createEntitlementStore(billing: Billing, keyValue: KeyValueStore) {
  let hasStoreAnswered = false;

  return createStore<EntitlementState>((set) => {
    async function accept(request: Promise<Entitlement | null>): Promise<StoreAnswer> {
      const entitlement = await request.catch((error) => {
        logError('billing', error);
        return 'unreachable' as const;
      });
      if (entitlement === 'unreachable') return entitlement;
      if (!entitlement) return 'nothing';
      hasStoreAnswered = true;
      set({ tier: entitlement.tier });
      await writeCached(keyValue, KEY, entitlement);
      return 'unlocked';
    }

    return {
      tier: 'free',

      async readCache() {
        const cached = await readCached(keyValue, KEY, entitlementSchema);
        if (cached) set({ tier: cached.tier });
      },

      async verify() {
        // A slow answer from launch must not take back a purchase made in the meantime.
        await accept(
          billing.currentEntitlement().then((found) => (hasStoreAnswered ? null : found)),
        );
      },

      buy: (tier) => accept(billing.purchase(tier)),
      restore: () => accept(billing.restore()),
    };
  });
}
