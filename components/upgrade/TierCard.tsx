import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Tag } from '@/components/ui/Tag';
import { TIER_NAMES } from '@/constants/features';
import { CORNER, SPACE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';
import type { Offer, PaidTier } from '@/types/billing.types';

const PITCHES = {
  premium: {
    line: 'For real projects',
    points: [
      'Unlimited projects and tasks',
      'Checklists, reminders and images',
      'Working days and public holidays',
      'People, clashes and updates for any chat',
      'Late warnings, sharing by link or Drive',
    ],
  },
  pro: {
    line: 'Everything in Premium, and',
    points: [
      'Dependencies that reschedule for you',
      'Fixed dates, critical path and baseline',
      'Templates, and updates as pictures',
      'PDF, printing and Microsoft Project export',
    ],
  },
};

interface TierCardProps {
  tier: PaidTier;
  /** None until the store has named a price. */
  offer: Offer | undefined;
  isOwned: boolean;
  isSuggested: boolean;
  isStoreBusy: boolean;
  onBuy(): Promise<void>;
}

export function TierCard({ tier, offer, isOwned, isSuggested, isStoreBusy, onBuy }: TierCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSuggested && !isOwned && styles.suggested]}>
      <Line>
        <View style={fill}>
          <Label role="heading" kind="sheet">
            {TIER_NAMES[tier]}
          </Label>
          <Label kind="caption" ink="muted">
            {PITCHES[tier].line}
          </Label>
        </View>
        {isOwned && <Tag label="Yours" tone="success" />}
        {offer && !isOwned && (
          <View style={styles.price}>
            <Label kind="sheet" isChrome>
              {offer.price}
            </Label>
            <Label kind="caption" ink="muted" isChrome>
              pay once
            </Label>
          </View>
        )}
      </Line>
      {PITCHES[tier].points.map((point) => (
        <Line key={point}>
          <Glyph name="check" size={18} ink="success" />
          <Label ink="muted" style={fill}>
            {point}
          </Label>
        </Line>
      ))}
      {offer?.fullPrice && !isOwned && (
        <Label
          kind="control"
          ink="success"
        >{`Reduced from ${offer.fullPrice} because you own Premium`}</Label>
      )}
      {!isOwned && (
        <ActionButton
          look={isSuggested ? 'main' : 'plain'}
          label={`Buy ${TIER_NAMES[tier]}`}
          disabled={!offer || isStoreBusy}
          onPress={onBuy}
          style={styles.buy}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...bordered(palette, CORNER.sheet), padding: SPACE.md, gap: SPACE.sm },
  suggested: { borderColor: palette.action },
  buy: { marginTop: SPACE.sm },
  price: { alignItems: 'flex-end' },
}));
