import { useStore } from 'zustand';

import type { Feature } from '@/constants/features';
import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tierIncludes } from '@/planning/allowance';
import type { Tier } from '@/types/billing.types';

export function useTier(): Tier {
  return useStore(useStores().entitlement, (state) => state.tier);
}

export function useHasFeature(feature: Feature): boolean {
  return tierIncludes(useTier(), feature);
}

/** Does something if the feature that it needs is unlocked, and otherwise opens Upgrade. */
export function useGate() {
  const navigation = useAppNavigation();
  const tier = useTier();
  return (feature: Feature | undefined, action: () => unknown) =>
    feature && !tierIncludes(tier, feature)
      ? navigation.navigate('Upgrade', { feature })
      : action();
}
