export type Tier = 'free' | 'premium' | 'pro';

export interface Entitlement {
  tier: Tier;
  source: 'store';
  verifiedAt: string;
}

export interface Billing {
  currentEntitlement(): Promise<Entitlement>;
}
