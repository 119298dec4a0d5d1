import { useStore } from 'zustand';

import type { Feature } from '@/constants/features';
import { useUpgradeThen } from '@/hooks/tiers/useUpgrade';
import { useStores } from '@/hooks/useApp';
import { tierIncludes } from '@/planning/allowance';
import type { Tier } from '@/types/billing.types';

export function useTier(): Tier {
  return useStore(useStores().entitlement, (state) => state.tier);
}

export function useHasFeature(feature: Feature): boolean {
  return tierIncludes(useTier(), feature);
}

/** Does something at once if the feature that it needs is unlocked, and otherwise after Upgrade. */
export function useGate() {
  const upgradeThen = useUpgradeThen();
  const tier = useTier();
  return (feature: Feature | undefined, action: () => unknown) =>
    feature && !tierIncludes(tier, feature) ? upgradeThen(feature, action) : action();
}
