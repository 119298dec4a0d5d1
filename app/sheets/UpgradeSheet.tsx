import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { TierCard } from '@/components/upgrade/TierCard';
import { FEATURES, TIER_NAMES } from '@/constants/features';
import { FREE_LIMITS } from '@/constants/limits';
import { useCheckout } from '@/hooks/tiers/useCheckout';
import { useTier } from '@/hooks/tiers/useTier';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { isAtLeast } from '@/planning/allowance';
import type { PaidTier } from '@/types/billing.types';
import { countText } from '@/utils/countText';

const problemTexts = (toRestore: PaidTier) => ({
  unreachable: {
    title: 'Try again later',
    detail: "The store can't be reached. What you own stays unlocked.",
  },
  cancelled: { title: 'Purchase cancelled', detail: 'Nothing has changed.' },
  nothingToRestore: {
    title: toRestore === 'pro' ? 'No Pro purchase was found' : 'No purchase was found',
    detail: 'Check that this device uses the store account that you bought with.',
  },
});

const FREE_PLAN = `The free plan holds ${countText(FREE_LIMITS.projects, 'project')} with ${countText(FREE_LIMITS.tasks, 'task')}.`;

export function UpgradeSheet({ route }: ScreenProps<'Upgrade'>) {
  const owned = useTier();
  const { offers, problem, isBusy, isAwaitingOffers, retry, buy, restore } = useCheckout();
  const wanted = route.params && FEATURES[route.params.feature];
  const toRestore = wanted?.tier ?? (owned === 'free' ? 'premium' : 'pro');

  const status = problem ? (
    <Notice {...problemTexts(toRestore)[problem]}>
      {!offers && <ActionButton look="text" label="Retry" onPress={retry} />}
    </Notice>
  ) : (
    isAwaitingOffers && <Working label="Asking the store for prices…" />
  );

  return (
    <Sheet title="Room for the whole plan" isTall status={status}>
      {wanted && (
        <Label kind="strong">{`${TIER_NAMES[wanted.tier]} unlocks: ${wanted.name}`}</Label>
      )}
      {owned === 'free' && <Label ink="muted">{FREE_PLAN}</Label>}
      {(['premium', 'pro'] as const).map((tier) => (
        <TierCard
          key={tier}
          tier={tier}
          offer={offers?.find((offer) => offer.tier === tier)}
          isOwned={isAtLeast(owned, tier)}
          isSuggested={tier === (wanted?.tier ?? 'pro')}
          isStoreBusy={isBusy}
          onBuy={() => buy(tier)}
        />
      ))}
      <ActionButton
        look="text"
        label="Restore purchases"
        disabled={isBusy}
        onPress={() => restore(toRestore)}
      />
    </Sheet>
  );
}
