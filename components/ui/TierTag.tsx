import { Tag } from '@/components/ui/Tag';
import { FEATURES, TIER_NAMES, type Feature } from '@/constants/features';
import { useHasFeature } from '@/hooks/tiers/useTier';

interface TierTagProps {
  feature: Feature;
}

/** Names the tier that a locked feature needs, and is gone once it is unlocked. */
export function TierTag({ feature }: TierTagProps) {
  const isUnlocked = useHasFeature(feature);
  return isUnlocked ? null : <Tag label={TIER_NAMES[FEATURES[feature].tier]} />;
}
