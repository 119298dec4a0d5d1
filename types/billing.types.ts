export type Tier = 'free' | 'premium' | 'pro';

export type PaidTier = Exclude<Tier, 'free'>;

export interface Entitlement {
  tier: Tier;
  source: 'store';
  verifiedAt: string;
}

export interface Offer {
  tier: PaidTier;
  /** What this buyer would pay, as the store writes it. */
  price: string;
  /** The usual price, when owning Premium has reduced it. */
  fullPrice?: string;
}

/** The app stores' billing. Every call rejects when the store cannot be reached. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Null when the purchase was cancelled or refused. */
  purchase(tier: PaidTier): Promise<Entitlement | null>;
  /** Asks for what the buyer's account owns, from any device. Null when that is nothing. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement>;
}
